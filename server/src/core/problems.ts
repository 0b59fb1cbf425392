import type { FieldError } from '@warranty-garage/domain';

interface ProblemExtras {
  errors?: FieldError[];
  recordId?: string;
  retryAfterSeconds?: number;
  cause?: unknown;
}

/** A refusal that the caller can act on. Its message is shown to people, so it holds no secret. */
export class Problem extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    detail: string,
    readonly extras: ProblemExtras = {},
  ) {
    super(detail, { cause: extras.cause });
  }
}

/** Also the answer for another owner's record. */
export const notFound = (what: string) => new Problem(404, 'not_found', `No such ${what}.`);

export const conflict = (code: string, detail: string) => new Problem(409, code, detail);

export const invalid = (errors: FieldError[]) =>
  new Problem(
    400,
    'invalid_input',
    errors.map(({ field, message }) => (field ? `${field}: ${message}` : message)).join(' '),
    { errors },
  );

export function refuseIfAny(errors: FieldError[]): void {
  if (errors.length > 0) throw invalid(errors);
}

export function found<Row>(row: Row | null | undefined, what: string): Row {
  if (row === undefined || row === null) throw notFound(what);
  return row;
}
