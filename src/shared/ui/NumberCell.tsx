import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE, RADII } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/theme-context';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  normal: { surface: 'transparent', content: 'text', textVariant: 'bodyStrong' },
  muted: { surface: 'transparent', content: 'textSecondary', textVariant: 'body' },
  accent: { surface: 'transparent', content: 'accentText', textVariant: 'bodyStrong' },
  highlighted: { surface: 'accentSurface', content: 'accentText', textVariant: 'bodyStrong' },
  selected: { surface: 'accent', content: 'onAccent', textVariant: 'bodyStrong' },
} as const;

export type NumberCellVariant = Exclude<keyof typeof VARIANTS, 'selected'>;

interface NumberCellProps extends AccessibilityProps {
  text: string;
  /** Shown above the number. */
  caption?: string;
  variant?: NumberCellVariant;
  isSelected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** One option in a grid of days, hours or minutes. */
export function NumberCell({
  text,
  caption,
  variant = 'normal',
  isSelected,
  onPress,
  style,
  ...accessibilityProps
}: NumberCellProps): ReactNode {
  const { colors } = useTheme();
  const { surface, content, textVariant } = VARIANTS[isSelected ? 'selected' : variant];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.cell, style]}
      {...accessibilityProps}
    >
      {caption !== undefined && (
        <Text variant="caption" color="textSecondary" isScaleCapped>
          {caption}
        </Text>
      )}
      <View style={[styles.circle, { backgroundColor: colors[surface] }]}>
        <Text variant={textVariant} color={content} isScaleCapped>
          {text}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center', gap: 2 },
  circle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
});
