import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { SubmitButton } from '../../components/fields/SubmitButton';
import { TextField } from '../../components/fields/TextField';
import { Sheet } from '../../components/Sheet';
import { createNameSchema } from '../../domain/fieldSchemas';
import { useValidatedForm } from '../../hooks/useValidatedForm';

interface LabelSheetProps {
  initialText: string;
  onSubmit: (text: string) => Promise<void>;
  onClose: (text: string) => void;
}

export function LabelSheet({ initialText, onSubmit, onClose }: LabelSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useValidatedForm(object({ label: createNameSchema(t) }), { label: initialText });
  return (
    <Sheet
      title={t('results.labelSheetTitle')}
      onClose={() => onClose(form.getValues('label'))}
      footer={
        <SubmitButton
          form={form}
          label={t('common.save')}
          onSubmit={({ label }) => onSubmit(label)}
        />
      }
    >
      <TextField
        form={form}
        name="label"
        label={t('forms.label')}
        hint={t('results.labelHint')}
        isLast
      />
    </Sheet>
  );
}
