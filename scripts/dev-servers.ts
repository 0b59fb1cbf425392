import { type ChildProcess, spawn } from 'node:child_process';
import { createRequire } from 'node:module';

import { EXPO_ENV, inRoot } from './run.mjs';

export function startExpo(args: string[], env: Record<string, string>): ChildProcess {
  const cli = createRequire(inRoot('mobile/package.json')).resolve('expo/bin/cli');
  return spawn(process.execPath, [cli, 'start', ...args], {
    cwd: inRoot('mobile'),
    env: { ...process.env, ...EXPO_ENV, ...env },
    stdio: 'inherit',
  });
}

export const startSandbox = (command: string[], env: Record<string, string>): ChildProcess =>
  spawn(process.execPath, [...command, 'serve', '--sandbox'], {
    env: { ...process.env, ...env },
    stdio: ['ignore', 'inherit', 'inherit'],
  });

/** Stopping any of these processes, or this one, stops them all. */
export function stopTogether(...children: ChildProcess[]): void {
  const stopAll = () => children.forEach((child) => child.kill());
  process.on('SIGINT', stopAll).on('SIGTERM', stopAll);
  for (const child of children) {
    child.on('exit', (code) => {
      process.exitCode ??= code ?? 0;
      stopAll();
    });
  }
}
