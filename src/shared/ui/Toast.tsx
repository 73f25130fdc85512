import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, MOTION_DURATION_MS, RADII } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/theme-context';
import { Text } from './Text';
import { CurrentToastContext, useToast, type ToastOptions } from './ToastProvider';
import { Touchable } from './Touchable';

function Toast({ text, detail, action }: ToastOptions): ReactNode {
  const { colors } = useTheme();
  const { hideToast } = useToast();
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withTiming(1, { duration: MOTION_DURATION_MS })), [opacity]);

  function handleActionPress(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <Animated.View style={[styles.toast, !action && styles.passive, { backgroundColor: colors.text }, fadeStyle]}>
      <View accessible role="alert" style={styles.message}>
        <Text variant="chip" color="background">
          {text}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color="background">
            {detail}
          </Text>
        )}
      </View>
      {action && (
        <Touchable onPress={handleActionPress} style={styles.action}>
          <Text variant="bodyStrong" color="inverseAccentText">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

interface ToastHostProps {
  bottomOffset?: number;
  /** Floating controls that the toast must stay above. */
  children?: ReactNode;
}

/** Shows the current toast while its screen is focused. Each screen has a host, since an iOS modal covers the root. */
export function ToastHost({ bottomOffset = 0, children }: ToastHostProps): ReactNode {
  const toast = useContext(CurrentToastContext);
  const isFocused = useIsFocused();
  const { left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.host, { bottom: bottomOffset, left, right }]}>
      {toast && isFocused && <Toast {...toast} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', gap: 8, margin: 12, pointerEvents: 'box-none' },
  toast: {
    alignSelf: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingHorizontal: 16,
    borderRadius: RADII.button,
    boxShadow: FLOATING_SHADOW,
  },
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: 12 },
  action: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
