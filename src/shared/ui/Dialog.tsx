import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getNameKey } from '@/domain/text';
import { RADII } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/theme-context';
import { useHeadingFocus } from './accessibility-hooks';
import { Backdrop } from './Backdrop';
import type { Message } from './Banner';
import { Button } from './Button';
import { Text } from './Text';
import { TextField } from './TextField';
import { useAndroidBack } from './use-android-back';

export interface DialogOptions {
  title: string;
  message?: string;
  /** Listed below `message`. */
  items?: Message[];
  /** Without it, the dialog has only the cancel button. */
  confirmLabel?: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** A word that the user must type to enable the confirm button. */
  confirmationWord?: string;
}

interface DialogProps extends DialogOptions {
  onClose: (isConfirmed: boolean) => void;
}

export function Dialog({
  title,
  message,
  items,
  confirmLabel,
  cancelLabel,
  isDestructive,
  confirmationWord = '',
  onClose,
}: DialogProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const headingRef = useHeadingFocus(title);
  const [typedText, setTypedText] = useState('');
  const cancelDialog = (): void => onClose(false);
  useAndroidBack(cancelDialog);

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.overlay, { paddingTop: insets.top }]}>
      <Backdrop onPress={cancelDialog} />
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={cancelDialog}
        style={[
          styles.dialog,
          { backgroundColor: colors.elevatedSurface, borderColor: colors.border, marginBottom: insets.bottom },
        ]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <Text ref={headingRef} role="heading" variant="title" style={styles.centered}>
            {title}
          </Text>
          {message !== undefined && (
            <Text color="textSecondary" style={styles.centered}>
              {message}
            </Text>
          )}
          {items && (
            <View style={[styles.items, { backgroundColor: colors.fieldSurface }]}>
              {items.map(({ text, detail }, index) => (
                <View key={index} accessible>
                  <Text variant="chip">{text}</Text>
                  <Text variant="caption" color="textSecondary">
                    {detail}
                  </Text>
                </View>
              ))}
            </View>
          )}
          {confirmationWord !== '' && (
            <TextField
              label={t('common.typeToConfirm', { word: confirmationWord })}
              value={typedText}
              onChangeText={setTypedText}
              autoCapitalize="characters"
              autoCorrect={false}
              autoFocus
            />
          )}
        </ScrollView>
        <View style={styles.buttons}>
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={cancelDialog}
            style={styles.button}
          />
          {confirmLabel !== undefined && (
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              isDisabled={getNameKey(typedText) !== getNameKey(confirmationWord)}
              onPress={() => onClose(true)}
              style={styles.button}
            />
          )}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  dialog: { flexShrink: 1, width: '90%', maxWidth: 328, borderWidth: 1, borderRadius: RADII.sheet },
  content: { gap: 10, paddingHorizontal: 16, paddingTop: 24 },
  centered: { textAlign: 'center' },
  items: { gap: 8, padding: 12, borderRadius: RADII.field },
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: 8, padding: 16, paddingTop: 20 },
  button: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
});
