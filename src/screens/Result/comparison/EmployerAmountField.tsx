import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AmountField } from '../../../components/fields/AmountField';
import { MAX_EMPLOYER_AMOUNT } from '../../../constants/limits';
import { formatMoney } from '../../../domain/formatNumber';
import type { ResultLine } from '../../../domain/summary/resultLines';
import { useLanguage } from '../../../hooks/useLanguage';
import type { EmployerAmountsValues } from './employerAmountsSchema';

interface EmployerAmountFieldProps {
  form: UseFormReturn<EmployerAmountsValues>;
  line: ResultLine;
  index: number;
  isLast: boolean;
}

export function EmployerAmountField({
  form,
  line,
  index,
  isLast,
}: EmployerAmountFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <AmountField
      form={form}
      name={`amounts.${index}`}
      label={line.label}
      placeholder=""
      hint={t('results.comparison.estimateHint', { amount: formatMoney(line.amount, language) })}
      maxAmount={MAX_EMPLOYER_AMOUNT}
      isLast={isLast}
    />
  );
}
