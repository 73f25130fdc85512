import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useTheme } from '@/shared/theme/theme-context';
import { useDoubleTapGuard } from './use-double-tap-guard';

/** Hidden from screen readers, which dismiss through the cancel button or the escape gesture. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactNode {
  const { colors } = useTheme();
  const guardPress = useDoubleTapGuard();
  return (
    <Pressable
      testID="backdrop"
      aria-hidden
      tabIndex={-1}
      onPress={() => guardPress(onPress)}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
    />
  );
}
