import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** @param {string[]} names */
export const inRoot = (...names) => path.join(ROOT, ...names);

/** Keeps Expo's tools off the network. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/**
 * Runs one of our own command lines in the repository's root, and exits if it fails.
 * Its output goes to standard error, since `npm pack` prints its result on standard output.
 * @param {string} command
 */
export function run(command) {
  const env = { ...process.env, ...EXPO_ENV };
  const { status } = spawnSync(command, { cwd: ROOT, env, shell: true, stdio: ['inherit', 2, 2] });
  if (status !== 0) process.exit(status ?? 1);
}
