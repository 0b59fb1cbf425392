import { hash } from 'node:crypto';

import type { FastifyReply } from 'fastify';

import { Html, html } from './html';
import { BASE_STYLES } from './styles';

export interface Page {
  title: string;
  body: Html;
  /** CSS of our own, added to the base styles. Inline `style` attributes are blocked. */
  styles?: string;
  /** A script of our own, run once the page is drawn. It may call this server. */
  script?: string;
  /** Addresses off this server that a form on the page may be redirected to. */
  leadsTo?: string[];
  /** Content-Security-Policy directives to add or replace. By default a page has no scripts and loads nothing. */
  policy?: Record<string, string>;
  /** Leaves out the column, the product's name and the heading. */
  bare?: boolean;
}

const MARK = html`<svg width="36" height="36" viewBox="0 0 36 36" aria-hidden="true">
  <rect width="36" height="36" rx="10" fill="#4f46e5" />
  <g fill="none" stroke="#fff" stroke-width="2.2" stroke-linecap="round" stroke-linejoin="round">
    <path d="M8.5 27V15L18 8.5l9.5 6.5v12" />
    <path d="m14 20.5 3 3 5.5-6" />
  </g>
</svg>`;

/** Browsers apply `form-action` to the redirect that follows a form, so its scheme or origin must be named. */
function formTarget(address: string): string {
  const { origin, protocol, hostname } = new URL(address);
  return origin === 'null' || hostname.startsWith('[') ? protocol : origin;
}

const hashSource = (inline: string) => `'sha256-${hash('sha256', inline, 'base64')}'`;

function policyFor({ leadsTo = [], policy, script }: Page, styles: string): string {
  const directives = {
    'default-src': "'none'",
    'style-src': hashSource(styles),
    ...(script && { 'script-src': hashSource(script), 'connect-src': "'self'" }),
    'img-src': "'self' data:",
    'form-action': ["'self'", ...leadsTo.map(formTarget)].join(' '),
    'base-uri': "'none'",
    'frame-ancestors': "'none'",
    ...policy,
  };
  return Object.entries(directives)
    .map((directive) => directive.join(' '))
    .join('; ');
}

const column = ({ title, body }: Page) =>
  html`<main class="column">
    <p class="brand">${MARK} Warranty Garage</p>
    <h1>${title}</h1>
    ${body}
  </main>`;

/** Sends a hosted page in the app's look. Set the status on the reply first. */
export function sendPage(reply: FastifyReply, page: Page): FastifyReply {
  const styles = BASE_STYLES + (page.styles ?? '');
  const document = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${page.title} · Warranty Garage</title>
        ${new Html(`<style>${styles}</style>`)}
      </head>
      <body>
        ${page.bare ? page.body : column(page)} ${page.script && new Html(`<script>${page.script}</script>`)}
      </body>
    </html>`;
  return reply
    .type('text/html; charset=utf-8')
    .headers({ 'content-security-policy': policyFor(page, styles), 'cache-control': 'no-store' })
    .send(document.markup);
}
