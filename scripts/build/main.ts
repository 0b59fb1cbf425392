// Builds everything that the package ships into `dist/`. Name parts to build only those: `npm run build server vin`.
import { buildIfStale } from './part';
import { reader } from './reader';
import { server, vinData } from './server';
import { web } from './web';

const named = process.argv.slice(2);

for (const part of [server, vinData, reader, web]) {
  if (named.length === 0 || named.includes(part.name)) await buildIfStale(part);
}
