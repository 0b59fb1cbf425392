import { buildApp } from './app';
import { createBackground } from './core/background';
import type { Context } from './core/context';
import { openDatabase, withAdvisoryLock } from './core/database';
import { createLog } from './core/log';
import { migrate } from './core/migrate';
import type { Settings } from './core/settings';
import { openStores } from './core/stores';
import type { Module } from './core/module';
import { recoverFromRestore } from './services/backup/restored';
import { refuseOtherModesData } from './services/deployment';
import { trackingOrphans } from './services/orphan-files';
import { refuseSeparateFileStore } from './services/shared-files';
import { modules as productModules } from './modules';

const HANG_UP_EVERY_MS = 100;

export interface ServerOptions {
  now?: () => Date;
  /** The sandbox's and the stand-in's additions. */
  extraModules?: Module[];
}

export type Server = Awaited<ReturnType<typeof openServer>>;

/** Opens the stores and builds the application. The caller listens, and starts the background work. */
export async function openServer(
  settings: Settings,
  { now = () => new Date(), extraModules = [] }: ServerOptions = {},
) {
  const log = createLog(settings);
  const { db, files } = await openStores(settings, log);
  const untimedDb = settings.databaseUrl ? await openDatabase(settings, log, { timeouts: false }) : null;
  await migrate(untimedDb ?? db).finally(() => untimedDb?.destroy());

  const releases: Parameters<Context['onClose']>[0][] = [];
  const ctx: Context = {
    settings,
    db,
    files: trackingOrphans(files, db, now),
    log,
    now,
    wakeOutbox: () => void background.runJobs(),
    onClose: (release) => void releases.push(release),
  };

  await refuseOtherModesData(ctx);

  const modules = [...productModules, ...extraModules];
  const background = createBackground(
    ctx,
    modules.flatMap(({ jobs = [] }) => jobs),
    modules.flatMap(({ sweeps = [] }) => sweeps),
  );
  const { app, routes } = await withAdvisoryLock(db, async () => {
    await refuseSeparateFileStore(ctx, files);
    await recoverFromRestore(ctx);
    return buildApp(ctx, modules);
  });

  async function close() {
    // A kept-alive connection that is busy now would otherwise stay open after its reply, and hold up the close.
    const hangingUp = setInterval(() => app.server.closeIdleConnections(), HANG_UP_EVERY_MS);
    await app.close().finally(() => clearInterval(hangingUp));
    await background.stop();
    for (const release of releases) await release();
    await db.destroy();
  }

  return { app, routes, ctx, background, close };
}
