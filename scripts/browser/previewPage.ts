import type { TFunction } from 'i18next';
import type { Browser, Locator, Page } from 'playwright-core';

import type { FakePlatform, FakeServices } from '../../dev/createFakeServices';
import type { ScenarioName } from '../../dev/scenarios';
import type { ColorScheme } from '../../src/constants/theme';
import type { Language } from '../../src/domain/language';
import { createTranslator } from '../../src/stores/createTranslator';

export const DEVICES = {
  regular: { width: 390, height: 844, textScale: 1, insets: { top: 47, bottom: 24 } },
  small: { width: 320, height: 640, textScale: 2, insets: { top: 24, bottom: 0 } },
};

export type DeviceName = keyof typeof DEVICES;

export interface PreviewPageOptions {
  /** Without a scenario the data lives in the browser's storage and survives a reload. */
  scenario?: ScenarioName;
  language?: Language;
  colorScheme?: ColorScheme;
  deviceName?: DeviceName;
  platform?: FakePlatform;
  today?: string;
  /** Runs in the page before the app launches, so it cannot use variables from outside itself. */
  configureFakes?: (fakes: FakeServices) => void;
}

type Role = Parameters<Page['getByRole']>[0];

/** Drives the preview as a user does: by role and visible text. */
export interface PreviewPage {
  page: Page;
  t: TFunction;
  language: Language;
  /** Uncaught errors, and console errors and warnings, since the page opened. */
  errors: string[];
  /** Finds the control whose name is `name` or, failing that, contains it. */
  findControl(name: string, role?: Role): Promise<Locator>;
  pressControl(name: string, role?: Role): Promise<void>;
  /** Replaces a field's text and leaves the field. */
  fillField(label: string, text: string): Promise<void>;
  waitForText(text: string): Promise<void>;
  /** Runs `change` in the page, so it cannot use variables from outside itself. */
  changeFakes(change: (fakes: FakeServices) => void): Promise<void>;
}

const ACTION_TIMEOUT_IN_MILLISECONDS = 20_000;

export async function openPreviewPage(
  browser: Browser,
  baseUrl: string,
  options: PreviewPageOptions,
): Promise<PreviewPage> {
  const { scenario = '', language = 'en', platform = 'android', today = '2027-01-10' } = options;
  const { width, height, textScale, insets } = DEVICES[options.deviceName ?? 'regular'];
  const page = await browser.newPage({
    viewport: { width, height },
    deviceScaleFactor: 2,
    colorScheme: options.colorScheme ?? 'light',
    timezoneId: 'Asia/Dubai',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_IN_MILLISECONDS);

  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type())) errors.push(message.text());
  });

  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  // tsx wraps named functions in __name calls, which the page does not define.
  await page.addInitScript('window.__name = (value) => value');
  if (options.configureFakes)
    await page.addInitScript(`window.configureFakes = ${options.configureFakes}`);

  const query = new URLSearchParams({
    scenario,
    language,
    os: platform,
    today,
    textScale: `${textScale}`,
  });
  await page.goto(`${baseUrl}?${query}`);

  async function findControl(name: string, role: Role = 'button'): Promise<Locator> {
    const dialog = page.getByRole('dialog');
    const hasSheet = (await page.locator('[aria-modal]').count()) > 0;
    const scope = hasSheet ? dialog : page;
    const partialMatch = scope.getByRole(role, { name }).first();
    await partialMatch.waitFor();
    const exactMatch = scope.getByRole(role, { name, exact: true }).first();
    return (await exactMatch.count()) > 0 ? exactMatch : partialMatch;
  }

  return {
    page,
    t: createTranslator(language).t,
    language,
    errors,
    findControl,
    pressControl: async (name, role) => (await findControl(name, role)).click(),
    async fillField(label, text) {
      const field = await findControl(label, 'textbox');
      await field.fill(text);
      await field.blur();
    },
    waitForText: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    changeFakes: (change) => page.evaluate(`void (${change})(window.fakes)`),
  };
}
