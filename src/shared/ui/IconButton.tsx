import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, RADII } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/theme-context';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = { plain: 'text', muted: 'textSecondary', accent: 'onAccent' } as const;
const ICON_SIZES = { small: 20, medium: 24, floating: 30 } as const;

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  size?: keyof typeof ICON_SIZES;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = 'medium',
  isDisabled,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        size === 'floating' && styles.floating,
        variant === 'accent' && { backgroundColor: colors.accent },
      ]}
    >
      <Icon name={icon} size={ICON_SIZES[size]} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  floating: { width: 56, height: 56, boxShadow: FLOATING_SHADOW },
});
