import { useContext, useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type HostInstance, type TextInputProps } from 'react-native';
import { HEIGHTS, RADII } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/theme-context';
import { TEXT_STYLES } from '@/shared/theme/typography';
import { Field, FieldError } from './Field';
import { Icon, type IconName } from './Icon';
import { SheetScrollContext } from './SheetScrollView';

/** `maxLength` is omitted because it interrupts Hangul composition. The schemas check the length on save. */
interface TextFieldProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  error?: string;
}

function ThemedInput({
  style,
  onFocusChange,
  ...inputProps
}: TextInputProps & { onFocusChange?: (isFocused: boolean) => void }): ReactNode {
  const { colors } = useTheme();
  const sheetScroll = useContext(SheetScrollContext);

  function handleFocusChange(focusedInput: HostInstance | null): void {
    sheetScroll?.setFocusedInput(focusedInput);
    onFocusChange?.(focusedInput !== null);
  }

  return (
    <TextInput
      onFocus={(event) => handleFocusChange(event.currentTarget)}
      onBlur={() => handleFocusChange(null)}
      autoComplete="off"
      enterKeyHint={inputProps.multiline ? undefined : 'done'}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accentText}
      style={[styles.input, { color: colors.text }, style]}
      {...inputProps}
    />
  );
}

export function TextField({ label, error, ...inputProps }: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accentText : colors.fieldSurface;
  const borderColor = error ? colors.danger : validBorderColor;
  return (
    <Field label={label} error={error}>
      <ThemedInput
        aria-label={label}
        onFocusChange={setIsFocused}
        style={[styles.box, { borderColor, backgroundColor: isFocused ? colors.elevatedSurface : colors.fieldSurface }]}
        {...inputProps}
      />
    </Field>
  );
}

/** A borderless field for a list of rows. `label` is its placeholder. */
export function TextFieldRow({ icon, label, error, ...inputProps }: TextFieldProps & { icon: IconName }): ReactNode {
  return (
    <View style={error !== undefined && styles.invalidRow}>
      <View style={styles.row}>
        <Icon name={icon} color={error ? 'danger' : 'textSecondary'} />
        <ThemedInput aria-label={label} placeholder={label} style={styles.rowInput} {...inputProps} />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  input: TEXT_STYLES.input,
  box: { minHeight: HEIGHTS.field, marginTop: 2, paddingHorizontal: 12, borderWidth: 2, borderRadius: RADII.field },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  invalidRow: { paddingBottom: 8 },
  rowInput: {
    flex: 1,
    minWidth: 0,
    minHeight: HEIGHTS.listRow,
    paddingHorizontal: 0,
    paddingVertical: 16,
    fontSize: 15,
  },
});
