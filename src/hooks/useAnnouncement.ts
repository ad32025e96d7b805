import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message` when it appears or changes. iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (!message) return undefined;
    // A field renders its previous error once before a keystroke's validation replaces it.
    const timer = setTimeout(() => AccessibilityInfo.announceForAccessibility(message), 0);
    return () => clearTimeout(timer);
  }, [message]);
}
