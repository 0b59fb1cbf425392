import { type AppOptions, buildApp } from './app';
import { createBackground } from './core/background';
import type { Context } from './core/context';
import { inTurn } from './core/database';
import { createLog } from './core/log';
import { migrate } from './core/migrate';
import type { Settings } from './core/settings';
import { openStores } from './core/stores';
import type { Subject } from './core/subject';
import { refuseOtherModesData } from './services/deployment';
import { watchedForStrays } from './services/stray-files';
import { subjects as productSubjects } from './subjects';

const HANG_UP_EVERY_MS = 100;

export interface ServerOptions extends AppOptions {
  now?: () => Date;
  /** The sandbox's and the stand-in's additions. */
  extraSubjects?: Subject[];
}

export type Server = Awaited<ReturnType<typeof openServer>>;

/** Opens the stores and builds the application. The caller listens, and starts the background work. */
export async function openServer(
  settings: Settings,
  { now = () => new Date(), extraSubjects = [], ...appOptions }: ServerOptions = {},
) {
  const log = createLog(settings);
  const { db, files } = await openStores(settings, log);
  await migrate(db);

  const releases: Parameters<Context['onClose']>[0][] = [];
  const ctx: Context = {
    settings,
    db,
    files: watchedForStrays(files, db, now),
    log,
    now,
    wakeOutbox: () => void background.runJobs(),
    onClose: (release) => void releases.push(release),
  };

  await refuseOtherModesData(ctx);

  const subjects = [...productSubjects, ...extraSubjects];
  const background = createBackground(
    ctx,
    subjects.flatMap(({ jobs = [] }) => jobs),
    subjects.flatMap(({ sweeps = [] }) => sweeps),
  );
  const { app, routes } = await inTurn(db, () => buildApp(ctx, subjects, appOptions));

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
