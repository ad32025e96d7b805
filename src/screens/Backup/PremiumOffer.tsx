import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PurchaseNotice } from '../../components/PurchaseNotice';
import { Text } from '../../components/Text';
import { FREE_REMINDER_LIMIT } from '../../constants/limits';
import { useOpenPaywall } from '../../hooks/useOpenPaywall';
import { usePurchaseRestore } from '../../hooks/usePurchaseRestore';
import { useTheme } from '../../hooks/useTheme';
import type { PremiumFeature } from '../../navigation/routes';

/** Explains what the free limits leave out of a restore, and offers both ways to lift them. */
export function PremiumOffer({ feature }: { feature: PremiumFeature }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const openPaywall = useOpenPaywall();
  const { status, restorePurchases } = usePurchaseRestore();
  return (
    <Card style={tw`pb-1`}>
      <View style={tw`gap-0.5`}>
        <Text role="heading" weight="medium">
          {t('backup.preview.freeLimitTitle')}
        </Text>
        <Text variant="label" weight="regular" color="textMuted">
          {t('backup.preview.freeLimitMessage', {
            reminderLimit: FREE_REMINDER_LIMIT,
          })}
        </Text>
      </View>
      <PurchaseNotice status={status} />
      <View>
        <Button
          label={t('backup.preview.seePremium')}
          variant="secondary"
          onPress={() => openPaywall(feature)}
        />
        <Button
          label={t('premium.status.restore')}
          variant="plain"
          isBusy={status === 'restoring'}
          onPress={restorePurchases}
        />
      </View>
    </Card>
  );
}
