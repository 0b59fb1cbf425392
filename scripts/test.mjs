// Every check that a change must pass, quickest first.
import { run } from './run.mjs';
import { provideBrowser, providePostgres } from './tools.mjs';

provideBrowser();
const hasPostgres = providePostgres();
if (!hasPostgres && process.env.CI) throw new Error('PostgreSQL could not be installed.');

const STEPS = {
  Types: 'npm run --silent typecheck',
  Lint: 'npm run --silent lint',
  'Rules and server': `npm run --silent test:unit${hasPostgres ? '' : ' -- --project domain --project sqlite'}`,
  Screens: 'npm run --silent test:screens',
  'iOS and Android bundles': 'npm run --silent export:native --workspace mobile',
  Browser: 'npm run --silent e2e',
};

for (const [name, command] of Object.entries(STEPS)) {
  const start = Date.now();
  console.error(`\n== ${name}`);
  run(command);
  console.error(`== ${name}: passed in ${Math.round((Date.now() - start) / 1000)} s`);
}

if (!hasPostgres) console.error('\nThe server was tested on SQLite only. Install PostgreSQL to test on it too.');
