import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { HEIGHTS, RADII } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/theme-context';
import { TEXT_STYLES } from '@/shared/theme/typography';
import { Field, FieldError } from './Field';
import { Icon, type IconName } from './Icon';

/** `maxLength` is omitted because it interrupts Hangul composition. The schemas check the length on save. */
interface TextFieldProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  error?: string;
}

function ThemedInput({ style, ...inputProps }: TextInputProps): ReactNode {
  const { colors } = useTheme();
  return (
    <TextInput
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
  const restingBorderColor = isFocused ? colors.accentText : colors.fieldSurface;
  const borderColor = error ? colors.danger : restingBorderColor;
  return (
    <Field label={label} error={error}>
      <ThemedInput
        aria-label={label}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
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
  input: { ...TEXT_STYLES.input, outlineStyle: 'solid', outlineWidth: 0 },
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
