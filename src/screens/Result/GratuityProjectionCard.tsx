import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import type { GratuityInputs } from '../../domain/calculation';
import { addMonths, addYears } from '../../domain/calendarDate';
import { sumDecimals } from '../../domain/decimal';
import { formatShortDate } from '../../domain/formatDate';
import { formatMoney } from '../../domain/formatNumber';
import { calculateGratuity } from '../../domain/gratuity';
import { getGratuityMilestones } from '../../domain/gratuityProjection';
import { useIsStacked } from '../../hooks/useIsStacked';
import { useLanguage } from '../../hooks/useLanguage';
import { useTheme } from '../../hooks/useTheme';
import { EXTRA_MONTH_COUNTS, ExtraMonthChips } from './projection/ExtraMonthChips';
import { MilestoneButtons } from './projection/MilestoneButtons';
import { ProjectionChart } from './projection/ProjectionChart';

const INITIAL_EXTRA_MONTH_COUNT = 12;
const YEARS_SHOWN_AHEAD = 3;

function getLaterDate(first: string, second: string): string {
  return first > second ? first : second;
}

/** "If you stay": the gratuity on another leaving date, at the same salary. */
export function GratuityProjectionCard({ inputs }: { inputs: GratuityInputs }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const language = useLanguage();
  const isStacked = useIsStacked();
  const { endDate } = inputs;
  const milestones = useMemo(() => getGratuityMilestones(inputs), [inputs]);
  const currentAmount = useMemo(() => calculateGratuity(inputs).total, [inputs]);
  const [selectedDate, setSelectedDate] = useState(addMonths(endDate, INITIAL_EXTRA_MONTH_COUNT));
  const [lastDate, setLastDate] = useState(
    getLaterDate(addYears(endDate, YEARS_SHOWN_AHEAD), addYears(milestones.fiveYearDate, 1)),
  );

  // The cap is 25 years in, which would flatten the near future, so the chart widens on request.
  const selectMilestone = useCallback((date: string) => {
    setSelectedDate(date);
    setLastDate((previousDate) => getLaterDate(previousDate, addYears(date, 1)));
  }, []);

  const amount = calculateGratuity({ ...inputs, endDate: selectedDate }).total;
  const difference = sumDecimals([amount, -currentAmount]);
  const dateText = t('projection.leavingOn', { date: formatShortDate(selectedDate, language) });
  const amountText = formatMoney(amount, language);
  const differenceText =
    difference === 0
      ? t('projection.unchanged')
      : t(difference > 0 ? 'projection.more' : 'projection.less', {
          amount: formatMoney(Math.abs(difference), language),
        });

  return (
    <Card>
      <View
        style={tw.style(
          'gap-2',
          isStacked ? 'items-start' : 'flex-row items-center justify-between',
        )}
      >
        <Text role="heading" weight="medium" style={tw`shrink`}>
          {t('projection.title')}
        </Text>
        <Badge label={differenceText} tone={difference > 0 ? 'primary' : 'neutral'} />
      </View>
      <View accessible>
        <Text variant="caption" color="textMuted">
          {dateText}
        </Text>
        <Text variant={isStacked ? 'label' : 'title'} weight="semibold">
          {amountText}
        </Text>
      </View>
      <ProjectionChart
        inputs={inputs}
        milestones={milestones}
        lastDate={lastDate}
        selectedDate={selectedDate}
        valueText={`${dateText}: ${amountText}, ${differenceText}`}
        onSelectDate={setSelectedDate}
      />
      <ExtraMonthChips
        endDate={endDate}
        selectedMonthCount={EXTRA_MONTH_COUNTS.find(
          (count) => addMonths(endDate, count) === selectedDate,
        )}
        onSelectDate={setSelectedDate}
      />
      <MilestoneButtons milestones={milestones} onSelectDate={selectMilestone} />
      <Text variant="caption" color="textMuted">
        {t('projection.assumption')}
      </Text>
    </Card>
  );
}
