import { fileURLToPath } from 'node:url';

/** False in the built package, where every module is in a bundle at the top of `dist/`. */
export const fromSource = import.meta.url.endsWith('.ts');

/** The path of something that `npm run build` puts in `dist/`. */
export const builtFile = (name: string): string =>
  fileURLToPath(new URL(fromSource ? `../../../dist/${name}` : name, import.meta.url));
