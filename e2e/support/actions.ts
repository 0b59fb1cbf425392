import type { Page } from '@playwright/test';

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

/** Screens that are out of view stay in the page, so text is looked for only where it shows. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

/** From Welcome, through the hosted page. */
export async function signIn(page: Page, { email, password }: { email: string; password: string }) {
  await button(page, 'Sign in').click();
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(password);
  await button(page, 'Sign in').click();
}

export async function pick(page: Page, source: 'Files' | 'Photos', ...files: { name: string; buffer: Buffer }[]) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, source).click()]);
  await chooser.setFiles(
    files.map((file) => ({ ...file, mimeType: file.name.endsWith('.jpg') ? 'image/jpeg' : 'application/pdf' })),
  );
}
