import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { formatNumber } from '../../domain/formatNumber';
import { parsePercentage } from '../../domain/parsePercentage';
import { NumberField } from './NumberField';
import type { FieldProps } from './TextField';

export function PercentageField<Values extends FieldValues>(
  props: FieldProps<Values>,
): ReactElement {
  return (
    <NumberField
      {...props}
      unit="%"
      unitPosition="after"
      parse={parsePercentage}
      format={formatNumber}
    />
  );
}
