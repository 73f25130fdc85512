import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { MAX_CONTENT_WIDTH, MOTION_DURATION_MS, RADII } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/theme-context';
import { Backdrop } from './Backdrop';

const SWIPE_ACTIVATION_DISTANCE = 10;
const SWIPE_DISMISS_DISTANCE = 72;
const EDGE_MARGIN = 12;

interface SheetSurfaceProps {
  /** The accessible name. */
  label: string;
  isOpen: boolean;
  /** Called for a press on the backdrop, and for a swipe down on `header`. */
  onDismiss: () => void;
  onAccessibilityEscape: () => void;
  header: ReactNode;
  children: ReactNode;
}

/** The panel that slides up over a backdrop and stays above the keyboard. */
export function SheetSurface({
  label,
  isOpen,
  onDismiss,
  onAccessibilityEscape,
  header,
  children,
}: SheetSurfaceProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom, EDGE_MARGIN);

  const openFraction = useSharedValue(0);
  const swipeOffset = useSharedValue(0);
  useEffect(() => {
    openFraction.set(withTiming(isOpen ? 1 : 0, { duration: MOTION_DURATION_MS }));
  }, [isOpen, openFraction]);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: openFraction.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${(1 - openFraction.get()) * 100}%` }, { translateY: swipeOffset.get() }],
  }));
  const swipeGesture = usePanGesture({
    testID: 'sheet-swipe',
    activeOffsetY: SWIPE_ACTIVATION_DISTANCE,
    onUpdate: (event) => {
      'worklet';
      swipeOffset.set(Math.max(0, event.translationY));
    },
    onDeactivate: (event) => {
      'worklet';
      if (!event.canceled && event.translationY > SWIPE_DISMISS_DISTANCE) scheduleOnRN(onDismiss);
      swipeOffset.set(withTiming(0, { duration: MOTION_DURATION_MS }));
    },
  });

  return (
    <View style={[styles.overlay, !isOpen && styles.closing]}>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom safe area.
        keyboardVerticalOffset={EDGE_MARGIN - paddingBottom}
        style={[styles.keyboardArea, { paddingTop: insets.top + EDGE_MARGIN }]}
      >
        <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
          <Backdrop onPress={onDismiss} />
        </Animated.View>
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={label}
          onAccessibilityEscape={onAccessibilityEscape}
          style={[styles.sheet, { backgroundColor: colors.elevatedSurface, paddingBottom }, slideStyle]}
        >
          <GestureDetector gesture={swipeGesture}>{header}</GestureDetector>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, overflow: 'hidden' },
  closing: { pointerEvents: 'box-only' },
  keyboardArea: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
});
