import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NOTICE } from '../../constants/labourLaw';
import { addDays } from '../../domain/calendarDate';
import type { EmploymentValues } from '../../domain/employmentSchema';
import { toDateText } from '../../domain/fieldText';
import { useToday } from '../../hooks/storeSelectors';
import { useTheme } from '../../hooks/useTheme';
import { Chip } from '../Chip';
import { ChipGroup } from '../ChipGroup';

const SHORTCUTS = [
  { labelKey: 'forms.today', dayCount: 0 },
  { labelKey: 'forms.in30Days', dayCount: NOTICE.minDays },
  { labelKey: 'forms.in90Days', dayCount: NOTICE.maxDays },
] as const;

export function EndDateShortcuts(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const today = useToday();
  const { setValue } = useFormContext<EmploymentValues>();

  function setEndDate(date: string): void {
    setValue('endDate', toDateText(date), { shouldDirty: true, shouldTouch: true });
  }

  return (
    <ChipGroup style={tw`-mt-1.5`}>
      {SHORTCUTS.map(({ labelKey, dayCount }) => (
        <Chip
          key={labelKey}
          label={t(labelKey)}
          onPress={() => setEndDate(addDays(today, dayCount))}
        />
      ))}
    </ChipGroup>
  );
}
