import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PercentageField } from '../../components/fields/PercentageField';
import { SwitchField } from '../../components/fields/SwitchField';
import type { NetSalaryFormValues } from './netSalaryFormSchema';
import { PensionBaseQuestion } from './PensionBaseQuestion';
import { PensionSchemeField } from './PensionSchemeField';

export function PensionFields(): ReactElement {
  const { t } = useTranslation();
  const form = useFormContext<NetSalaryFormValues>();
  const isPensionOn = useWatch({ control: form.control, name: 'pensionOn' });
  return (
    <>
      <SwitchField
        form={form}
        name="pensionOn"
        label={t('forms.pension.title')}
        description={t('forms.pension.description')}
      />
      {isPensionOn && (
        <>
          <PensionSchemeField />
          <PercentageField
            form={form}
            name="pensionRate"
            label={t('forms.pension.rate')}
            hint={t('forms.pension.rateHint')}
            isLast
          />
          <PensionBaseQuestion />
        </>
      )}
    </>
  );
}
