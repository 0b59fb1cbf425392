import { cp } from 'node:fs/promises';

import { inRoot, run } from '../run.mjs';
import { precompress } from './compress';

run('npm run --silent export:web --workspace mobile');
await cp(inRoot('mobile/dist'), inRoot('dist/web'), { recursive: true });
await precompress(inRoot('dist/web'));
