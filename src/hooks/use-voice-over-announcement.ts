import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Announces `message` whenever it changes. Use it beside `aria-live`, which iOS ignores. */
export function useVoiceOverAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (Platform.OS === 'ios' && message)
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
