// Has a screen reader read text when it changes, once the user pauses.
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

const ANNOUNCEMENT_DELAY_MS = 700;

export function useAnnouncement(text, { announcesInitialText = false } = {}) {
  const previousTextRef = useRef(announcesInitialText ? null : text);
  useEffect(() => {
    const hasChanged = text !== previousTextRef.current;
    previousTextRef.current = text;
    if (!hasChanged || !text) return undefined;
    const timeoutId = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(text),
      ANNOUNCEMENT_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [text]);
}
