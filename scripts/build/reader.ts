import { cp, rm } from 'node:fs/promises';

import { build } from 'esbuild';

import { precompress } from './compress';
import { inRoot, type Part } from './part';

const OUTPUT = 'dist/reader';
const PDF_JS = 'node_modules/pdfjs-dist';

/** The hosted PDF reader: our script around pdf.js, and the data that pdf.js loads as a file needs it. */
export const reader: Part = {
  name: 'reader',
  inputs: [
    'server/reader',
    'server/src/services/manuals/pdf/outline.ts',
    'domain/src/manuals',
    'domain/src/search',
    'domain/src/common',
    'domain/src/parts',
  ],
  output: `${OUTPUT}/main.js`,
  async build() {
    await rm(inRoot(OUTPUT), { recursive: true, force: true });
    await build({
      absWorkingDir: inRoot(),
      entryPoints: {
        main: 'server/reader/main.ts',
        reader: 'server/reader/reader.css',
        'pdf.worker': `${PDF_JS}/legacy/build/pdf.worker.mjs`,
      },
      outdir: OUTPUT,
      bundle: true,
      splitting: true,
      minify: true,
      format: 'esm',
      target: ['safari16.4', 'chrome110'],
      loader: { '.svg': 'file', '.gif': 'file' },
      logLevel: 'error',
    });
    await precompress(inRoot(OUTPUT));
    for (const name of ['cmaps', 'standard_fonts', 'wasm', 'LICENSE']) {
      await cp(inRoot(PDF_JS, name), inRoot(OUTPUT, name), { recursive: true });
    }
  },
};
