import getPort from 'get-port';

import type { Context } from '../core/context';
import { withAdvisoryLock } from '../core/database';
import { lacksTrustedProxy, refusePlainHttpInPublic } from '../core/exposure';
import { type Mode, readSettings } from '../core/settings';
import type { Module } from '../core/module';
import { openServer, type Server } from '../server';
import { keepLocalAccess, writeLocalAccess } from '../services/admin/local-access';
import { reportFailure } from './failure';

/** Under the 30 seconds that process managers usually allow. */
const SHUTDOWN_GRACE_MS = 25_000;

/** What the sandbox or the stand-in adds to the server. */
export interface Extras {
  modules: Module[];
  /** Runs before the server listens, on every start. Returns lines to print. */
  prepare: (ctx: Context) => Promise<string[]>;
}

/** Graceful shutdown: finishes the running requests and jobs. No acknowledged write depends on it. */
function stopOnSignal({ ctx, close }: Server): void {
  let stopping = false;
  const stop = () => {
    // npm passes on the Ctrl+C that the terminal has already sent.
    if (stopping) return;
    stopping = true;
    ctx.log.info('shutting down');
    setTimeout(() => reportFailure(new Error('Stopped with work still in hand.')), SHUTDOWN_GRACE_MS);
    close().then(() => process.exit(0), reportFailure);
  };
  process.on('SIGINT', stop).on('SIGTERM', stop);
}

export async function runServer(environment: NodeJS.ProcessEnv, mode: Mode, extras?: Extras): Promise<void> {
  // Links name the port, so a free one is picked before anything else.
  const PORT = environment.PORT === '0' ? String(await getPort()) : environment.PORT;
  const settings = readSettings({ ...environment, PORT }, mode);
  refusePlainHttpInPublic(settings);

  const server = await openServer(settings, {
    extraModules: [{ sweeps: [keepLocalAccess] }, ...(extras?.modules ?? [])],
  });
  const { app, ctx, background } = server;
  const hints = extras ? await withAdvisoryLock(ctx.db, () => extras.prepare(ctx)) : [];
  await app.listen({ host: settings.host, port: settings.port }).catch((cause: unknown) => {
    throw new Error(`Can’t listen on port ${settings.port} of ${settings.host}. Set another PORT or HOST.`, { cause });
  });
  await writeLocalAccess(ctx);
  background.start();
  stopOnSignal(server);

  if (lacksTrustedProxy(settings)) ctx.log.warn('TRUSTED_PROXIES is not set, so all owners share the proxy’s limits');
  if (!extras && !settings.administratorPhone)
    ctx.log.warn('ADMINISTRATOR_PHONE is not set, so owners get no call button');
  const ready = `Warranty Garage${extras ? ` (${mode})` : ''} is running at ${settings.publicUrl}`;
  if (extras) console.log(['', ready, '', ...hints, ''].join('\n'));
  else ctx.log.info(ready);
}
