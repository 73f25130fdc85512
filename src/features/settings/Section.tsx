import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/shared/ui/Card';
import { Text } from '@/shared/ui/Text';

interface SectionProps {
  title: string;
  footnote?: string;
  children: ReactNode;
}

export function Section({ title, footnote, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="label" color="textSecondary">
        {title}
      </Text>
      <Card>{children}</Card>
      {footnote !== undefined && (
        <Text variant="caption" color="textSecondary" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8, marginTop: 4 },
  footnote: { marginBottom: 4, paddingHorizontal: 16 },
});
