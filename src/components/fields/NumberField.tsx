import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { ParseResult } from '../../domain/parseResult';
import { removeGroupingOnEdit } from '../../domain/removeGroupingOnEdit';
import { useTheme } from '../../hooks/useTheme';
import { Text } from '../Text';
import { TextField, type FieldProps } from './TextField';

interface NumberFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  unit: string;
  unitPosition: 'before' | 'after';
  allowFraction?: boolean;
  parse: (text: string) => ParseResult<number>;
  format: (value: number) => string;
}

const GROUP_COMPLETIONS = ['0', '00', '000', ',000'];

/** False while more digits can fix the text, as in "12," on the way to "12,500". */
function isCompleteNumber(text: string, parse: (text: string) => ParseResult<number>): boolean {
  const result = parse(text);
  if (result.ok) return result.value > 0;
  return result.errorCode !== 'empty' && !GROUP_COMPLETIONS.some((end) => parse(text + end).ok);
}

export function NumberField<Values extends FieldValues>({
  unit,
  unitPosition,
  allowFraction = true,
  parse,
  format,
  ...fieldProps
}: NumberFieldProps<Values>): ReactElement {
  const { tw } = useTheme();
  const unitText = (
    <Text
      variant="input"
      color="textMuted"
      style={unitPosition === 'before' ? tw`ps-3.5` : tw`pe-3.5`}
    >
      {unit}
    </Text>
  );
  return (
    <TextField
      {...fieldProps}
      keyboardType={allowFraction ? 'decimal-pad' : 'number-pad'}
      weight="medium"
      leading={unitPosition === 'before' && unitText}
      trailing={unitPosition === 'after' && unitText}
      transformEdit={removeGroupingOnEdit}
      isComplete={(text) => isCompleteNumber(text, parse)}
      formatOnBlur={(text) => {
        const result = parse(text);
        return result.ok ? format(result.value) : text;
      }}
    />
  );
}
