import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '@/shared/theme/metrics';
import { useToast } from './ToastProvider';
import { useDiscardConfirmation } from './use-discard-confirmation';

export interface BottomSheetController {
  isOpen: boolean;
  hasChanges: boolean;
  /** Slides the sheet out without asking, and then calls `leaveRoute`, which defaults to going back. */
  closeSheet(leaveRoute?: () => void): void;
}

/** Controls a route that is a `BottomSheet`. Any removal other than `closeSheet` asks first when `hasChanges`. */
export function useBottomSheet({ hasChanges = false } = {}): BottomSheetController {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const { hideToast } = useToast();
  const isMotionReduced = useReducedMotion();
  const [isOpen, setIsOpen] = useState(true);
  const closeTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(closeTimerRef.current), []);
  // A toast would cover controls, and its Undo would change a record that the sheet has already read.
  useEffect(hideToast, [hideToast]);

  function closeSheet(leaveRoute?: () => void): void {
    if (closeTimerRef.current !== undefined) return;
    Keyboard.dismiss();
    setIsOpen(false);
    closeTimerRef.current = setTimeout(leaveRoute ?? navigation.goBack, isMotionReduced ? 0 : MOTION_DURATION_MS);
  }

  usePreventRemove(true, async ({ data: { action } }) => {
    if (closeTimerRef.current !== undefined) navigation.dispatch(action);
    else if (!hasChanges || (await confirmDiscard())) closeSheet(() => navigation.dispatch(action));
  });

  return { isOpen, hasChanges, closeSheet };
}
