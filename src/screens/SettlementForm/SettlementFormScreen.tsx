import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CoverageFootnote } from '../../components/CoverageFootnote';
import { AmountField } from '../../components/fields/AmountField';
import { CalculatorForm } from '../../components/fields/CalculatorForm';
import { DayCountField } from '../../components/fields/DayCountField';
import { EmploymentFields } from '../../components/fields/EmploymentFields';
import { FieldGroup } from '../../components/fields/FieldGroup';
import { LabelField } from '../../components/fields/LabelField';
import { LineItemList } from '../../components/fields/LineItemList';
import { FormScreen } from '../../components/FormScreen';
import { Header } from '../../components/Header';
import { IncrementalMount } from '../../components/IncrementalMount';
import { normalizeName } from '../../domain/fieldText';
import {
  getRememberedForJob,
  splitAllowanceTotal,
  toRememberedEmployment,
} from '../../domain/rememberedInputs';
import { calculateSettlement } from '../../domain/settlement';
import { useFormDefaults } from '../../hooks/useFormDefaults';
import { useShowResult } from '../../hooks/useShowResult';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { RootScreenProps, RootStackParamList } from '../../navigation/routes';
import { NoticePayerQuestion } from './NoticePayerQuestion';
import {
  createSettlementFormSchema,
  toSettlementFormValues,
  toSettlementInputs,
  type SettlementFormValues,
} from './settlementFormSchema';

const LINE_ITEM_LIST_NAMES = ['additions', 'deductions'] as const;

export function SettlementFormScreen({ route }: RootScreenProps<'SettlementForm'>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormScreen header={<Header title={t('calculationTypes.settlement')} />}>
      <SettlementForm params={route.params} />
    </FormScreen>
  );
}

function SettlementForm({
  params,
}: {
  params: RootStackParamList['SettlementForm'];
}): ReactElement {
  const { t } = useTranslation();
  const defaults = useFormDefaults();
  const showResult = useShowResult();
  const form = useValidatedForm(
    createSettlementFormSchema(t),
    toSettlementFormValues(defaults, params?.inputs, params?.label),
  );

  function showSettlement(values: SettlementFormValues): void {
    const inputs = toSettlementInputs(values);
    const rememberedJob = getRememberedForJob(defaults.remembered, inputs.startDate);
    showResult({
      estimate: { type: 'settlement', inputs, result: calculateSettlement(inputs) },
      label: normalizeName(values.label),
      inputsToRemember: {
        ...toRememberedEmployment(inputs, defaults.today, params?.inputs),
        ...splitAllowanceTotal(rememberedJob, inputs.monthlyAllowanceTotal),
      },
      reopenedStartDate: params?.inputs?.startDate,
      comparedCalculation: params?.comparedCalculation,
    });
  }

  return (
    <CalculatorForm form={form} onCalculate={showSettlement}>
      <FieldGroup title={t('forms.settlement.jobTitle')} isFirst>
        <EmploymentFields
          defaults={params?.inputs ? null : defaults}
          allowanceField={
            <AmountField
              form={form}
              name="monthlyAllowanceTotal"
              label={t('forms.settlement.allowanceTotal')}
              hint={t('forms.settlement.allowanceTotalHint')}
            />
          }
        />
      </FieldGroup>
      <IncrementalMount initialCount={0} batchSize={2}>
        <FieldGroup title={t('forms.settlement.owedTitle')}>
          <DayCountField
            form={form}
            name="unusedLeaveDays"
            label={t('forms.settlement.unusedLeaveDays')}
            hint={t('forms.settlement.unusedLeaveDaysHint')}
            allowFraction
          />
          <DayCountField
            form={form}
            name="unpaidSalaryDays"
            label={t('forms.settlement.unpaidSalaryDays')}
            hint={t('forms.settlement.unpaidSalaryDaysHint')}
            allowFraction
          />
        </FieldGroup>
        <FieldGroup title={t('forms.settlement.noticeTitle')}>
          <DayCountField
            form={form}
            name="unservedNoticeDays"
            label={t('forms.settlement.unservedNoticeDays')}
            hint={t('forms.settlement.unservedNoticeDaysHint')}
            isLast
          />
          <NoticePayerQuestion />
        </FieldGroup>
        {LINE_ITEM_LIST_NAMES.map((name) => (
          <FieldGroup
            key={name}
            title={t(`forms.settlement.${name}Title`)}
            description={t(`forms.settlement.${name}Description`)}
          >
            <LineItemList name={name} />
          </FieldGroup>
        ))}
        <FieldGroup>
          <LabelField />
          <CoverageFootnote />
        </FieldGroup>
      </IncrementalMount>
    </CalculatorForm>
  );
}
