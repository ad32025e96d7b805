import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { SubmitButton } from '../../../components/fields/SubmitButton';
import { IncrementalMount } from '../../../components/IncrementalMount';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import type { EmployerAmounts } from '../../../domain/calculation';
import type { ResultLine } from '../../../domain/summary/resultLines';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { EmployerAmountField } from './EmployerAmountField';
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

/** Enough to fill the sheet, so that later batches do not change its height. */
const FIELD_BATCH_SIZE = 6;

/** Closing the sheet applies the typed amounts, and asks before it discards any. */
export function EmployerAmountsSheet({
  lines,
  employerAmounts,
  onApply,
  onClose,
}: EmployerAmountsSheetProps): ReactElement {
  const { t } = useTranslation();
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
            <Button label={t('forms.discard.confirm')} variant="destructive" onPress={onClose} />
            <Button label={t('forms.discard.cancel')} variant="plain" onPress={resumeEditing} />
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
      isLong={lines.length > 1}
      footer={
        <SubmitButton form={form} label={t('results.comparison.submit')} onSubmit={submitAmounts} />
      }
    >
      <Text variant="label" weight="regular" color="textMuted">
        {t(`results.comparison.${lines.length > 1 ? 'instructions' : 'gratuityInstructions'}`)}
      </Text>
      <IncrementalMount initialCount={FIELD_BATCH_SIZE} batchSize={FIELD_BATCH_SIZE}>
        {lines.map((line, index) => (
          <EmployerAmountField
            key={line.id}
            form={form}
            line={line}
            index={index}
            isLast={index === lines.length - 1}
          />
        ))}
      </IncrementalMount>
    </Sheet>
  );
}
