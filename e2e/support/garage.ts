import type { Page } from '@playwright/test';

import type { Client } from '../../server/test/client';
import { addAsset } from '../../server/test/owners';

export const switcher = (page: Page) => page.getByRole('button', { name: /^Switch asset\./ });

export async function switchTo(page: Page, nickname: string) {
  await switcher(page).click();
  await page.getByRole('dialog').getByRole('button', { name: nickname }).click();
}

/** The text that the screen in view shows. Tabs and screens behind it stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true }).first();

/** One of a business's identical vans, named "Van 1" and so on. */
export const addVan = (owner: Client, number: number) =>
  addAsset(owner, {
    nickname: `Van ${number}`,
    vin: `1FTBW3XM0PKA${String(number).padStart(5, '0')}`,
    year: 2023,
    make: 'Ford',
    model: 'Transit',
    inServiceDate: '2023-05-01',
  });
