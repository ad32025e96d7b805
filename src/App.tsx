import { ReadexPro_400Regular } from '@expo-google-fonts/readex-pro/400Regular';
import { ReadexPro_500Medium } from '@expo-google-fonts/readex-pro/500Medium';
import { ReadexPro_600SemiBold } from '@expo-google-fonts/readex-pro/600SemiBold';
import { useFonts } from 'expo-font';
import { useDeferredValue, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppProviders } from './components/AppProviders';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastHost } from './components/ToastHost';
import { FONT_FAMILIES } from './constants/theme';
import { useStores } from './hooks/useStores';
import { RootNavigator } from './navigation/RootNavigator';
import { FailureScreen } from './screens/FailureScreen';
import type { Services } from './services/types';
import { createStores } from './stores/createStores';
import { loadStores, startSynchronization } from './stores/lifecycle';

const FONT_FILES = {
  [FONT_FAMILIES.regular]: ReadexPro_400Regular,
  [FONT_FAMILIES.medium]: ReadexPro_500Medium,
  [FONT_FAMILIES.semibold]: ReadexPro_600SemiBold,
};

export function App({ services }: { services: Services }): ReactElement {
  const [stores] = useState(() => createStores(services));
  return (
    <AppProviders stores={stores}>
      <AppContent />
    </AppProviders>
  );
}

function AppContent(): ReactElement | null {
  const { t } = useTranslation();
  const stores = useStores();
  const { status } = useStore(stores.launch);
  // If the fonts fail to load, the app continues in the system font.
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isLoading = status === 'loading' || !(areFontsLoaded || fontError);
  // Deferred, so that planning notifications does not delay the first screen.
  const isSynchronizing = useDeferredValue(status === 'ready' && !isLoading);

  useEffect(() => void loadStores(stores), [stores]);
  useEffect(
    () => (isSynchronizing ? startSynchronization(stores) : undefined),
    [isSynchronizing, stores],
  );
  useEffect(() => {
    if (!isLoading) stores.services.device.hideSplashScreen();
  }, [isLoading, stores]);

  if (isLoading) return null;
  if (status === 'readFailed') {
    return (
      <FailureScreen
        title={t('launch.readFailedTitle')}
        message={t('launch.readFailedMessage')}
        actionLabel={t('common.tryAgain')}
        onAction={() => void loadStores(stores)}
      />
    );
  }
  return (
    <ErrorBoundary
      renderFallback={(restart) => (
        <FailureScreen
          title={t('launch.crashTitle')}
          message={t('launch.crashMessage')}
          actionLabel={t('launch.restart')}
          onAction={restart}
        />
      )}
    >
      <RootNavigator />
      <ToastHost />
    </ErrorBoundary>
  );
}
