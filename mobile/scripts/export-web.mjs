// Builds the web app into `dist/`.
import { execSync } from 'node:child_process';

const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

execSync('npx expo export --platform web', { env, stdio: ['ignore', 'ignore', 'inherit'] });
