import type { ReactElement, ReactNode } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { CalculationType } from '../../domain/calculation';
import { FormScreen } from '../FormScreen';
import { Header } from '../Header';
import { MissingAnswerMessage } from './MissingAnswerMessage';
import { SubmitButton } from './SubmitButton';

interface CalculatorFormProps<Values extends FieldValues> {
  type: CalculationType;
  form: UseFormReturn<Values>;
  onCalculate: (values: Values) => void;
  children: ReactNode;
}

/** A calculator's screen. Its children can read the form with useFormContext. */
export function CalculatorForm<Values extends FieldValues>({
  type,
  form,
  onCalculate,
  children,
}: CalculatorFormProps<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormProvider {...form}>
      <FormScreen
        header={<Header title={t(`calculationTypes.${type}`)} />}
        action={
          <>
            <MissingAnswerMessage />
            <SubmitButton form={form} label={t('forms.calculate')} onSubmit={onCalculate} />
          </>
        }
      >
        {children}
      </FormScreen>
    </FormProvider>
  );
}
