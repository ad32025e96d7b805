import { useNavigationState } from '@react-navigation/native';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';

import { LanguageProvider } from '../components/LanguageProvider';
import type { Language } from '../domain/language';
import { useLanguage } from '../hooks/useLanguage';

interface TabContentProps {
  routeKey: string;
  children: ReactNode;
}

/**
 * A hidden tab mounts, and follows a language switch, in an interruptible background render. It is
 * then ready when the user opens it, without having delayed the visible tab.
 */
export function TabContent({ routeKey, children }: TabContentProps): ReactElement | null {
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.key === routeKey);
  const currentLanguage = useLanguage();
  const deferredLanguage = useDeferredValue<Language | null>(currentLanguage, null);
  const language = isSelected ? currentLanguage : deferredLanguage;
  return language && <LanguageProvider language={language}>{children}</LanguageProvider>;
}
