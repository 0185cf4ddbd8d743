import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/** iOS has no live regions, so what appears there has to be spoken outright. */
export function useAnnouncement(message: string | undefined | false): void {
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
