// The sandbox and the web app from source, each reloaded on save. Metro passes the server's paths on to it.
import { createRequire } from 'node:module';

import getPort from 'get-port';

import { startExpo, startSandbox, stopTogether } from './dev-servers';
import { inRoot } from './run.mjs';

const port = process.env.PORT ?? '3000';
const serverPort = String(await getPort());
const tsx = createRequire(import.meta.url).resolve('tsx/cli');

stopTogether(
  startSandbox([tsx, 'watch', '--clear-screen=false', inRoot('server/src/cli/main.ts')], {
    PORT: serverPort,
    PUBLIC_URL: `http://localhost:${port}`,
  }),
  startExpo(['--localhost', '--port', port], { DEV_SERVER_PORT: serverPort }),
);
