import { readdir, rm } from 'node:fs/promises';

import { build, type BuildOptions } from 'esbuild';

import { dependencies } from '../../package.json';
import { buildVinData } from '../../server/src/providers/vin/data';
import { inRoot, type Part } from './part';

/** Hundreds of small modules, of which we use a part: bundled, they load sooner and hold less memory. */
const INLINED = ['kysely', 'zod', 'fastify-type-provider-zod'];

/** The package's other dependencies are installed beside it. Everything else, `domain` included, is bundled. */
const BUNDLE: BuildOptions = {
  absWorkingDir: inRoot(),
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(dependencies).filter((name) => !INLINED.includes(name)),
  // Bundled CommonJS code still calls `require` for Node's own modules.
  banner: {
    js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
  },
  logLevel: 'warning',
};

async function filesEndingIn(folder: string, ending: string): Promise<string[]> {
  const names = await readdir(inRoot(folder)).catch(() => []);
  return names.filter((name) => name.endsWith(ending)).map((name) => inRoot(folder, name));
}

export const server: Part = {
  name: 'server',
  inputs: ['domain/src', 'server/src', 'server/sandbox', 'package.json'],
  output: 'dist/cli.js',
  async build() {
    for (const oldChunk of await filesEndingIn('dist', '.js')) await rm(oldChunk);
    // Splitting leaves whatever is behind `import()`, the sandbox above all, in chunks of its own.
    await build({ ...BUNDLE, entryPoints: { cli: 'server/src/cli/main.ts' }, outdir: 'dist', splitting: true });
    await build({ ...BUNDLE, entryPoints: await filesEndingIn('server/src/workers', '.ts'), outdir: 'dist/workers' });
  },
};

const VIN_DATA = 'dist/workers/vin.db';

export const vinData: Part = {
  name: 'vin',
  inputs: ['server/src/providers/vin/data.ts'],
  output: VIN_DATA,
  build: () => buildVinData(inRoot(VIN_DATA)),
};
