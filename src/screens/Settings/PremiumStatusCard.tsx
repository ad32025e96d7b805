import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { DarkThemeProvider } from '../../components/DarkThemeProvider';
import { SummaryCard } from '../../components/SummaryCard';
import { Text } from '../../components/Text';
import { OFFLINE_ENTITLEMENT_DAYS } from '../../constants/limits';
import { toCalendarDate } from '../../domain/calendarDate';
import { formatLongDate } from '../../domain/formatDate';
import type { PremiumStatus } from '../../domain/premiumStatus';
import { useToday } from '../../hooks/storeSelectors';
import { useLanguage } from '../../hooks/useLanguage';
import { useOpenPaywall } from '../../hooks/useOpenPaywall';
import { useTheme } from '../../hooks/useTheme';

interface PremiumStatusCardProps {
  status: PremiumStatus;
  expiresAt: string | null;
}

export function PremiumStatusCard({ status, expiresAt }: PremiumStatusCardProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const language = useLanguage();
  const today = useToday();
  const openPaywall = useOpenPaywall();
  // An unconfirmed user has probably paid, and a second plan would be charged beside the first.
  const canBuy = status === 'free' || status === 'lapsed';
  const isActive = !canBuy && status !== 'unconfirmed';

  function getMessage(): string {
    if (status === 'unconfirmed') {
      const days = t('units.dayCount', { count: OFFLINE_ENTITLEMENT_DAYS });
      return t('premium.status.unconfirmedMessage', { days });
    }
    if (status !== 'monthly' && status !== 'yearly') return t(`premium.status.${status}Message`);
    // Google Play gives no end date, and in a grace period the date is already past.
    const endDate = expiresAt === null ? null : toCalendarDate(new Date(expiresAt));
    return endDate !== null && endDate >= today
      ? t('premium.status.periodEnd', { date: formatLongDate(endDate, language) })
      : t('premium.status.subscriptionMessage');
  }

  return (
    <SummaryCard>
      <View style={tw`flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1`}>
        <Text variant="caption" color="onSummaryMuted" style={tw`shrink`}>
          {t('premium.name')}
        </Text>
        {isActive && <Badge label={t('premium.status.active')} tone="summary" />}
      </View>
      <Text role="heading" variant={isActive ? 'title' : 'heading'} color="onSummary">
        {isActive ? t(`premium.plans.${status}.status`) : t(`premium.status.${status}Title`)}
      </Text>
      <Text variant="label" weight="regular" color="onSummaryMuted">
        {getMessage()}
      </Text>
      {canBuy && (
        <DarkThemeProvider>
          <Button
            label={t('premium.status.seePlans')}
            onPress={() => openPaywall('noAds')}
            style={tw`mt-3`}
          />
        </DarkThemeProvider>
      )}
    </SummaryCard>
  );
}
