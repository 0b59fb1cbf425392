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

/** Submits a hosted form twice, 200 ms apart, while each reply takes 600 ms. */
export async function doubleTapOnSlowNetwork(page: Page, name: string) {
  const network = await page.context().newCDPSession(page);
  const setLatency = (latency: number) =>
    network.send('Network.emulateNetworkConditions', {
      latency,
      offline: false,
      downloadThroughput: -1,
      uploadThroughput: -1,
    });
  await network.send('Network.enable');
  await setLatency(600);
  let posts = 0;
  const secondPost = page.waitForRequest(
    (request) => request.isNavigationRequest() && request.method() === 'POST' && ++posts === 2,
  );
  await button(page, name).evaluate((element: HTMLElement) =>
    [0, 200].forEach((ms) => setTimeout(() => element.click(), ms)),
  );
  await (await secondPost).response();
  await setLatency(0);
}
