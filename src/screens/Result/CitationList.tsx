import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LeadingIcon } from '../../components/LeadingIcon';
import { Text } from '../../components/Text';
import { useTheme } from '../../hooks/useTheme';

export function CitationList({ citations }: { citations: string[] }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row items-start gap-2`}>
      <LeadingIcon icon={Scale} color="textMuted" />
      <View style={tw`flex-1 gap-1`}>
        <Text variant="caption" weight="medium">
          {t('results.law.title')}
        </Text>
        {citations.map((citation) => (
          <Text key={citation} variant="caption" color="textMuted">
            {citation}
          </Text>
        ))}
      </View>
    </View>
  );
}
