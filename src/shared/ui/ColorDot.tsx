import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChildColorKey } from '@/domain/palette';
import { useTheme } from '@/shared/theme/theme-context';

interface ColorDotProps {
  colorKey: ChildColorKey;
  /** Keeps a dark color visible on a selected chip. */
  hasRing?: boolean;
}

export function ColorDot({ colorKey, hasRing }: ColorDotProps): ReactNode {
  const { childColors } = useTheme();
  return <View style={[styles.dot, hasRing && styles.ring, { backgroundColor: childColors[colorKey] }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: 5 },
  ring: { boxShadow: '0 0 0 1.5px white' },
});
