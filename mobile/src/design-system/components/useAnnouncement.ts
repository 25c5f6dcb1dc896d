import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver or TalkBack speak `message`. A live region would work on Android only. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (!message) return;
    if (Platform.OS === 'ios') {
      // Without the queue, each of several field errors would interrupt the one before it.
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    } else {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
