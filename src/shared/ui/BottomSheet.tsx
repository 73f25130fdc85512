import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { MAX_CONTENT_WIDTH, MOTION_DURATION_MS, RADII, SCREEN_PADDING } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/theme-context';
import { Backdrop } from './Backdrop';
import { Banner, type Message } from './Banner';
import { SheetHeader } from './SheetHeader';
import { SheetScrollView } from './SheetScrollView';
import { ToastHost } from './Toast';
import { useAndroidBack } from './use-android-back';
import type { BottomSheetController } from './use-bottom-sheet';

const SWIPE_ACTIVATION_DISTANCE = 10;
const SWIPE_DISMISS_DISTANCE = 72;
const EDGE_MARGIN = 12;
/** Clears the footer. */
const TOAST_BOTTOM_OFFSET = 64;

interface BottomSheetProps {
  controller: BottomSheetController;
  title: string;
  /** The content scrolls back to its top when this changes. Defaults to `title`. */
  contentKey?: string;
  onSave?: () => void;
  saveLabel?: string;
  /** For a nested page: replaces Cancel with Back, and handles Android's Back. */
  onBack?: () => void;
  error?: Message;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

export function BottomSheet({
  controller,
  title,
  contentKey = title,
  onSave,
  saveLabel,
  onBack,
  error,
  footer,
  children,
}: BottomSheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { isOpen, closeSheet } = controller;
  const requestDismissal = (): void => navigation.goBack();
  useAndroidBack(onBack);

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
      if (!event.canceled && event.translationY > SWIPE_DISMISS_DISTANCE) scheduleOnRN(requestDismissal);
      swipeOffset.set(withTiming(0, { duration: MOTION_DURATION_MS }));
    },
  });

  const dismissAction = { label: t(onSave ? 'common.cancel' : 'common.close'), onPress: closeSheet };
  return (
    <View style={[styles.overlay, !isOpen && styles.closing, { paddingTop: insets.top + EDGE_MARGIN }]}>
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Backdrop onPress={requestDismissal} />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={requestDismissal}
        style={[
          styles.sheet,
          { backgroundColor: colors.elevatedSurface, paddingBottom: Math.max(insets.bottom, EDGE_MARGIN) },
          slideStyle,
        ]}
      >
        <GestureDetector gesture={swipeGesture}>
          <SheetHeader
            title={title}
            cancelAction={onBack ? { label: t('common.back'), onPress: onBack } : dismissAction}
            confirmAction={onSave && { label: saveLabel ?? t('common.save'), onPress: onSave }}
          />
        </GestureDetector>
        {error && (
          <View style={styles.error}>
            <Banner variant="danger" {...error} />
          </View>
        )}
        <SheetScrollView contentKey={contentKey}>{children}</SheetScrollView>
        {footer && <View style={[styles.footer, { borderColor: colors.border }]}>{footer}</View>}
      </Animated.View>
      {isOpen && <ToastHost bottomOffset={insets.bottom + TOAST_BOTTOM_OFFSET} />}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', overflow: 'hidden' },
  closing: { pointerEvents: 'box-only' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  error: { paddingHorizontal: SCREEN_PADDING, paddingVertical: 4 },
  footer: { paddingHorizontal: SCREEN_PADDING, paddingTop: 10, borderTopWidth: 1 },
});
