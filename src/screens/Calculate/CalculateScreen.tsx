import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AdSlot } from '../../components/AdSlot';
import { ListItem } from '../../components/ListItem';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { CALCULATION_APPEARANCES } from '../../constants/calculationAppearances';
import { useIsStacked } from '../../hooks/useIsStacked';
import { useTheme } from '../../hooks/useTheme';
import { CalculatorCard } from './CalculatorCard';
import { GratuityCard } from './GratuityCard';
import { NextReminderSection } from './NextReminderSection';
import { UnreadableRecordNotice } from './UnreadableRecordNotice';

export function CalculateScreen(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const navigation = useNavigation();
  const isStacked = useIsStacked();
  return (
    <Screen
      header={<TabHeader title={t('appName')} leading={<Logo size={36} />} />}
      footer={<AdSlot />}
    >
      <UnreadableRecordNotice />
      <GratuityCard onPress={() => navigation.navigate('GratuityForm')} />
      <View style={tw.style('gap-3', !isStacked && 'flex-row')}>
        <CalculatorCard type="net" onPress={() => navigation.navigate('NetSalaryForm')} />
        <CalculatorCard type="leave" onPress={() => navigation.navigate('LeaveForm')} />
      </View>
      <ListItem
        {...CALCULATION_APPEARANCES.settlement}
        title={t('home.leavingTitle')}
        subtitle={t('home.leavingSubtitle')}
        onPress={() => navigation.navigate('SettlementForm')}
      />
      <NextReminderSection />
    </Screen>
  );
}
