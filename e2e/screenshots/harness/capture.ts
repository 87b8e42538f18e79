import { fileURLToPath } from 'node:url';

import { expect, type Page } from '@playwright/test';

import { listSeriousViolations } from '../../harness/index.js';

const OUTPUT_DIRECTORY = fileURLToPath(
  new URL('../../../screenshots', import.meta.url),
);
const COLOR_SCHEMES = ['dark', 'light'] as const;
const PHONE_VIEWPORT = { width: 390, height: 844 };
const NARROW_VIEWPORT = { width: 320, height: 640 };
const LAYOUT_DELAY_MS = 350;

interface CaptureOptions {
  /** A viewport height above 844 shows the content that is otherwise scrolled to. */
  height?: number;
}

/** Saves `<name>.light.png` and `<name>.dark.png`, and checks accessibility in both themes. */
export async function captureThemes(
  page: Page,
  name: string,
  options: CaptureOptions = {},
): Promise<void> {
  await page.setViewportSize({ ...PHONE_VIEWPORT, ...options });
  // Both screenshots precede the slower checks, since some states last only seconds.
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(page, `${name}.${colorScheme}`);
  }
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    expect
      .soft(await listSeriousViolations(page), `${name}.${colorScheme}`)
      .toEqual([]);
  }
  await page.setViewportSize(PHONE_VIEWPORT);
}

/** Saves `<name>.narrow.png` at 320 wide, and `<name>.large-text.png` at 200% text. */
export async function captureLayouts(
  page: Page,
  name: string,
  options: CaptureOptions = {},
): Promise<void> {
  await page.setViewportSize({ ...NARROW_VIEWPORT, ...options });
  await saveScreenshot(page, `${name}.narrow`);

  await setRootFontSize(page, '200%');
  await page.setViewportSize({ ...PHONE_VIEWPORT, ...options });
  await saveScreenshot(page, `${name}.large-text`);

  await setRootFontSize(page, '');
  await page.setViewportSize(PHONE_VIEWPORT);
}

/** Reserves the status bar and the home indicator of a phone with a notch. */
export async function emulateSafeArea(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: { top: 47, bottom: 34 },
  });
}

async function setRootFontSize(page: Page, fontSize: string): Promise<void> {
  await page.evaluate((value) => {
    document.documentElement.style.fontSize = value;
    window.dispatchEvent(new Event('resize'));
  }, fontSize);
}

async function saveScreenshot(page: Page, fileName: string): Promise<void> {
  // Lists measure their rows over several frames, and signal no completion.
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${fileName}.png` });
}
