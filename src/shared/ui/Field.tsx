import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from './accessibility-hooks';
import { ScrollTarget } from './SheetScrollView';
import { Text } from './Text';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <ScrollTarget>
      <Text role="alert" variant="label" color="danger">
        {message}
      </Text>
    </ScrollTarget>
  );
}

interface FieldProps {
  label: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Field({ label, error, style, children }: FieldProps): ReactNode {
  return (
    <View style={[styles.field, style]}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      {children}
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
});
