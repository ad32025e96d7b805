import { LONGEST_NAMES } from '../../../dev/sampleCalculations';
import type { ScenarioName } from '../../../dev/scenarios';
import { MAX_AMOUNT } from '../../../src/constants/limits';
import type { CalculationType } from '../../../src/domain/calculation';
import type { LineItemListName } from '../../../src/domain/lineItemSchema';
import type { PreviewPage } from '../../browser/previewPage';
import type { ScreenState } from '../screenState';

function createFormState(
  type: CalculationType,
  name: string,
  scenario: ScenarioName,
  fillForm?: (app: PreviewPage) => Promise<void>,
): ScreenState {
  return {
    name: `form-${type}-${name}`,
    scenario,
    async navigate(app) {
      const { pressControl, t } = app;
      await pressControl(
        type === 'settlement' ? t('home.leavingTitle') : t(`calculationTypes.${type}`),
      );
      await fillForm?.(app);
    },
  };
}

async function addLineItem(
  { fillField, pressControl, t }: PreviewPage,
  listName: LineItemListName,
  name: string,
  amount: string,
): Promise<void> {
  await pressControl(t(`forms.lineItems.${listName}.add`));
  await fillField(t(`forms.lineItems.${listName}.name`, { number: 1 }), name);
  await fillField(t(`forms.lineItems.${listName}.amount`, { number: 1 }), amount);
}

function turnPensionOn({ pressControl, t }: PreviewPage): Promise<void> {
  return pressControl(t('forms.pension.title'), 'switch');
}

export const FORM_STATES: ScreenState[] = [
  createFormState('gratuity', 'empty', 'free'),
  createFormState('gratuity', 'prefilled', 'premium'),
  createFormState('gratuity', 'invalid', 'premium', async ({ fillField, t }) => {
    await fillField(t('forms.unpaidLeaveDays'), '2.5');
    await fillField(t('forms.endDate'), '31/12/2019');
    await fillField(t('forms.basicSalary'), '12.500');
  }),
  createFormState('gratuity', 'discard', 'free', async ({ fillField, pressControl, t }) => {
    await fillField(t('forms.basicSalary'), '9000');
    await pressControl(t('common.back'));
  }),
  createFormState('net', 'empty', 'free'),
  createFormState('net', 'pension-question', 'premium', turnPensionOn),
  createFormState('net', 'missing-answer', 'premium', async (app) => {
    await turnPensionOn(app);
    await app.pressControl(app.t('forms.pension.baseMissing'));
  }),
  createFormState('net', 'invalid', 'premium', (app) =>
    addLineItem(app, 'deductions', LONGEST_NAMES[app.language].repeat(2), '$500'),
  ),
  createFormState('net', 'extreme', 'extremeValues', async (app) => {
    await turnPensionOn(app);
    await app.pressControl(app.t('forms.pension.contractSalary'), 'radio');
    await addLineItem(app, 'deductions', LONGEST_NAMES[app.language], `${MAX_AMOUNT - 0.01}`);
  }),
  createFormState('leave', 'empty', 'free'),
  createFormState('leave', 'period-question', 'premium'),
  createFormState('leave', 'custom-year', 'premium', async ({ fillField, pressControl, t }) => {
    await pressControl(t('forms.leave.periods.customYear'), 'radio');
    await fillField(t('forms.leave.yearStartDate'), '01042026');
    await fillField(t('forms.leave.taken'), '7.5');
  }),
  createFormState('settlement', 'prefilled', 'premium'),
  createFormState('settlement', 'valid', 'premium', async (app) => {
    const { fillField, pressControl, t, language } = app;
    await fillField(t('forms.settlement.unusedLeaveDays'), '10');
    await fillField(t('forms.settlement.unpaidSalaryDays'), '15');
    await fillField(t('forms.settlement.unservedNoticeDays'), '30');
    await pressControl(t('forms.settlement.noticePayers.employer.description'), 'radio');
    await addLineItem(app, 'additions', { en: 'Flight home', ar: 'تذكرة سفر' }[language], '1800');
    await addLineItem(app, 'deductions', { en: 'Advance', ar: 'سلفة' }[language], '2500');
  }),
];
