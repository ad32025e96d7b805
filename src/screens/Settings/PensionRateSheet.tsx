import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { PercentageField } from '../../components/fields/PercentageField';
import { SubmitButton } from '../../components/fields/SubmitButton';
import { Sheet } from '../../components/Sheet';
import { createPercentageSchema } from '../../domain/fieldSchemas';
import { formatNumber } from '../../domain/formatNumber';
import { parsePercentage } from '../../domain/parsePercentage';
import { getValidatedValue } from '../../domain/parseResult';
import { useFeedback } from '../../hooks/useFeedback';
import { useStores } from '../../hooks/useStores';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { useValidatedForm } from '../../hooks/useValidatedForm';

interface PensionRateSheetProps {
  rate: number;
  onClose: () => void;
}

export function PensionRateSheet({ rate, onClose }: PensionRateSheetProps): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const stores = useStores();
  const { showSuccess, showWriteError } = useFeedback();
  const form = useValidatedForm(object({ rate: createPercentageSchema(t) }), {
    rate: formatNumber(rate),
  });

  /** A remembered scheme keeps its salary limits, and `pensionRate` replaces its rate. */
  async function overrideSchemeRate(pensionRate: number): Promise<boolean> {
    const { rememberedInputs, rememberInputs } = stores.rememberedInputs.getState();
    if (!rememberedInputs.pensionScheme) return true;
    const outcome = await rememberInputs({ pensionRate });
    if (outcome !== 'saved') showWriteError(outcome);
    return outcome === 'saved';
  }

  async function saveRate(values: { rate: string }): Promise<void> {
    const pensionRateDefault = getValidatedValue(parsePercentage(values.rate));
    if (!(await updateSettings({ pensionRateDefault }))) return;
    if (!(await overrideSchemeRate(pensionRateDefault))) return;
    onClose();
    showSuccess(t('settings.pensionRateSaved'));
  }

  return (
    <Sheet title={t('settings.pensionRate')} onClose={onClose}>
      <PercentageField
        form={form}
        name="rate"
        label={t('settings.pensionRateLabel')}
        hint={t('settings.pensionRateHint')}
        isLast
      />
      <SubmitButton form={form} label={t('common.save')} onSubmit={saveRate} />
    </Sheet>
  );
}
