import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { NestIllustration, type IllustrationVariant } from './NestIllustration';
import { Text } from './Text';

const SHORT_WINDOW_HEIGHT = 640;

interface EmptyStateProps {
  illustration: IllustrationVariant;
  title: string;
  message?: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ illustration, title, message, children }: EmptyStateProps): ReactNode {
  const isShortWindow = useSafeAreaFrame().height < SHORT_WINDOW_HEIGHT;
  return (
    <View style={styles.container}>
      <NestIllustration variant={illustration} width={isShortWindow ? 120 : 200} />
      <Text role="heading" variant="heading" style={[styles.centered, styles.title]}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textSecondary" style={styles.centered}>
          {message}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    width: '100%',
    maxWidth: 310,
    paddingVertical: 24,
  },
  centered: { textAlign: 'center' },
  title: { marginTop: 8 },
  actions: { alignSelf: 'stretch', gap: 8, marginTop: 16 },
});
