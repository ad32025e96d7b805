import { useNavigation } from '@react-navigation/native';
import Flashlight from 'lucide-react-native/icons/flashlight';
import Keyboard from 'lucide-react-native/icons/keyboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../hooks/useTheme';

interface CameraControlsProps {
  isReady: boolean;
  isReading: boolean;
  isTorchOn: boolean;
  onToggleTorch: () => void;
  onTakePhoto: () => void;
}

export function CameraControls({
  isReady,
  isReading,
  isTorchOn,
  onToggleTorch,
  onTakePhoto,
}: CameraControlsProps): ReactElement {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  const navigation = useNavigation();
  return (
    <View style={tw`flex-row items-center justify-evenly`}>
      <IconButton
        icon={Keyboard}
        label={t('scanner.typeDate')}
        backgroundColor="border"
        onPress={navigation.goBack}
      />
      <Touchable
        aria-label={t('scanner.takePhoto')}
        aria-busy={isReading}
        disabled={!isReady || isReading}
        onPress={() => onTakePhoto()}
        style={tw.style(
          'h-20 w-20 rounded-full border-4 border-text p-1',
          !isReady && 'opacity-40',
        )}
      >
        <View style={tw`flex-1 items-center justify-center rounded-full bg-primary`}>
          {isReading && <ActivityIndicator aria-hidden color={colors.onPrimary} />}
        </View>
      </Touchable>
      <Touchable
        role="switch"
        aria-label={t('scanner.torch')}
        aria-checked={isTorchOn}
        onPress={() => onToggleTorch()}
        style={tw.style(
          'h-12 w-12 items-center justify-center rounded-full',
          isTorchOn ? 'bg-text' : 'bg-border',
        )}
      >
        <Icon icon={Flashlight} color={isTorchOn ? 'background' : 'text'} />
      </Touchable>
    </View>
  );
}
