import { build, type BuildOptions } from 'esbuild';

import { dependencies } from '../../package.json';
import { inRoot } from '../run.mjs';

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

// Splitting leaves whatever is behind `import()`, the sandbox above all, in chunks of its own.
await build({ ...BUNDLE, entryPoints: { cli: 'server/src/cli/main.ts' }, outdir: 'dist', splitting: true });
await build({ ...BUNDLE, entryPoints: ['server/src/workers/*.ts'], outdir: 'dist/workers' });
