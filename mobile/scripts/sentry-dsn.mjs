import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** Puts the DSN in the exported page. In the bundle, Metro's cache could keep an earlier build's. */
export function writeSentryDsn(folder, dsn) {
  if (!dsn) return;
  const page = path.join(folder, 'index.html');
  const filled = `name="sentry-dsn" content="${encodeURI(dsn)}"`;
  writeFileSync(
    page,
    readFileSync(page, 'utf8').replace(/name="sentry-dsn" content="[^"]*"/, () => filled),
  );
}
