import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `message` when it appears or changes. On phones the `alert` role alone announces nothing. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message !== null) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
