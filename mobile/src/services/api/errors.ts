import type { FieldError, ProblemBody } from '@warranty-garage/domain';

import { t } from '@/i18n';

/** A request that failed. Its message is fit to show to the owner. */
export class ApiError extends Error {
  readonly code: string;
  readonly fieldErrors: FieldError[];
  readonly recordId: string | undefined;

  /** `status` is 0 when our server gave no answer: no network, a timeout, or a sign-in portal in the way. */
  constructor(
    readonly status: number,
    problem: Partial<ProblemBody> = {},
    readonly retryAfterMs: number | null = null,
  ) {
    super(problem.detail ?? (status === 0 ? t.common.errors.offline : t.common.errors.unexpected));
    this.name = 'ApiError';
    this.code = problem.code ?? (status === 0 ? 'offline' : 'unexpected');
    this.fieldErrors = problem.errors ?? [];
    this.recordId = problem.recordId;
  }

  get isOffline(): boolean {
    return this.status === 0;
  }

  /** Whether the same request might succeed later. */
  get isTemporary(): boolean {
    return this.isOffline || this.status >= 500 || this.status === 408 || this.status === 429;
  }
}

export const isApiError = (error: unknown, code?: string): error is ApiError =>
  error instanceof ApiError && (code === undefined || error.code === code);

export const errorMessage = (error: unknown): string =>
  isApiError(error) ? error.message : t.common.errors.unexpected;
