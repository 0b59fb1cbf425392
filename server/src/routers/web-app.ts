import { hash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import staticFiles from '@fastify/static';

import type { Router } from '../core/module';

/** The export puts a content hash in these files' names. */
const FINGERPRINTED = /[.-][0-9a-f]{32}(@\dx)?\./;
/** A missing file or API route is a 404. Any other path is a screen of the app. */
const NOT_A_SCREEN = /^(api|assets|_expo)(\/|$)|\.\w+$/;

function policyFor(indexHtml: string): string {
  const inlineScripts = [...indexHtml.matchAll(/<script[^>]*>([^]*?)<\/script>/g)].flatMap(([, code]) =>
    code ? [`'sha256-${hash('sha256', code, 'base64')}'`] : [],
  );
  return [
    "default-src 'self' blob: data:",
    ["script-src 'self'", ...inlineScripts].join(' '),
    // react-native-web writes its styles at run time.
    "style-src 'self' 'unsafe-inline'",
    // Crash reports go to whichever Sentry host the app was built for.
    "connect-src 'self' blob: data: https: http://127.0.0.1:*",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

/** Serves the app's web build, which `npm run build` has already compressed. */
export const webApp: Router = async (api, { settings }) => {
  const index = path.join(settings.webAppDir, 'index.html');
  if (!existsSync(index)) return;
  const policy = policyFor(readFileSync(index, 'utf8'));
  await api.register(staticFiles, { root: settings.webAppDir, serve: false, preCompressed: true, cacheControl: false });

  api.get<{ Params: { '*': string } }>('/*', { config: { rateLimit: false }, compress: false }, (request, reply) => {
    const asked = request.params['*'];
    const file = NOT_A_SCREEN.test(asked) ? asked : 'index.html';
    const caching = FINGERPRINTED.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache';
    return reply.headers({ 'cache-control': caching, 'content-security-policy': policy }).sendFile(file);
  });
};
