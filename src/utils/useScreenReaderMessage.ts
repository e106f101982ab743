import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads `text` to screen readers on mount and whenever it changes. */
export function useScreenReaderMessage(text: string | undefined): void {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
