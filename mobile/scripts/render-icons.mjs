// Draws the icons and the splash image from the SVG files in `assets/`. Run it after changing one.
import { readFileSync } from 'node:fs';

import sharp from 'sharp';

const mark = readFileSync('assets/mark.svg', 'utf8');

const ground = (radius) => `<linearGradient id="g" x2="0.6" y2="1">
  <stop stop-color="#6366f1"/><stop offset="1" stop-color="#4338ca"/>
</linearGradient><rect width="100" height="100" rx="${radius}" fill="url(#g)"/>`;

const IMAGES = [
  // iOS rounds the corners itself, and refuses transparency.
  { file: 'assets/icon.png', size: 1024, behind: ground(0), opaque: true },
  // Android masks all but the middle two thirds.
  { file: 'assets/adaptive-icon.png', size: 1024, scale: 0.72 },
  { file: 'assets/logo.png', size: 512, behind: ground(26) },
  { file: 'public/icon.png', size: 512, behind: ground(0), opaque: true },
];

for (const { file, size, behind = '', scale = 1, opaque } of IMAGES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
    ${behind}<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${mark}</g>
  </svg>`;
  const image = sharp(Buffer.from(svg));
  await (opaque ? image.removeAlpha() : image).png({ compressionLevel: 9 }).toFile(file);
}

await sharp('assets/motorcycle.svg').resize(144).png({ palette: true }).toFile('assets/motorcycle.png');
