import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from './TextField';

export function LabelField(): ReactElement {
  const { t } = useTranslation();
  const form = useFormContext<{ label: string }>();
  return (
    <TextField
      form={form}
      name="label"
      label={t('forms.label')}
      placeholder={t('forms.labelPlaceholder')}
      isOptional
      isLast
    />
  );
}
