export const EXIT_CODES = {
  refused: { code: 1, meaning: 'the input was refused' },
  usage: { code: 2, meaning: 'the command was mistyped, or a file could not be read or written' },
  notFound: { code: 3, meaning: 'no such record' },
  conflict: { code: 4, meaning: 'the record’s state does not allow it' },
  key: { code: 5, meaning: 'the key is missing, wrong or revoked' },
  server: { code: 6, meaning: 'the server could not be reached, or failed' },
  partial: { code: 7, meaning: 'done, but some rows or files were skipped' },
} as const;

export type FailureKind = keyof typeof EXIT_CODES;

/** Ends the command with a message and an exit code. */
export class Failure extends Error {
  constructor(
    readonly kind: FailureKind,
    message: string,
    /** The server's reply, which `--json` prints. */
    readonly body?: unknown,
  ) {
    super(message);
  }
}

const KIND_BY_STATUS: Record<number, FailureKind> = { 401: 'key', 403: 'key', 404: 'notFound', 409: 'conflict' };

export const kindOfStatus = (status: number): FailureKind =>
  KIND_BY_STATUS[status] ?? (status >= 400 && status < 500 ? 'refused' : 'server');

export const connectionLost = () =>
  new Failure('server', 'The connection to the server was lost before it had finished.');

export function toFailure(error: unknown): Failure {
  if (error instanceof Failure) return error;
  const isFileError = error instanceof Error && 'syscall' in error && 'path' in error;
  if (isFileError) return new Failure('usage', error.message);
  if ((error as NodeJS.ErrnoException).code === 'ECONNRESET') return connectionLost();
  throw error;
}
