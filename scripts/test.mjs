// Every check that a change must pass, in stages that run side by side. `--quick` runs the quick ones.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { constants, setPriority } from 'node:os';

import { EXPO_ENV, ROOT } from './run.mjs';
import { provideBrowser, providePostgres } from './tools.mjs';

/** @typedef {Record<string, string>} Lane npm scripts by stage name, run one after another. */

/** @type {Lane[]} */
const QUICK = [
  {
    'Rules and server': 'test:unit -- --project domain --project sqlite domain/ routers/ --exclude "**/{manual,pdf}*"',
  },
  { Types: 'typecheck' },
];

/** @returns {Lane[]} */
function allLanes() {
  provideBrowser();
  const hasPostgres = providePostgres();
  if (!hasPostgres && process.env.CI) throw new Error('PostgreSQL could not be installed.');
  if (!hasPostgres) console.error('The server is tested on SQLite only. Install PostgreSQL to test on it too.');
  return [
    { Browser: 'e2e' },
    { 'Rules and server': `test:unit${hasPostgres ? '' : ' -- --project domain --project sqlite'}` },
    // One worker for each platform. Any more would compile the same files again.
    { Screens: 'test:screens -- --maxWorkers=2' },
    { Types: 'typecheck', Lint: 'lint', 'iOS and Android bundles': 'export:native --workspace mobile' },
  ];
}

/** @type {string[]} */
const results = [];

/**
 * Prints each stage's output whole, once it ends. The first lane is the longest, so the others yield to it.
 * @param {Lane} lane
 * @param {number} position
 */
async function runLane(lane, position) {
  for (const [name, script] of Object.entries(lane)) {
    const start = Date.now();
    console.error(`== ${name}: started`);
    const child = spawn(`npm run --silent ${script}`, { cwd: ROOT, env: { ...process.env, ...EXPO_ENV }, shell: true });
    if (position > 0 && child.pid) setPriority(child.pid, constants.priority.PRIORITY_BELOW_NORMAL / 2);
    let output = '';
    for (const stream of [child.stdout, child.stderr])
      stream.setEncoding('utf8').on('data', (text) => (output += text));
    const [code] = await once(child, 'close');
    if (code !== 0) process.exitCode = 1;
    results.push(`== ${name}: ${code === 0 ? 'passed' : 'FAILED'} in ${Math.round((Date.now() - start) / 1000)} s`);
    console.error(`\n${output}${results.at(-1)}`);
  }
}

await Promise.all((process.argv.includes('--quick') ? QUICK : allLanes()).map(runLane));
console.error(`\n${results.join('\n')}`);
