import { readdirSync, readFileSync } from 'node:fs';
import { brotliDecompressSync } from 'node:zlib';

import { writeProfile } from './releases/profile';
import { shown } from './support/garage';
import { openTab, relaunch } from './support/phone';
import { expect, test } from './support/test';

const RELEASES = new URL('releases/', import.meta.url);

test.use({ signedIn: false, serviceWorkers: 'block' });

for (const file of readdirSync(RELEASES).filter((name) => name.endsWith('.json.br'))) {
  test(`a browser profile written by ${file.replace('.json.br', '')} opens offline`, async ({ page }) => {
    const { recordedAt, ids, profile } = JSON.parse(
      brotliDecompressSync(readFileSync(new URL(file, RELEASES))).toString(),
    );
    await page.clock.setSystemTime(recordedAt);
    await page.route('**/api/**', (route) => route.abort());
    await writeProfile(page, profile);

    await page.goto('/');
    await expect(page.getByTestId('asset-card')).toContainText('Commuter');
    await openTab(page, 'Dashboard');
    await expect(shown(page, '29,956')).toBeVisible();

    await relaunch(page, '/warranty');
    await expect(shown(page, 'Powertrain')).toBeVisible();
    await openTab(page, 'Glovebox');
    await expect(shown(page, 'Insurance card')).toBeVisible();
    await openTab(page, 'Manuals');
    await expect(shown(page, 'Bookmarks')).toBeVisible();
    await page.getByRole('searchbox').fill('flat tire');
    await expect(page.getByTestId('manual-hit').first()).toContainText(/flat tire/i);

    await relaunch(page, `/contracts/${ids.servicePlan}`);
    await expect(shown(page, 'VSC-1001')).toBeVisible();
    await relaunch(page, '/claims');
    await expect(shown(page, 'Queued')).toBeVisible();
    await relaunch(page, `/claims/${ids.claim}`);
    await expect(shown(page, '$450')).toBeVisible();
    await relaunch(page, `/claim-form/${ids.keyPlan}`);
    await expect(page.getByLabel('What happened?')).toHaveValue('I lost the spare key');
  });
}
