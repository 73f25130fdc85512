import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorToken } from '@/shared/theme/colors';
import { HEIGHTS, MIN_TOUCH_SIZE, RADII } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/theme-context';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { surface: 'accent', content: 'onAccent' },
  secondary: { surface: 'fieldSurface', content: 'text' },
  danger: { surface: 'danger', content: 'onDanger' },
  dangerSecondary: { surface: 'fieldSurface', content: 'danger' },
  text: { surface: 'transparent', content: 'accentText' },
  dangerText: { surface: 'transparent', content: 'danger' },
} satisfies Record<string, { surface: ColorToken; content: ColorToken }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'medium' | 'small';
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner instead of `icon`, and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  isDisabled,
  isBusy,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { surface, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[size], { backgroundColor: colors[surface] }, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={content} />}
      <Text variant={size === 'small' ? 'bodyStrong' : 'button'} color={content} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: RADII.button,
  },
  medium: { minHeight: HEIGHTS.button },
  small: { minHeight: MIN_TOUCH_SIZE },
  label: { flexShrink: 1, textAlign: 'center' },
});
