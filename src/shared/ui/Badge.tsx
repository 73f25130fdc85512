import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/theme-context';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  /** A dark background color. The label is then white. */
  fill?: string;
}

export function Badge({ label, fill }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: fill ?? colors.border }]}>
      <Text variant="badge" color={fill ? 'white' : 'text'}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: 8, paddingVertical: 2, borderRadius: RADII.field },
});
