import type { ProblemBody } from '@warranty-garage/domain';
import { type AxiosRequestConfig, type AxiosResponse, create, isAxiosError, isCancel } from 'axios';

import { t } from '@/i18n';
import { ApiError, isApiError } from './errors';

const TIMEOUT_MS = 20_000;
/** On Wi-Fi with no internet, requests hang instead of failing. */
const SLOW_REQUEST_MS = 3000;

export interface ApiOptions {
  baseURL: string;
  adapter: AxiosRequestConfig['adapter'];
  token: () => string | undefined;
  /** Given the token that was refused, which may no longer be the current one, and the problem's code. */
  onUnauthorized?: (token: string, code: string) => void;
  /** Our server didn't answer a request, or hasn't for a while. */
  onSilence?: () => void;
}

const isJson = (response: AxiosResponse) => /json/.test(String(response.headers['content-type']));

/** A captive portal answers any URL with its own page, and often with a 200. */
function isFromOurServer(response: AxiosResponse): boolean {
  if (response.status === 204 || isJson(response)) return true;
  const wantsFile = response.config.responseType !== undefined && response.config.responseType !== 'json';
  return wantsFile && !/html/.test(String(response.headers['content-type']));
}

/** `Retry-After` holds either seconds or a date. */
function retryAfterMs({ headers }: AxiosResponse): number | null {
  const value = String(headers['retry-after']);
  const wait = /^\d+$/.test(value) ? Number(value) * 1000 : Date.parse(value) - Date.now();
  return Number.isNaN(wait) ? null : Math.max(0, wait);
}

/** The API client, free of React Native so that it also runs under Node. Calls give the body or throw `ApiError`. */
export function createApi({ baseURL, adapter, token, onUnauthorized, onSilence }: ApiOptions) {
  const http = create({ baseURL, adapter, timeout: TIMEOUT_MS, validateStatus: null });

  async function request<Body>(config: AxiosRequestConfig): Promise<Body> {
    const bearer = token();
    const headers = { ...(bearer && { Authorization: `Bearer ${bearer}` }), ...config.headers };
    const waiting = onSilence && setTimeout(onSilence, SLOW_REQUEST_MS);
    const response = await http
      .request({ ...config, headers })
      .catch((error: unknown) => {
        if (isCancel(error) || !isAxiosError(error)) throw error;
      })
      .finally(() => clearTimeout(waiting));
    // A proxy in front of the server may refuse a large upload itself, with a page of its own.
    if (response?.status === 413 && !isJson(response)) {
      throw new ApiError(413, { code: 'too_large', detail: t.common.errors.tooLarge });
    }
    if (!response || !isFromOurServer(response)) {
      onSilence?.();
      throw new ApiError(0, {}, response ? retryAfterMs(response) : null);
    }
    if (response.status < 300) return response.data as Body;
    const error = new ApiError(response.status, (response.data as ProblemBody | null) ?? {}, retryAfterMs(response));
    if (error.status === 401 && bearer) onUnauthorized?.(bearer, error.code);
    throw error;
  }

  const withoutBody =
    (method: string) =>
    <Body = void>(url: string, config?: AxiosRequestConfig) =>
      request<Body>({ ...config, method, url });
  const withBody =
    (method: string) =>
    <Body = void>(url: string, data?: unknown, config?: AxiosRequestConfig) =>
      request<Body>({ ...config, method, url, data });

  return {
    get: withoutBody('get'),
    head: withoutBody('head'),
    /** A record that is already gone, after a lost reply or by another phone, counts as deleted. */
    delete: (url: string, config?: AxiosRequestConfig) =>
      request<void>({ ...config, method: 'delete', url }).catch((error: unknown) => {
        if (!isApiError(error, 'not_found')) throw error;
      }),
    post: withBody('post'),
    put: withBody('put'),
    patch: withBody('patch'),
  };
}

export type Api = ReturnType<typeof createApi>;
