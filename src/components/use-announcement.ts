import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads each new `message` to a screen reader, which `role="alert"` does not do on a phone. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
