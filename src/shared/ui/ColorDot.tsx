import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChildColorKey } from '@/domain/palette';
import { useTheme } from '@/shared/theme/theme-context';

export function ColorDot({ colorKey }: { colorKey: ChildColorKey }): ReactNode {
  const { childColors } = useTheme();
  return <View style={[styles.dot, { backgroundColor: childColors[colorKey] }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: 5 },
});
