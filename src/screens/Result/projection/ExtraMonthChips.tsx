import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/Chip';
import { ChipGroup } from '../../../components/ChipGroup';
import { addMonths } from '../../../domain/calendarDate';

export const EXTRA_MONTH_COUNTS = [3, 6, 12] as const;

interface ExtraMonthChipsProps {
  endDate: string;
  selectedMonthCount: number | undefined;
  onSelectDate: (date: string) => void;
}

export const ExtraMonthChips = memo(function ExtraMonthChips({
  endDate,
  selectedMonthCount,
  onSelectDate,
}: ExtraMonthChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipGroup role="radiogroup" aria-label={t('projection.title')}>
      {EXTRA_MONTH_COUNTS.map((monthCount) => (
        <Chip
          key={monthCount}
          role="radio"
          isCompact
          label={t(`projection.extraMonths.plus${monthCount}`)}
          isSelected={monthCount === selectedMonthCount}
          onPress={() => onSelectDate(addMonths(endDate, monthCount))}
        />
      ))}
    </ChipGroup>
  );
});
