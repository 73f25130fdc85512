import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_PADDING } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/theme-context';
import { Banner, type LabeledAction, type Message } from './Banner';
import { SheetHeader } from './SheetHeader';
import { SheetScrollView } from './SheetScrollView';
import { SheetSurface } from './SheetSurface';
import { ToastHost } from './Toast';
import { useAndroidBack } from './use-android-back';
import type { BottomSheetController } from './use-bottom-sheet';
import { useDoubleTapGuard } from './use-double-tap-guard';

/** Clears the footer. */
const TOAST_BOTTOM_OFFSET = 68;
/** In a lower window, a pinned footer and the keyboard would leave no room for the focused field. */
const MIN_PINNED_FOOTER_WINDOW_HEIGHT = 500;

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
  errorAction?: LabeledAction;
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
  errorAction,
  footer,
  children,
}: BottomSheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFooterPinned = useSafeAreaFrame().height >= MIN_PINNED_FOOTER_WINDOW_HEIGHT;
  const navigation = useNavigation();
  // Back turns into Cancel when a nested page closes.
  const guardPress = useDoubleTapGuard(title);
  useAndroidBack(onBack);

  const { isOpen, hasChanges, closeSheet } = controller;
  const requestDismissal = (): void => navigation.goBack();
  const cancelAction = onBack
    ? { label: t('common.back'), onPress: onBack }
    : {
        label: t(onSave ? 'common.cancel' : 'common.close'),
        onPress: () => (hasChanges ? guardPress(closeSheet) : closeSheet()),
      };
  const confirmAction = onSave && { label: saveLabel ?? t('common.save'), onPress: onSave };

  return (
    <>
      <SheetSurface
        label={title}
        isOpen={isOpen}
        onDismiss={requestDismissal}
        onAccessibilityEscape={onBack ?? requestDismissal}
        header={<SheetHeader title={title} cancelAction={cancelAction} confirmAction={confirmAction} />}
      >
        {error && (
          <View style={styles.error}>
            <Banner variant="danger" {...error} action={errorAction} />
          </View>
        )}
        <SheetScrollView contentKey={contentKey}>
          {children}
          {!isFooterPinned && footer}
        </SheetScrollView>
        {isFooterPinned && footer && <View style={[styles.footer, { borderColor: colors.border }]}>{footer}</View>}
      </SheetSurface>
      {isOpen && <ToastHost bottomOffset={insets.bottom + TOAST_BOTTOM_OFFSET} />}
    </>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: SCREEN_PADDING, paddingVertical: 4 },
  footer: { paddingHorizontal: SCREEN_PADDING, paddingTop: 10, borderTopWidth: 1 },
});
