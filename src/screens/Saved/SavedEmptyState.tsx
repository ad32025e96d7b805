import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { EmptyState } from '../../components/EmptyState';
import { CALCULATION_APPEARANCES } from '../../constants/calculationAppearances';
import { useTheme } from '../../hooks/useTheme';
import { SavedIllustration } from './SavedIllustration';

const CALCULATORS = [
  { type: 'gratuity', routeName: 'GratuityForm' },
  { type: 'net', routeName: 'NetSalaryForm' },
  { type: 'leave', routeName: 'LeaveForm' },
  { type: 'settlement', routeName: 'SettlementForm' },
] as const;

export function SavedEmptyState(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={<SavedIllustration />}
      title={t('saved.emptyTitle')}
      message={t('saved.emptyMessage')}
    >
      <ChipGroup style={tw`max-w-80 justify-center`}>
        {CALCULATORS.map(({ type, routeName }) => (
          <Chip
            key={type}
            icon={CALCULATION_APPEARANCES[type].icon}
            label={t(`calculationTypes.${type}`)}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </ChipGroup>
    </EmptyState>
  );
}
