import { Problem } from './problems';

const RETRY_AFTER_SECONDS = 5;

/** The file system's codes, SQLite's, and PostgreSQL's `disk_full`. */
const NO_SPACE = /^(ENOSPC|EDQUOT|SQLITE_FULL|SQLITE_IOERR_SHMSIZE|53100)$/;
/** The network's codes, and a locked SQLite. */
const NO_ANSWER = /^(ECONN\w+|ETIMEDOUT|EPIPE|ENOTFOUND|EAI_AGAIN|E\w+UNREACH|SQLITE_BUSY)$/;
/** PostgreSQL's codes for a lost connection, shutdown, connection limit, deadlock, two timeouts and a replica. */
const POSTGRES_UNAVAILABLE = /^(08\w{3}|57P0\d|53300|40P01|57014|25P03|25006)$/;
/** `pg` gives these no code. */
const LOST_CONNECTION =
  /^Connection terminated|^timeout exceeded when trying to connect|^Query read timeout|is not queryable$/;

export const unavailable = (code: string, what: string, cause: unknown) =>
  new Problem(503, code, `The server can’t reach its ${what}. Try again in a moment.`, {
    retryAfterSeconds: RETRY_AFTER_SECONDS,
    cause,
  });

/** The problem for a full disk or an unavailable database. The file store and the provider report their own. */
export function outageOf(error: Error & { code?: string }): Problem | undefined {
  const code = error.code ?? '';
  if (NO_SPACE.test(code)) {
    return new Problem(507, 'storage_full', 'The server is out of space, so this wasn’t saved. Try again later.');
  }
  if (NO_ANSWER.test(code) || POSTGRES_UNAVAILABLE.test(code) || LOST_CONNECTION.test(error.message)) {
    return unavailable('database_unavailable', 'database', error);
  }
  return undefined;
}
