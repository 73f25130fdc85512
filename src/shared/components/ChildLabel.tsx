import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Child } from '@/domain/schemas';
import { ColorDot } from '@/shared/ui/ColorDot';
import { Text } from '@/shared/ui/Text';

/** The child's color dot, followed by the name or by a secondary `caption` that contains it. */
export function ChildLabel({ child, caption }: { child: Child; caption?: string }): ReactNode {
  return (
    <View style={styles.label}>
      <ColorDot colorKey={child.colorKey} />
      {caption === undefined ? (
        <Text variant="detail" numberOfLines={1} style={styles.text}>
          {child.name}
        </Text>
      ) : (
        <Text variant="caption" color="textSecondary" style={styles.text}>
          {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '100%', flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
