import { test as base, expect, type Page } from '@playwright/test';
import { once } from 'node:events';
import { cpSync } from 'node:fs';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { writeSentryDsn } from '../mobile/scripts/sentry-dsn.mjs';
import { addAsset, CAMRY } from '../server/test/owners';
import { removeFolder, temporaryFolder } from '../server/test/process';
import { button } from './support/actions';
import { expectAccessible } from './support/accessibility';
import { createOwner, signedInState } from './support/owner';
import { openTab } from './support/phone';
import { startAppServer } from './support/server';

/** The app as built with a DSN, and a receiver at that DSN which keeps each request whole. */
const test = base.extend<{ site: any }>({
  async site({}, use) {
    const sent: { body: string; whole: string }[] = [];
    const receiver = createServer(async (request, response) => {
      const body = await text(request);
      sent.push({ body, whole: [request.url, ...request.rawHeaders, body].join('\n') });
      response.writeHead(200, { 'access-control-allow-origin': '*' }).end('{}');
    });
    await once(receiver.listen(0, '127.0.0.1'), 'listening');
    const stopReceiver = () => receiver.close().closeAllConnections();

    const WEB_APP_DIR = temporaryFolder();
    cpSync('dist/web', WEB_APP_DIR, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
    writeSentryDsn(WEB_APP_DIR, `http://key@127.0.0.1:${(receiver.address() as any).port}/1`);
    const server = await startAppServer('stand-in', { WEB_APP_DIR });
    const owner = await createOwner(server.url);
    await use({ url: server.url, owner, asset: await addAsset(owner), sent, stopReceiver });
    stopReceiver();
    await server.stop();
    removeFolder(WEB_APP_DIR);
  },
  baseURL: ({ site }, use) => use(site.url),
  storageState: ({ site }, use) => use(signedInState(site.url, site.owner)),
});

/** An envelope is a header, then a header and a payload for each item. */
const linesOf = ({ body }: { body: string }) => body.split('\n').map((line) => JSON.parse(line));

async function crashGarage(page: Page, asset: object) {
  await page.route('**/api/assets', (route) => route.fulfill({ json: [{ ...asset, coverages: null }] }));
  await page.goto('/');
  await expect(page.getByText('This screen ran into a problem')).toBeVisible();
  await page.unrouteAll();
}

test('only unhandled errors are sent, as a type and a place in the code', async ({ page, site }) => {
  const { sent, owner } = site;
  await crashGarage(page, site.asset);
  await expectAccessible(page, 'crashed');
  await expect.poll(() => sent.length).toBe(1);
  const [crash] = linesOf(sent[0])[2].exception.values;
  expect(crash.type).toBe('TypeError');
  expect(crash.stacktrace.frames.at(-1)).toMatchObject({ filename: expect.stringMatching(/\.js$/) });

  await button(page, 'Retry').click();
  await openTab(page, 'Glovebox');
  await expect(page.getByText('Your glovebox is empty')).toBeVisible();
  const secrets = [CAMRY.vin, owner.token, owner.credentials.email, owner.id, 'The gearbox grinds'];
  await page.evaluate((quoted) => {
    history.replaceState(null, '', `/glovebox?q=${quoted[0]}`);
    console.error(quoted.join());
    void Promise.reject({ description: quoted.join() });
    setTimeout(() => {
      throw new RangeError(`Bad claim:\n    at ${quoted.join(' ')} (claim.pdf:1:1)`);
    });
  }, secrets);
  await expect.poll(() => sent.length).toBe(3);

  for (const report of sent) {
    expect(linesOf(report).slice(1)).toMatchObject([{ type: 'event' }, { sdk: { settings: { infer_ip: 'never' } } }]);
    for (const secret of secrets) expect(report.whole).not.toContain(secret);
  }
});

test('when Sentry is unreachable, the app carries on', async ({ page, site }) => {
  site.stopReceiver();
  const refused = page.waitForEvent('requestfailed', (request) => request.url().includes('/envelope/'));
  await crashGarage(page, site.asset);
  await refused;
  await button(page, 'Retry').click();
  await openTab(page, 'Glovebox');
  await expect(page.getByText('Your glovebox is empty')).toBeVisible();
});
