import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DarkThemeProvider } from '../../components/DarkThemeProvider';
import { useExternalLinks } from '../../hooks/useExternalLinks';
import type { RootScreenProps } from '../../navigation/routes';
import { DateConfirmation } from './DateConfirmation';
import type { ScanResult } from './scanDocument';
import { ScannerMessage } from './ScannerMessage';
import { useCameraPermission } from './useCameraPermission';
import { Viewfinder } from './Viewfinder';

export function ScannerScreen({ navigation }: RootScreenProps<'Scanner'>): ReactElement | null {
  const { t } = useTranslation();
  const { openSystemSettings } = useExternalLinks();
  const permission = useCameraPermission();
  const isFocused = useIsFocused();
  const [result, setResult] = useState<ScanResult | null>(null);
  const clearResult = (): void => setResult(null);

  if (permission === 'asking') return <ScannerMessage name="asking" />;
  if (permission === 'denied') {
    const action = { label: t('common.openSettings'), onPress: openSystemSettings };
    return <ScannerMessage name="denied" action={action} />;
  }
  if (result?.outcome === 'datesFound') {
    return (
      <DateConfirmation
        dates={result}
        onConfirm={(scannedDate) =>
          navigation.popTo('ReminderEditor', { scannedDate }, { merge: true })
        }
        onScanAgain={clearResult}
      />
    );
  }
  if (result) {
    const label = t(result.outcome === 'nothingFound' ? 'scanner.scanAgain' : 'common.tryAgain');
    return <ScannerMessage name={result.outcome} action={{ label, onPress: clearResult }} />;
  }
  // A notification can open a reminder over the Scanner, which must then release the camera, the
  // torch and the status bar.
  if (!isFocused) return null;
  return (
    <DarkThemeProvider>
      <Viewfinder isCameraOn={permission === 'granted'} onResult={setResult} />
    </DarkThemeProvider>
  );
}
