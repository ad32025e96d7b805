import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { FREE_CALCULATION_LIMIT } from '../../constants/limits';
import { useOpenPaywall } from '../../hooks/useOpenPaywall';
import { useTheme } from '../../hooks/useTheme';

export function FreeCalculationCount({ usedCount }: { usedCount: number }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const openPaywall = useOpenPaywall();
  return (
    <View style={tw`pt-1`}>
      <Text variant="caption" color="textMuted" align="center">
        {usedCount > FREE_CALCULATION_LIMIT
          ? t('saved.overFreeLimit')
          : t('saved.freeCount', { usedCount, maxCount: FREE_CALCULATION_LIMIT })}
      </Text>
      <Button
        variant="plain"
        label={t('saved.saveMore')}
        onPress={() => openPaywall('calculations')}
      />
    </View>
  );
}
