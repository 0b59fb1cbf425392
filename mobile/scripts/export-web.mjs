// Builds the web app into `dist/`. Arguments go to `expo export`.
import { execSync } from 'node:child_process';

import { writeSentryDsn } from './sentry-dsn.mjs';
import { writeServiceWorker } from './service-worker.mjs';

const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

execSync(['npx expo export --platform web', ...process.argv.slice(2)].join(' '), { env, stdio: 'inherit' });
writeSentryDsn('dist', process.env.SENTRY_DSN);
await writeServiceWorker('dist');
