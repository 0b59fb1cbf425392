import { type Dialect, PostgresDialect, type PostgresPoolClient } from 'kysely';
import type { Logger } from 'pino';

const CONNECT_TIMEOUT_MS = 5000;
/** For a connection that has gone silent. PostgreSQL cancels a statement that is only slow a second sooner. */
const REPLY_TIMEOUT_MS = 16_000;
/** The second setting frees the locks of a transaction whose connection has gone silent. */
const SESSION_TIMEOUTS = "set statement_timeout = '15s'; set idle_in_transaction_session_timeout = '20s'";

const READ_ONLY = '25006';

/** After a failover, a connection may be dead, or lead to a server that is now a replica. */
const isStale = ({ code, message }: Error & { code?: string }) =>
  message === 'Query read timeout' || code === READ_ONLY;

export async function postgresDialect(connectionString: string, log: Logger, timeouts: boolean): Promise<Dialect> {
  const { default: pg } = await import('pg');
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: REPLY_TIMEOUT_MS,
    query_timeout: timeouts ? REPLY_TIMEOUT_MS : undefined,
    // As statements, because a pooler such as PgBouncer refuses them as startup parameters.
    onConnect: timeouts ? (client) => client.query(SESSION_TIMEOUTS) : undefined,
  });
  pool.on('error', (err) => log.warn({ err }, 'lost an idle database connection'));
  // A connection lost in mid-use fails its query, and also emits an error that would otherwise end the process.
  pool.on('connect', (client) => client.on('error', () => undefined));
  await pool.query('select 1').catch((cause: unknown) => {
    throw new Error('Can’t use the database at DATABASE_URL.', { cause });
  });

  /** `pg` would reuse a stale connection. Once it is ended, the pool replaces it. */
  async function connect() {
    const client = await pool.connect();
    const query = (text: string, values: unknown[]) =>
      client.query(text, values).catch((error: Error) => {
        if (isStale(error)) void client.end();
        throw error;
      });
    return { query, release: (discard?: boolean) => client.release(discard) } as unknown as PostgresPoolClient;
  }
  return new PostgresDialect({ pool: { connect, end: () => pool.end() } });
}
