import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { CALCULATION_APPEARANCES } from '../../constants/calculationAppearances';
import type { Calculation } from '../../domain/calculation';
import { getCalculationLabel } from '../../domain/calculationLabel';
import { toCalendarDate } from '../../domain/calendarDate';
import { formatShortDate } from '../../domain/formatDate';
import { formatResultFigure } from '../../domain/resultFigure';
import { useIsStacked } from '../../hooks/useIsStacked';
import { useLanguage } from '../../hooks/useLanguage';
import { useTheme } from '../../hooks/useTheme';

interface CalculationItemProps {
  calculation: Calculation;
  isDisabled: boolean;
  onDelete: () => void;
}

export function CalculationItem({
  calculation,
  isDisabled,
  onDelete,
}: CalculationItemProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const isStacked = useIsStacked();
  const language = useLanguage();
  const navigation = useNavigation();
  const label = getCalculationLabel(calculation, t);
  const date = formatShortDate(toCalendarDate(new Date(calculation.createdAt)), language);
  const figure = formatResultFigure(calculation, t, language);
  // The visible text in order, for voice control, then the type, which only the icon shows. The Set
  // drops the type when it is also the default label.
  const spokenParts = new Set([
    label,
    date,
    figure.text,
    t(`calculationTypes.${calculation.type}`),
  ]);
  return (
    <Touchable
      aria-label={[...spokenParts].join(', ')}
      accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
      onAccessibilityAction={onDelete}
      disabled={isDisabled}
      onPress={() => navigation.navigate('Result', { calculation, isReadOnly: true })}
      style={tw.style(
        'gap-3 rounded-card bg-surface px-4 py-3.5',
        !isStacked && 'flex-row items-center',
      )}
    >
      <IconTile {...CALCULATION_APPEARANCES[calculation.type]} />
      {/* Unlike in a ListItem, the figure wraps below a long label instead of narrowing it. */}
      <View
        style={tw.style(
          'gap-x-3 gap-y-1',
          !isStacked && 'flex-1 flex-row flex-wrap items-center justify-between',
        )}
      >
        <View style={tw`max-w-full`}>
          <Text weight="medium">{label}</Text>
          <Text variant="caption" color="textMuted">
            {date}
          </Text>
        </View>
        <Text
          variant={isStacked ? 'label' : 'body'}
          weight="medium"
          color={figure.isNegative ? 'error' : 'text'}
        >
          {figure.text}
        </Text>
      </View>
    </Touchable>
  );
}
