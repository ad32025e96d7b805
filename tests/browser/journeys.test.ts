import { auditPage } from '../../scripts/browser/auditPage';
import { launchChromium } from '../../scripts/browser/launchChromium';
import { openPreviewPage } from '../../scripts/browser/previewPage';
import { exportWebBuild, serveDirectory } from '../../scripts/browser/previewServer';

let browser;
let server;
let app;

beforeAll(async () => {
  server = await serveDirectory(exportWebBuild('dev', 'journeys'));
  browser = await launchChromium();
});

afterEach(async () => {
  await app.page.close();
  expect(app.errors).toEqual([]);
});

afterAll(async () => {
  await browser?.close();
  server?.close();
});

async function openApp(options) {
  app = await openPreviewPage(browser, server.url, options);
  return app;
}

async function getHorizontalPosition(name, role) {
  return (await (await app.findControl(name, role)).boundingBox()).x;
}

async function dragHorizontally(control, distance) {
  await control.hover();
  const { x, y, width, height } = await control.boundingBox();
  await app.page.mouse.down();
  await app.page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 12 });
  await app.page.mouse.up();
}

test.each([
  ['en', '9,000', '01012020', '31 Dec 2026'],
  ['ar', '٩٠٠٠', '٠١/٠١/٢٠٢٠', '31 ديسمبر 2026'],
])(
  'in %s, a new user saves a gratuity that is there after a restart',
  async (language, salary, startDate, endDate) => {
    const { page, pressControl, fillField, findControl, waitForText, t } = await openApp({
      language,
    });
    await pressControl(t('common.continue'));
    await pressControl(t('onboarding.disclaimer.accept'));
    await pressControl(t('onboarding.tracking.deny'));
    await pressControl(t('calculationTypes.gratuity'));
    await fillField(t('forms.basicSalary'), salary);
    await fillField(t('forms.startDate'), startDate);
    await fillField(t('forms.endDate'), endDate);
    await pressControl(t('forms.calculate'));
    await pressControl(t('common.save'));
    await waitForText(t('results.savedConfirmation'));

    await page.reload();
    await pressControl(t('tabs.Saved'), 'tab');

    expect(await (await findControl(t('calculationTypes.gratuity'))).innerText()).toContain(
      '49,549.32',
    );
  },
);

test('switching to Arabic puts the first tab on the right', async () => {
  const { pressControl } = await openApp({ scenario: 'free' });
  await pressControl('Settings', 'tab');
  await pressControl('Language');

  await pressControl('العربية', 'radio');
  await app.page.getByRole('dialog').waitFor({ state: 'detached' });

  expect(await getHorizontalPosition('احسب', 'tab')).toBeGreaterThan(
    await getHorizontalPosition('الإعدادات', 'tab'),
  );
});

test('dragging the chart to the start shows a gratuity of 0', async () => {
  const { page, pressControl, findControl } = await openApp({ scenario: 'premium' });
  await pressControl('Saved', 'tab');
  await pressControl('Current job');
  const chart = await findControl('Leaving date', 'slider');

  await dragHorizontally(chart, -150);
  await page.getByText('AED 49,549.32 less').waitFor();

  expect(await chart.getAttribute('aria-valuetext')).toContain('AED 0.00');
});

test('a free user at the reminder limit buys Premium and continues to the editor', async () => {
  const { pressControl, findControl } = await openApp({ scenario: 'freeAtLimits' });
  await pressControl('Reminders', 'tab');
  await pressControl('Add reminder');

  await pressControl('Buy for');

  expect(await (await findControl('Scan ID')).isVisible()).toBe(true);
});

test.each(['Calculate', 'Reminders', 'Saved', 'Settings'])(
  'the %s tab passes the accessibility audit in Arabic at 200%% text',
  async (tabName) => {
    const { page, pressControl, t } = await openApp({
      scenario: 'extremeValues',
      language: 'ar',
      deviceName: 'small',
    });

    await pressControl(t(`tabs.${tabName}`), 'tab');

    expect(await auditPage(page)).toEqual([]);
  },
);
