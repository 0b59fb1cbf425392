import { fileClaim } from '../server/test/claims';
import { accepted, linkedContract } from '../server/test/contracts';
import { uploadDocument } from '../server/test/documents';
import { MANUAL_LINK } from '../server/test/manuals';
import { addVan, shown, switcher } from './support/garage';
import { goOffline, openTab, relaunch, savedOnPhone } from './support/phone';
import { expect, test } from './support/test';

const times = (count: number) => Array.from({ length: count }, (_, at) => at + 1);

test('500 assets with 1,500 contracts and 5,000 claims open after an offline relaunch', async ({
  page,
  owner,
  admin,
}) => {
  test.slow();
  async function addFullVan(number: number) {
    const van = await addVan(owner, number);
    const contracts = await Promise.all(
      times(3).map((nth) =>
        linkedContract({ admin }, owner, van, { contractNumber: `FLEET-${number}-N${nth}`, endDate: '2099-03-17' }),
      ),
    );
    const claims = await Promise.all(times(10).map((nth) => fileClaim(owner, contracts[nth % 3].id).then(accepted)));
    return { van, contract: contracts[0], claim: claims[0] };
  }
  const fleet = [];
  for (const ten of times(50))
    fleet.push(...(await Promise.all(times(10).map((one) => addFullVan(ten * 10 - 10 + one)))));
  await uploadDocument(owner, fleet[499].van.id, { title: 'Lift gate guide', category: 'manual', url: MANUAL_LINK });

  await page.goto('/');
  await savedOnPhone(page, 'Van 500', '_contracts_', fleet[499].claim.claimNumber, 'file-lists');
  await goOffline(page);

  await relaunch(page, '/glovebox');
  await switcher(page).click();
  await page.getByRole('dialog').getByRole('searchbox').fill('Van 500');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Van 500/ })
    .click();
  await expect(shown(page, 'Lift gate guide')).toBeVisible();
  await openTab(page, 'Manuals');
  await expect(shown(page, 'Lift gate guide')).toBeVisible();

  for (const { contract, claim } of [fleet[0], fleet[499]]) {
    await relaunch(page, `/contracts/${contract.id}`);
    await expect(shown(page, contract.contractNumber)).toBeVisible();
    await relaunch(page, `/claims/${claim.id}`);
    await expect(shown(page, claim.claimNumber)).toBeVisible();
  }
});
