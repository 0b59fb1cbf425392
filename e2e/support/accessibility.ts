import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import { PHONE } from './browser';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Waits for the app to redraw and for any fade to end. */
const settled = (page: Page) =>
  page.evaluate(async () => {
    for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
    const ending = document.getAnimations().filter((a) => a.effect?.getComputedTiming().endTime !== Infinity);
    await Promise.allSettled(ending.map((animation) => animation.finished));
  });

async function setTheme(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await settled(page);
}

/** Checks what is on screen against WCAG AA, in both themes. With `SCREENSHOTS` set to a folder, also pictures it. */
export async function expectAccessible(page: Page, pictureName?: string) {
  if (pictureName && process.env.SCREENSHOTS)
    await picture(page, path.join(process.env.SCREENSHOTS, `${pictureName}.png`));
  for (const theme of ['dark', 'light'] as const) {
    await setTheme(page, theme);
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().withTags(WCAG_AA).analyze();
    const found = violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
    );
    expect(found, `WCAG AA in the ${theme} theme`).toEqual([]);
  }
}

/** A phone's text-size setting, which a browser doesn't have. Tab labels keep their size, as on a phone. */
const scaleText = (page: Page, scale: number) =>
  page.evaluate((scale) => {
    const texts = [...document.querySelectorAll<HTMLElement>('[dir="auto"]:not([aria-hidden]), textarea, input')];
    for (const { style } of texts) style.fontSize = style.lineHeight = '';
    if (scale === 1) return;
    const sizes = texts.map((text) =>
      [getComputedStyle(text).fontSize, getComputedStyle(text).lineHeight].map(parseFloat),
    );
    texts.forEach((text, index) => {
      if (text.closest('[role="tab"]')) return;
      const [size, line] = sizes[index] as [number, number];
      const factor = size >= 32 ? 1.2 : scale;
      Object.assign(text.style, { fontSize: `${size * factor}px`, lineHeight: `${line * factor}px` });
    });
  }, scale);

/** One picture of the screen four ways, side by side: light, dark, 320 px wide, and with large text. */
async function picture(page: Page, file: string) {
  const { width, height } = page.viewportSize() ?? PHONE.viewport;
  const shots: Buffer[] = [];
  const shoot = async () => {
    await settled(page);
    shots.push(await page.screenshot());
  };
  await setTheme(page, 'light');
  await shoot();
  await setTheme(page, 'dark');
  await shoot();
  await setTheme(page, 'light');
  await page.setViewportSize({ width: 320, height });
  await shoot();
  await page.setViewportSize({ width, height });
  await scaleText(page, 1.5);
  await shoot();
  await scaleText(page, 1);

  mkdirSync(path.dirname(file), { recursive: true });
  await sharp(shots, { join: { across: shots.length, shim: 12, background: '#888' } }).toFile(file);
}
