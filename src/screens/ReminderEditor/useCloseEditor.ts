import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

interface EditorClosing {
  isClosing: boolean;
  closeEditor(): void;
}

/**
 * Goes back after the render in which `isClosing` turns off the discard confirmation. If the
 * Paywall or another reminder has opened on top, it waits until that screen has closed.
 */
export function useCloseEditor(): EditorClosing {
  const navigation = useNavigation();
  const [isClosing, setIsClosing] = useState(false);
  useFocusEffect(
    useCallback(() => {
      if (isClosing) navigation.goBack();
    }, [isClosing, navigation]),
  );
  return { isClosing, closeEditor: () => setIsClosing(true) };
}
