import { LONGEST_NAMES } from '../../../dev/sampleCalculations';
import type { PreviewPage } from '../../browser/previewPage';
import type { ScreenState } from '../screenState';

type Step = (app: PreviewPage) => Promise<void>;

const SAVED_LABELS = {
  gratuity: { en: 'Current job', ar: 'الوظيفة الحالية' },
  net: { en: 'New offer', ar: 'العرض الجديد' },
  leave: { en: 'Summer trip', ar: 'سفر الصيف' },
  negativeLeave: { en: 'After Eid', ar: 'بعد العيد' },
  settlement: { en: 'If I resign', ar: 'لو استقلت' },
};

const EXTREME_TYPES = ['gratuity', 'net', 'leave', 'settlement'];

function calculateGratuity(salary = '9000', startDate = '01/01/2020'): Step {
  return async ({ pressControl, fillField, waitForText, t }) => {
    await pressControl(t('calculationTypes.gratuity'));
    await fillField(t('forms.basicSalary'), salary);
    await fillField(t('forms.startDate'), startDate);
    await fillField(t('forms.endDate'), '31/12/2026');
    await pressControl(t('forms.calculate'));
    await waitForText(t('results.captions.gratuity'));
  };
}

function openSaved(name: keyof typeof SAVED_LABELS): Step {
  return async ({ pressControl, t, language }) => {
    await pressControl(t('tabs.Saved'), 'tab');
    await pressControl(SAVED_LABELS[name][language]);
  };
}

function openExtreme(index: number): Step {
  return async ({ pressControl, page, t, language }) => {
    await pressControl(t('tabs.Saved'), 'tab');
    await page.getByRole('button', { name: LONGEST_NAMES[language] }).nth(index).click();
  };
}

function pressButton(getName: (t: PreviewPage['t']) => string): Step {
  return ({ pressControl, t }) => pressControl(getName(t));
}

function fillGratuity(amount: string): Step {
  return ({ fillField, t }) => fillField(t('calculationTypes.gratuity'), amount);
}

function scrollTo(getText: (t: PreviewPage['t']) => string): Step {
  return ({ page, t }) =>
    page
      .getByRole('heading', { name: getText(t) })
      .evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

const save = pressButton((t) => t('common.save'));
const exportPdf = pressButton((t) => t('results.exportPdf'));
const calculateAgain = pressButton((t) => t('results.calculateAgain'));
const calculate = pressButton((t) => t('forms.calculate'));
const openEditor = pressButton((t) => t('results.comparison.open'));
const compare = pressButton((t) => t('results.comparison.submit'));
const scrollToComparison = scrollTo((t) => t('results.comparison.title'));

const fillSettlementLines: Step = async ({ fillField, t }) => {
  await fillField(t('results.settlement.leaveEncashment'), '3000');
  await fillField(t('results.settlement.unpaidSalary'), '6200');
  await fillField(t('results.settlement.total'), '58070.56');
};

const raiseDeduction: Step = ({ fillField, t }) =>
  fillField(t('forms.lineItems.deductions.amount', { number: 1 }), '16000');

function createState(name: string, steps: Step[], options: Partial<ScreenState> = {}): ScreenState {
  return {
    name: `result-${name}`,
    scenario: 'premium',
    async navigate(app) {
      for (const step of steps) await step(app);
    },
    ...options,
  };
}

function createComparisonState(name: string, employerAmount: string): ScreenState {
  return createState(`comparison-${name}`, [
    calculateGratuity(),
    openEditor,
    fillGratuity(employerAmount),
    compare,
    scrollToComparison,
  ]);
}

export const RESULT_STATES: ScreenState[] = [
  createState('gratuity', [calculateGratuity()]),
  createState('gratuity-first-band', [calculateGratuity('10000', '15/03/2024')]),
  createState('gratuity-capped', [calculateGratuity('5000', '01/01/1997')]),
  createState('gratuity-ineligible', [calculateGratuity('9000', '15/06/2026')]),
  createState('projection', [calculateGratuity(), scrollTo((t) => t('projection.title'))]),
  createState('net', [openSaved('net')]),
  createState('net-negative', [openSaved('net'), calculateAgain, raiseDeduction, calculate]),
  createState('leave', [openSaved('leave')]),
  createState('leave-negative', [openSaved('negativeLeave')]),
  createState('settlement', [openSaved('settlement')]),
  createState('settlement-reminder-set', [
    openSaved('settlement'),
    pressButton((t) => t('results.payment.remindMe')),
  ]),
  createState('label-sheet', [openSaved('net'), calculateAgain, calculate, save]),
  createState('saved', [calculateGratuity(), save]),
  createState('save-failed', [
    calculateGratuity(),
    ({ changeFakes }) => changeFakes(({ storage }) => void (storage.shouldFailWrites = true)),
    save,
  ]),
  createState('read-only', [openSaved('gratuity')]),
  createState('delete-confirmation', [
    openSaved('gratuity'),
    pressButton((t) => t('results.delete')),
  ]),
  createState('exporting', [openSaved('gratuity'), exportPdf], {
    configureFakes: ({ files }) => void (files.delayInMilliseconds = 600_000),
  }),
  createState('export-failed', [openSaved('gratuity'), exportPdf], {
    configureFakes: ({ files }) => void (files.shouldFail = true),
  }),
  createState('comparison-editor', [openSaved('settlement'), openEditor, fillGratuity('48870.56')]),
  createState('comparison-discard', [
    openSaved('gratuity'),
    openEditor,
    fillGratuity('48.870.5'),
    pressButton((t) => t('common.close')),
  ]),
  createComparisonState('match', '49549'),
  createComparisonState('common-convention', '48870.56'),
  createComparisonState('unsupported-method', '44134.52'),
  createComparisonState('no-match', '40000'),
  createState('comparison-settlement', [
    openSaved('settlement'),
    openEditor,
    fillGratuity('48870.56'),
    fillSettlementLines,
    compare,
    scrollToComparison,
  ]),
  ...EXTREME_TYPES.map((type, index) =>
    createState(`extreme-${type}`, [openExtreme(index)], { scenario: 'extremeValues' }),
  ),
];
