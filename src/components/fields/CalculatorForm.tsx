import type { ReactElement, ReactNode } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormBody } from '../FormBody';
import { MissingAnswerMessage } from './MissingAnswerMessage';
import { SubmitButton } from './SubmitButton';
import { UncalculatedInputGuard } from './UncalculatedInputGuard';

interface CalculatorFormProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  onCalculate: (values: Values) => void;
  children: ReactNode;
}

/** A calculator's form. Its children can read it with useFormContext. */
export function CalculatorForm<Values extends FieldValues>({
  form,
  onCalculate,
  children,
}: CalculatorFormProps<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormProvider {...form}>
      <FormBody
        action={
          <>
            <MissingAnswerMessage />
            <SubmitButton form={form} label={t('forms.calculate')} onSubmit={onCalculate} />
          </>
        }
      >
        {children}
      </FormBody>
      <UncalculatedInputGuard />
    </FormProvider>
  );
}
