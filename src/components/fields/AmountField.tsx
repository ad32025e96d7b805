import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatCompactAmount } from '../../domain/formatNumber';
import { getCurrencyPosition } from '../../domain/language';
import { parseAmount } from '../../domain/parseAmount';
import { useLanguage } from '../../hooks/useLanguage';
import { NumberField } from './NumberField';
import type { FieldProps } from './TextField';

interface AmountFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  maxAmount?: number;
}

export function AmountField<Values extends FieldValues>({
  maxAmount,
  ...fieldProps
}: AmountFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <NumberField
      placeholder="0"
      {...fieldProps}
      unit={t('units.currency')}
      unitPosition={getCurrencyPosition(language)}
      parse={(text) => parseAmount(text, maxAmount)}
      format={formatCompactAmount}
    />
  );
}
