import path from 'node:path';

import type { TestProject } from 'vitest/node';

import { openDatabase, SQLITE_FILE } from '../src/core/database';
import { createLog } from '../src/core/log';
import { migrate } from '../src/core/migrate';
import { readSettings } from '../src/core/settings';
import { removeFolder, temporaryFolder } from './process';

declare module 'vitest' {
  interface ProvidedContext {
    /** A migrated database file. Copying it is quicker than migrating each test's own. */
    sqliteTemplate?: string;
  }
}

export default async function setup(project: TestProject) {
  const settings = readSettings({ DATA_DIR: temporaryFolder() }, 'production');
  const db = await openDatabase(settings, createLog(settings));
  await migrate(db).finally(() => db.destroy());
  project.provide('sqliteTemplate', path.join(settings.dataDir, SQLITE_FILE));
  return () => removeFolder(settings.dataDir);
}
