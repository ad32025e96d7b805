import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Header } from '../../components/Header';
import { Text } from '../../components/Text';
import { SCREEN_PADDING } from '../../constants/theme';
import { useToday } from '../../hooks/storeSelectors';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import type { CameraHandle } from '../../services/types';
import { CameraControls } from './CameraControls';
import { CardFrame, SCRIM_COLOR } from './CardFrame';
import { scanDocument, type ScanResult } from './scanDocument';

interface ViewfinderProps {
  /** False while the permission is being read. */
  isCameraOn: boolean;
  onResult: (result: ScanResult) => void;
}

const SCRIM_STYLE = { backgroundColor: SCRIM_COLOR };

export function Viewfinder({ isCameraOn, onResult }: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const services = useServices();
  const today = useToday();
  const cameraRef = useRef<CameraHandle>(null);
  // The second press of a double tap can arrive before the render that disables the shutter.
  const hasTakenPhotoRef = useRef(false);
  const [isReady, setIsReady] = useState(false);
  const [isReading, setIsReading] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const title = t(isReading ? 'scanner.readingTitle' : 'scanner.framingTitle');
  useAnnouncement(title);

  async function takePhoto(): Promise<void> {
    if (!cameraRef.current || hasTakenPhotoRef.current) return;
    hasTakenPhotoRef.current = true;
    setIsReading(true);
    onResult(await scanDocument(cameraRef.current, services, today));
  }

  return (
    <View style={tw`flex-1 bg-black`}>
      <StatusBar style="light" />
      {isCameraOn && (
        <services.camera.Preview
          ref={cameraRef}
          isTorchOn={isTorchOn}
          onReady={() => setIsReady(true)}
          onError={() => onResult({ outcome: 'cameraFailed' })}
        />
      )}
      <View style={[SCRIM_STYLE, { paddingTop: insets.top }]}>
        <Header title={t('scanner.title')} dismissal="close" />
      </View>
      <ScrollView bounces={false} overScrollMode="never" contentContainerStyle={tw`grow`}>
        <View style={[tw`grow`, SCRIM_STYLE]} />
        <CardFrame />
        <View style={[tw`grow gap-1 px-8 pt-6`, SCRIM_STYLE]}>
          <Text role="heading" variant="heading" align="center">
            {title}
          </Text>
          <Text variant="label" weight="regular" align="center">
            {t(isReading ? 'scanner.privacyNote' : 'scanner.framingMessage')}
          </Text>
        </View>
      </ScrollView>
      <View style={[tw`pt-3`, SCRIM_STYLE, { paddingBottom: SCREEN_PADDING + insets.bottom }]}>
        <CameraControls
          isReady={isReady}
          isReading={isReading}
          isTorchOn={isTorchOn}
          onToggleTorch={() => setIsTorchOn(!isTorchOn)}
          onTakePhoto={() => void takePhoto()}
        />
      </View>
    </View>
  );
}
