// Installs the programs that the fault runs need, or names those that it can't.
import { onPath, provideNginx, providePostgres } from './tools.mjs';

const AVAILABLE = {
  'PostgreSQL (Debian’s postgresql)': providePostgres(),
  'nginx (Debian’s nginx-light)': provideNginx(),
  'prlimit (Linux only, in Debian’s util-linux)': onPath('prlimit'),
  'SeaweedFS’s weed, or micromamba to install it': onPath('weed') ?? onPath('micromamba'),
};

const missing = Object.entries(AVAILABLE).flatMap(([name, available]) => (available ? [] : name));
if (missing.length > 0) {
  console.error(['The fault runs need these programs:', ...missing].join('\n  '));
  process.exit(1);
}
