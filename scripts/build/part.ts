import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT } from '../run.mjs';

export const inRoot = (...names: string[]) => path.join(ROOT, ...names);

/** One step of the build. It is skipped while its output exists and its inputs are as they were. */
export interface Part {
  name: string;
  /** Files and folders, from the repository's root. */
  inputs: string[];
  /** Anything else that changes the result. */
  settings?: unknown;
  output: string;
  build: () => Promise<void>;
}

const NOT_AN_INPUT = /^(\..*|node_modules|__tests__|test|dist.*|ios|android|.*\.tsbuildinfo|expo-env\.d\.ts)$/;

export function filesUnder(target: string): string[] {
  if (!statSync(target).isDirectory()) return [target];
  const names = readdirSync(target).filter((name) => !NOT_AN_INPUT.test(name));
  return names.sort().flatMap((name) => filesUnder(path.join(target, name)));
}

function fingerprint({ inputs, settings }: Part): string {
  const hash = createHash('sha256').update(JSON.stringify(settings ?? null));
  for (const file of [...inputs, 'package-lock.json', 'scripts/build'].flatMap((input) => filesUnder(inRoot(input)))) {
    hash.update(path.relative(ROOT, file)).update(readFileSync(file));
  }
  return hash.digest('hex');
}

export async function buildIfStale(part: Part): Promise<void> {
  const stamp = inRoot('.cache/build', part.name);
  const wanted = fingerprint(part);
  if (existsSync(inRoot(part.output)) && existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) return;
  console.error(`Building: ${part.name}`);
  rmSync(stamp, { force: true });
  await part.build();
  mkdirSync(path.dirname(stamp), { recursive: true });
  writeFileSync(stamp, wanted);
}
