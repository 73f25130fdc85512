import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HEIGHTS, MIN_TOUCH_SIZE, RADII } from '@/shared/theme/metrics';
import { useFontScale, useTheme } from '@/shared/theme/theme-context';
import { MAX_FIXED_LAYOUT_FONT_SCALE } from '@/shared/theme/typography';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  isDisabled?: boolean;
  /** Shares the row's width with its siblings, unless large text makes them wrap. */
  isStretched?: boolean;
  leading?: ReactNode;
  /** Fixed colors. Selection is then shown as an outline and a check mark. */
  tint?: { fill: string; text: string };
}

export function Chip({
  label,
  onPress,
  role = 'radio',
  isSelected = false,
  isDisabled,
  isStretched,
  leading,
  tint,
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const fontScale = useFontScale();
  const backgroundColor = tint?.fill ?? (isSelected ? colors.text : colors.fieldSurface);
  const textColor = tint?.text ?? (isSelected ? colors.background : colors.text);
  const sharesRow = isStretched && fontScale <= MAX_FIXED_LAYOUT_FONT_SCALE;
  const borderColor = isSelected ? colors.text : backgroundColor;
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.target, sharesRow && styles.stretchedTarget]}
    >
      <View style={[styles.pill, sharesRow && styles.stretchedPill, { backgroundColor, borderColor }]}>
        {leading}
        <Text variant="chip" numberOfLines={1} style={[styles.label, { color: textColor }]}>
          {label}
        </Text>
      </View>
      {tint && isSelected && (
        <View style={[styles.check, { backgroundColor: colors.text }]}>
          <Icon name="check" size={14} color="background" />
        </View>
      )}
    </Touchable>
  );
}

/** Lays out chips in wrapping rows. */
export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.group}>{children}</View>;
}

/** Half of the gap between two chips. It is part of each chip's touch target. */
export const CHIP_INSET = 3;

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -CHIP_INSET },
  target: { maxWidth: '100%', paddingHorizontal: CHIP_INSET, paddingVertical: (MIN_TOUCH_SIZE - HEIGHTS.chip) / 2 },
  stretchedTarget: { flexGrow: 1 },
  pill: {
    minHeight: HEIGHTS.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderWidth: 2,
    borderRadius: RADII.pill,
  },
  stretchedPill: { minWidth: 34, paddingHorizontal: 0 },
  label: { flexShrink: 1 },
  check: { position: 'absolute', top: 0, right: 0, padding: 2, borderRadius: RADII.pill },
});
