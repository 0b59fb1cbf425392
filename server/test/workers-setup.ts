import { rm } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { build } from 'esbuild';
import type { TestProject } from 'vitest/node';

import { dependencies } from '../../package.json';

/** Bundles the workers once for a run. Each thread would otherwise take over a second to compile its own. */
export default async function setup(project: TestProject) {
  const { root } = project.config;
  const outdir = path.join(root, `.cache/workers-${process.pid}`);
  async function bundle() {
    await build({
      absWorkingDir: root,
      entryPoints: ['server/src/workers/*.ts'],
      outdir,
      bundle: true,
      platform: 'node',
      format: 'esm',
      external: Object.keys(dependencies).filter((name) => name !== 'zod'),
    });
  }
  await bundle();
  project.onTestsRerun(bundle);
  process.env.WORKER_BUNDLES = `${pathToFileURL(outdir).href}/`;
  return () => rm(outdir, { recursive: true, force: true });
}
