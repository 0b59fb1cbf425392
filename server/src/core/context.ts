import type { Logger } from 'pino';

import type { Db } from '../models/tables';
import type { FileStore } from '../providers/files/file-store';
import type { Settings } from './settings';

/** Everything that a service may use. Services take it as their first argument. */
export interface Context {
  readonly settings: Settings;
  readonly db: Db;
  readonly files: FileStore;
  readonly log: Logger;
  /** The only clock: tests move it. */
  readonly now: () => Date;
  /** Runs deferred work soon instead of at the next sweep. Call it after the transaction commits. */
  readonly wakeOutbox: () => void;
  /** Registers what to release at shutdown. */
  readonly onClose: (release: () => Promise<void> | void) => void;
}

/** One value for each running server, made on first use: a worker pool, a provider client, a cache. */
export function perContext<Value>(create: (ctx: Context) => Value): (ctx: Context) => Value {
  const values = new WeakMap<Context, Value>();
  return (ctx) => {
    if (!values.has(ctx)) values.set(ctx, create(ctx));
    return values.get(ctx) as Value;
  };
}

/** The instant `ms` from now, as the database stores it. */
export const fromNow = ({ now }: Context, ms: number): string => new Date(now().getTime() + ms).toISOString();
