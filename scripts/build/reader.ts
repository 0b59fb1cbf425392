// The hosted PDF reader: our script around pdf.js, and the data that pdf.js loads as a file needs it.
import { cp } from 'node:fs/promises';

import { build } from 'esbuild';

import { inRoot } from '../run.mjs';
import { precompress } from './compress';

const OUTPUT = 'dist/reader';
const PDF_JS = 'node_modules/pdfjs-dist';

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
