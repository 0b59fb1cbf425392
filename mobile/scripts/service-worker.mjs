import { readdirSync } from 'node:fs';
import path from 'node:path';

import { generateSW } from 'workbox-build';

/** The first part of every screen's address. The API and the server's own pages are thereby left to the network. */
function screenPaths() {
  const firstParts = readdirSync('src/app', { recursive: true })
    .filter((file) => file.endsWith('.tsx'))
    .map((file) => file.split(path.sep).find((part) => !part.startsWith('(')))
    .map((part) => part.replace('.tsx', '').replace(/^index$/, ''))
    .filter((part) => !/^[_+]/.test(part));
  return new RegExp(`^/(${[...new Set(firstParts)].join('|')})([/?]|$)`);
}

/** The worker keeps every file of one version together, so that any screen opens offline. */
export async function writeServiceWorker(folder) {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,mjs,css,ttf,ico,webmanifest}', 'assets/assets/*.png'],
    globIgnores: [],
    swDest: path.join(folder, 'service-worker.js'),
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    maximumFileSizeToCacheInBytes: 5 * 1024 * 1024,
    navigateFallback: '/index.html',
    navigateFallbackAllowlist: [screenPaths()],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
