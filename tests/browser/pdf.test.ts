import {
  createCalculation,
  createExtremeCalculations,
  createGratuityEstimate,
  createNetEstimate,
  createSampleCalculations,
  createSettlementEstimate,
} from '../../dev/sampleCalculations';
import { launchChromium } from '../../scripts/browser/launchChromium';
import { LANGUAGES } from '../../src/domain/language';
import { buildResultHtml } from '../../src/domain/pdf/resultHtml';
import { createTranslator } from '../../src/stores/createTranslator';

const MARKUP_TEXT = '<b>&"';

let browser;
let page;

beforeAll(async () => {
  browser = await launchChromium();
  page = await browser.newPage();
});

afterAll(() => browser.close());

/** Adds the page margins as the Android files adapter does. */
async function openDocument(calculation, language = 'en') {
  const html = buildResultHtml(calculation, createTranslator(language).t, language);
  await page.setContent(`${html}<style>@page { margin: 42pt; }</style>`);
}

async function countPrintedPages() {
  const pdf = await page.pdf({ format: 'A4' });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}

describe.each(LANGUAGES)('in language %s', (language) => {
  test.each(createSampleCalculations(language))(
    'the $type result "$label" prints on one page',
    async (calculation) => {
      await openDocument(calculation, language);

      expect(await countPrintedPages()).toBe(1);
    },
  );

  test.each(createExtremeCalculations(language))(
    'the largest $type result stays within the page width',
    async (calculation) => {
      // A4 less the margins is 511 pt, which is 681 px.
      await page.setViewportSize({ width: 681, height: 2_000 });
      await openDocument(calculation, language);

      expect(await page.evaluate('document.documentElement.scrollWidth')).toBe(681);
    },
  );

  test('a settlement compared line by line prints on one page', async () => {
    const employerAmounts = {
      gratuity: 48_870.56,
      leaveEncashment: 3_000,
      unpaidSalary: 6_000,
      total: 57_870.56,
    };
    const calculation = createCalculation(createSettlementEstimate(), '');
    await openDocument({ ...calculation, employerAmounts }, language);

    expect(await countPrintedPages()).toBe(1);
  });

  test('fifty deductions continue on a second page', async () => {
    const deductions = Array.from({ length: 50 }, () => ({ name: '', amount: 10 }));
    await openDocument(createCalculation(createNetEstimate({ deductions }), ''), language);

    expect(await countPrintedPages()).toBe(2);
  });
});

test.each([
  ['en', 'ltr', 'An unofficial estimate'],
  ['ar', 'rtl', 'تقدير غير رسمي'],
])('in language %s the disclaimer runs %s', async (language, expectedDirection, disclaimer) => {
  await openDocument(createCalculation(createGratuityEstimate(), ''), language);

  const direction = await page
    .getByText(disclaimer)
    .evaluate((element) => getComputedStyle(element).direction);

  expect(direction).toBe(expectedDirection);
});

test('a label that looks like markup stays text', async () => {
  await openDocument(createCalculation(createGratuityEstimate(), MARKUP_TEXT));

  expect(await page.getByText(MARKUP_TEXT, { exact: true }).count()).toBe(1);
});

test('a deduction name that looks like markup stays text', async () => {
  const deductions = [{ name: MARKUP_TEXT, amount: 10 }];
  await openDocument(createCalculation(createNetEstimate({ deductions }), ''));

  expect(await page.getByRole('rowheader', { name: MARKUP_TEXT, exact: true }).count()).toBe(1);
});
