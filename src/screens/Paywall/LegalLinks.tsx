import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useExternalLinks } from '../../hooks/useExternalLinks';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';

const DOCUMENT_NAMES = ['terms', 'privacy'] as const;

export function LegalLinks(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { legalUrls } = useServices();
  const { openUrl } = useExternalLinks();
  return (
    <View style={tw`-my-3 flex-row flex-wrap justify-center`}>
      {DOCUMENT_NAMES.map((name) => (
        <Touchable
          key={name}
          role="link"
          onPress={() => openUrl(legalUrls[name])}
          style={tw`min-h-12 min-w-12 justify-center px-3`}
        >
          <Text variant="caption" color="textMuted" style={tw`underline`}>
            {t(`premium.${name}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
