import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Browser, Page } from 'playwright-core';

import { LANGUAGES } from '../../src/domain/language';
import { auditPage } from '../browser/auditPage';
import { DEVICES, openPreviewPage, type DeviceName } from '../browser/previewPage';
import { writeContactSheet } from './contactSheet';
import type { ScreenState } from './screenState';

export const OUTPUT_DIRECTORY = 'screenshots';

const COLOR_SCHEMES = ['light', 'dark'] as const;
/** Long enough for a sheet's fade and a theme change. */
const SETTLE_TIME_IN_MILLISECONDS = 400;
const MAX_EXTRA_HEIGHT = 7_000;

/** How much taller the window must be for the visible screen not to scroll. */
function measureScrollOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    const root = document.querySelector('[aria-modal]') ?? document.body;
    const overflows = [...root.querySelectorAll('div')]
      .filter((element) => getComputedStyle(element).overflowY === 'auto')
      .filter((element) => !element.closest('[aria-hidden="true"]'))
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflows);
  });
}

/**
 * Captures `state` in each language and theme, plus a contact sheet of the four. A light image
 * shows one viewport. A dark image is as tall as the scrolling content. Rejects with
 * the faults that auditPage and the page's console report.
 */
export async function captureState(
  browser: Browser,
  baseUrl: string,
  state: ScreenState,
  deviceName: DeviceName,
): Promise<void> {
  const directory = path.join(OUTPUT_DIRECTORY, deviceName, state.name);
  const { width, height } = DEVICES[deviceName];
  const images: Buffer[] = [];
  const faults: string[] = [];
  await mkdir(directory, { recursive: true });

  for (const language of LANGUAGES) {
    const app = await openPreviewPage(browser, baseUrl, { ...state, language, deviceName });
    try {
      await app.page.getByRole('heading').first().waitFor();
      await state.navigate?.(app);
      for (const colorScheme of COLOR_SCHEMES) {
        await app.page.emulateMedia({ colorScheme });
        if (colorScheme === 'dark') {
          const extraHeight = Math.min(await measureScrollOverflow(app.page), MAX_EXTRA_HEIGHT);
          await app.page.setViewportSize({ width, height: height + extraHeight });
        }
        await app.page.waitForTimeout(SETTLE_TIME_IN_MILLISECONDS);
        const image = await app.page.screenshot();
        images.push(image);
        faults.push(...(await auditPage(app.page, state)));
        await writeFile(path.join(directory, `${language}-${colorScheme}.png`), image);
      }
      if (!state.isErrorExpected) faults.push(...app.errors);
    } finally {
      await app.page.close();
    }
  }
  await writeContactSheet(browser, images, `${directory}.png`);
  if (faults.length > 0) throw new Error([...new Set(faults)].join('\n  '));
}
