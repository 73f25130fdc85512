import { AccessibilityInfo } from 'react-native';
import { LONG_PRESS_DURATION_MS } from '@/features/grid/DragSurfaces';

/** On a phone, an active gesture stops the scroll view. A browser needs `preventDefault` for the same result. */
function preventScrollAfterLongPress(): void {
  let touchStartMs = 0;
  document.addEventListener('touchstart', (event) => (touchStartMs = event.timeStamp));
  document.addEventListener(
    'touchmove',
    (event) => {
      const isOnBlock = (event.target as Element).closest('[data-testid="long-press-surface"]') !== null;
      if (isOnBlock && event.cancelable && event.timeStamp - touchStartMs >= LONG_PRESS_DURATION_MS)
        event.preventDefault();
    },
    { passive: false },
  );
}

/** A browser clicks whatever is under the finger when it lifts, such as the sheet that a long press has opened. */
function preventClickOnNewSheet(): void {
  document.addEventListener('touchend', (event) => {
    const touch = event.changedTouches[0];
    const element = touch && document.elementFromPoint(touch.clientX, touch.clientY);
    const sheetPart = element?.closest('[data-testid="backdrop"], [role="dialog"]');
    if (event.cancelable && sheetPart && !sheetPart.contains(event.target as Node)) event.preventDefault();
  });
}

/** react-native-web has no `sendAccessibilityEvent`. This one moves keyboard focus, unless a text field has it. */
function addAccessibilityFocus(): void {
  AccessibilityInfo.sendAccessibilityEvent = (view) => {
    if (document.activeElement?.matches('input, textarea')) return;
    const element = view as unknown as HTMLElement;
    element.tabIndex = -1;
    element.focus({ preventScroll: true });
  };
}

export function emulateNativeBehavior(): void {
  preventScrollAfterLongPress();
  preventClickOnNewSheet();
  addAccessibilityFocus();
}
