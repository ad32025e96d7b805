import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListItem } from '../../components/ListItem';
import { Text } from '../../components/Text';
import { CALCULATION_APPEARANCES } from '../../constants/calculationAppearances';
import type { Calculation } from '../../domain/calculation';
import { getCalculationLabel } from '../../domain/calculationLabel';
import { toCalendarDate } from '../../domain/calendarDate';
import { formatShortDate } from '../../domain/formatDate';
import { formatResultFigure } from '../../domain/resultFigure';
import { useLanguage } from '../../hooks/useLanguage';

interface CalculationItemProps {
  calculation: Calculation;
  onDelete: () => void;
}

export function CalculationItem({ calculation, onDelete }: CalculationItemProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const label = getCalculationLabel(calculation, t);
  const date = formatShortDate(toCalendarDate(new Date(calculation.createdAt)), language);
  const figure = formatResultFigure(calculation, t, language);
  // On screen only the icon gives the type. The Set drops it when it is also the default label.
  const spokenParts = new Set([
    label,
    t(`calculationTypes.${calculation.type}`),
    figure.text,
    date,
  ]);
  return (
    <ListItem
      {...CALCULATION_APPEARANCES[calculation.type]}
      title={label}
      subtitle={date}
      trailing={
        <Text weight="medium" color={figure.isNegative ? 'error' : 'text'}>
          {figure.text}
        </Text>
      }
      aria-label={[...spokenParts].join(', ')}
      accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
      onAccessibilityAction={onDelete}
      onPress={() => navigation.navigate('Result', { calculation, isReadOnly: true })}
    />
  );
}
