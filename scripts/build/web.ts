import { cp, rm } from 'node:fs/promises';

import { run } from '../run.mjs';
import { precompress } from './compress';
import { inRoot, type Part } from './part';

const WEB_APP = inRoot('dist/web');

export const web: Part = {
  name: 'web',
  inputs: ['domain/src', 'mobile'],
  settings: Object.entries(process.env).filter(([name]) => /^(EXPO_PUBLIC_|SENTRY_DSN$)/.test(name)),
  output: 'dist/web/index.html',
  async build() {
    run('npm run --silent export:web --workspace mobile');
    await rm(WEB_APP, { recursive: true, force: true });
    await cp(inRoot('mobile/dist'), WEB_APP, { recursive: true });
    await precompress(WEB_APP);
  },
};
