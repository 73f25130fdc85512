import { useEffect, useRef, type RefObject } from 'react';
import { AccessibilityInfo, type Text } from 'react-native';
import { MOTION_DURATION_MS } from '@/shared/theme/metrics';

/** Makes a screen reader speak `message` on mount and whenever it changes. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

/** Returns a ref for a heading. It takes screen reader focus after the entry animation and when `title` changes. */
export function useHeadingFocus(title: string): RefObject<Text | null> {
  const headingRef = useRef<Text>(null);
  useEffect(() => {
    const timer = setTimeout(() => {
      if (headingRef.current) AccessibilityInfo.sendAccessibilityEvent(headingRef.current, 'focus');
    }, MOTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [title]);
  return headingRef;
}
