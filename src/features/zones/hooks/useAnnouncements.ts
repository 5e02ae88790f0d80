import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has the screen reader speak each text once, when it joins `texts`. Live regions exist on Android
 * only, and on iOS an announcement interrupts the previous one, so new texts are spoken as one.
 */
export function useAnnouncements(texts: readonly string[]): void {
  const previousTexts = useRef<readonly string[]>([]);
  useEffect(() => {
    const newTexts = texts.filter((text) => !previousTexts.current.includes(text));
    previousTexts.current = texts;
    if (newTexts.length > 0) AccessibilityInfo.announceForAccessibility(newTexts.join('. '));
  }, [texts]);
}
