import { MINUTE_MS } from '@warranty-garage/domain';
import * as z from 'zod';

import { ProviderError } from '../provider';
import type { SmartcarSettings } from '../settings';
import { failureOf, faultSchema } from './errors';

const TIMEOUT_MS = 20_000;
const RENEW_EARLY_MS = MINUTE_MS;

const tokenSchema = z.object({ access_token: z.string(), expires_in: z.number() });
const errorsSchema = z.object({ errors: z.array(faultSchema) });

interface Reply {
  status: number;
  retryAfterMs: number;
  body: unknown;
}

export interface Call {
  url: string;
  method?: 'POST' | 'DELETE';
  headers?: Record<string, string>;
  body?: string | URLSearchParams;
  /** An error status that means the work is already done. */
  doneStatus?: number;
}

export interface SmartcarDependencies {
  now: () => Date;
  /** Aborts requests in flight when the server closes. */
  closing: AbortSignal;
}

export function parseReply<Shape>(schema: z.ZodType<Shape>, body: unknown): Shape {
  const parsed = schema.safeParse(body);
  if (!parsed.success) throw new ProviderError('provider', 'Smartcar’s reply has an unexpected shape.');
  return parsed.data;
}

function refusal({ status, body, retryAfterMs }: Reply): ProviderError {
  const fault = errorsSchema.safeParse(body).data?.errors[0];
  const message = ['Smartcar answered', status, fault?.type, fault?.code].filter(Boolean).join(' ');
  return new ProviderError(failureOf(status, fault), message, retryAfterMs);
}

/** Sends calls with the application's token, which it keeps until shortly before it expires. */
export function smartcarHttp(settings: SmartcarSettings, { now, closing }: SmartcarDependencies) {
  async function exchange({ url, method, headers, body }: Call): Promise<Reply> {
    // Node 20 can collect an `AbortSignal.timeout` that only `AbortSignal.any` holds, and it then never fires.
    const late = new AbortController();
    const timer = setTimeout(() => late.abort(), TIMEOUT_MS);
    try {
      const signal = AbortSignal.any([closing, late.signal]);
      const reply = await fetch(url, { method, headers, body, signal, redirect: 'error' });
      const retryAfterMs = (Number(reply.headers.get('retry-after')) || 0) * 1000;
      return { status: reply.status, retryAfterMs, body: await reply.json().catch(() => undefined) };
    } catch (error) {
      throw new ProviderError('provider', `Smartcar did not answer: ${String(error)}`);
    } finally {
      clearTimeout(timer);
    }
  }

  async function requestToken() {
    const { clientId: client_id, clientSecret: client_secret, origins } = settings;
    const body = new URLSearchParams({ grant_type: 'client_credentials', client_id, client_secret });
    const reply = await exchange({ url: `${origins.token}/oauth2/token`, method: 'POST', body });
    if (reply.status === 400 || reply.status === 401) {
      throw new ProviderError('operator', 'Smartcar refused SMARTCAR_CLIENT_ID or SMARTCAR_CLIENT_SECRET.');
    }
    const { access_token, expires_in } = parseReply(tokenSchema, reply.body);
    return { value: access_token, renewAt: now().getTime() + expires_in * 1000 - RENEW_EARLY_MS };
  }

  let token: Awaited<ReturnType<typeof requestToken>> | undefined;
  let renewing: ReturnType<typeof requestToken> | undefined;

  async function bearer(): Promise<string> {
    if (!token || token.renewAt <= now().getTime()) {
      token = await (renewing ??= requestToken().finally(() => (renewing = undefined)));
    }
    return `Bearer ${token.value}`;
  }

  return async function send(call: Call, acquireToken: () => Promise<void>): Promise<unknown> {
    const attempt = async () => {
      await acquireToken();
      return exchange({ ...call, headers: { ...call.headers, authorization: await bearer() } });
    };
    let reply = await attempt();
    if (reply.status === 401) {
      token = undefined;
      reply = await attempt();
    }
    if (reply.status >= 300 && reply.status !== call.doneStatus) throw refusal(reply);
    return reply.body;
  };
}
