import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { AmountField } from '../../../components/fields/AmountField';
import { SubmitButton } from '../../../components/fields/SubmitButton';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { MAX_EMPLOYER_AMOUNT } from '../../../constants/limits';
import type { EmployerAmounts } from '../../../domain/calculation';
import { formatMoney } from '../../../domain/formatNumber';
import type { ResultLine } from '../../../domain/summary/resultLines';
import { useLanguage } from '../../../hooks/useLanguage';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import {
  createEmployerAmountsSchema,
  toEmployerAmounts,
  toEmployerAmountsValues,
  type EmployerAmountsValues,
} from './employerAmountsSchema';

interface EmployerAmountsSheetProps {
  lines: ResultLine[];
  employerAmounts: EmployerAmounts;
  /** Resolves to whether the amounts took effect. */
  onApply: (employerAmounts: EmployerAmounts) => Promise<boolean>;
  onClose: () => void;
}

/** Closing the sheet applies the typed amounts, and asks before it discards any. */
export function EmployerAmountsSheet({
  lines,
  employerAmounts,
  onApply,
  onClose,
}: EmployerAmountsSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [initialValues] = useState(() => toEmployerAmountsValues(lines, employerAmounts));
  const form = useValidatedForm(createEmployerAmountsSchema(t), initialValues);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  async function applyAmounts(values: EmployerAmountsValues): Promise<boolean> {
    const isUnchanged = values.amounts.every(
      (text, index) => text === initialValues.amounts[index],
    );
    return isUnchanged || onApply(toEmployerAmounts(lines, values));
  }

  async function submitAmounts(values: EmployerAmountsValues): Promise<void> {
    if (await applyAmounts(values)) onClose();
  }

  async function requestClose(): Promise<void> {
    if ((await form.trigger()) && (await applyAmounts(form.getValues()))) onClose();
    else setIsConfirmingDiscard(true);
  }

  // The question replaces the content of the same Sheet, because iOS presents one modal at a time.
  if (isConfirmingDiscard) {
    const resumeEditing = (): void => setIsConfirmingDiscard(false);
    return (
      <Sheet
        title={t('results.comparison.discardTitle')}
        onClose={resumeEditing}
        footer={
          <>
            <Button
              label={t('results.comparison.discard')}
              variant="destructive"
              onPress={onClose}
            />
            <Button
              label={t('results.comparison.keepEditing')}
              variant="plain"
              onPress={resumeEditing}
            />
          </>
        }
      >
        <Text color="textMuted">{t('results.comparison.discardMessage')}</Text>
      </Sheet>
    );
  }

  return (
    <Sheet
      title={t('results.comparison.open')}
      onClose={requestClose}
      footer={
        <SubmitButton form={form} label={t('results.comparison.submit')} onSubmit={submitAmounts} />
      }
    >
      <Text variant="label" weight="regular" color="textMuted">
        {t(`results.comparison.${lines.length > 1 ? 'instructions' : 'gratuityInstructions'}`)}
      </Text>
      {lines.map(({ id, label, amount }, index) => (
        <AmountField
          key={id}
          control={form.control}
          name={`amounts.${index}`}
          label={label}
          placeholder=""
          hint={t('results.comparison.estimateHint', { amount: formatMoney(amount, language) })}
          maxAmount={MAX_EMPLOYER_AMOUNT}
          isLast={index === lines.length - 1}
        />
      ))}
    </Sheet>
  );
}
