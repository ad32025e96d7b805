import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../../components/fields/ChoiceField';
import { NOTICE_PAYERS } from '../../domain/calculation';
import { hasUnservedNotice, type SettlementFormValues } from './settlementFormSchema';

export function NoticePayerQuestion(): ReactElement | null {
  const { t } = useTranslation();
  const form = useFormContext<SettlementFormValues>();
  const isAsked = useWatch({ control: form.control, compute: hasUnservedNotice });
  if (!isAsked) return null;
  return (
    <ChoiceField
      form={form}
      name="noticePayer"
      label={t('forms.settlement.noticePayerQuestion')}
      choices={NOTICE_PAYERS.map((payer) => ({
        value: payer,
        title: t(`forms.settlement.noticePayers.${payer}.title`),
        description: t(`forms.settlement.noticePayers.${payer}.description`),
      }))}
    />
  );
}
