import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatNumber } from '../../domain/formatNumber';
import { parseDayCount } from '../../domain/parseDayCount';
import { NumberField } from './NumberField';
import type { FieldProps } from './TextField';

interface DayCountFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  allowFraction?: boolean;
}

export function DayCountField<Values extends FieldValues>({
  allowFraction = false,
  ...fieldProps
}: DayCountFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <NumberField
      placeholder="0"
      {...fieldProps}
      unit={t('units.days')}
      unitPosition="after"
      allowFraction={allowFraction}
      parse={(text) => parseDayCount(text, { allowFraction })}
      format={formatNumber}
    />
  );
}
