import type { ZodError } from 'zod';

const isSettingsError = (error: Error): error is ZodError => error.name === 'ZodError';

function describe(error: Error & { code?: string }): string {
  if (isSettingsError(error)) {
    return [
      'Some settings are wrong:',
      ...error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`),
    ].join('\n  ');
  }
  const reason = error.message || (error.code ?? error.name);
  return error.cause instanceof Error ? `${reason}\n  ${describe(error.cause)}` : reason;
}

/** Says what went wrong without a stack trace, and exits, whatever is still open. */
export function reportFailure(error: Error): never {
  console.error(describe(error));
  process.exit(1);
}
