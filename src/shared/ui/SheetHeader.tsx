import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SCREEN_PADDING } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/theme-context';
import { useHeadingFocus } from './accessibility-hooks';
import type { LabeledAction } from './Banner';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SheetHeaderProps {
  title: string;
  cancelAction: LabeledAction;
  confirmAction?: LabeledAction;
}

export function SheetHeader({ title, cancelAction, confirmAction }: SheetHeaderProps): ReactNode {
  const { colors } = useTheme();
  const headingRef = useHeadingFocus(title);
  return (
    <View collapsable={false}>
      <View style={[styles.grabber, { backgroundColor: colors.border }]} />
      <View style={styles.row}>
        <Touchable onPress={() => cancelAction.onPress()} style={styles.corner}>
          <Text variant="input" color="textSecondary" isScaleCapped>
            {cancelAction.label}
          </Text>
        </Touchable>
        <Text ref={headingRef} role="heading" variant="title" numberOfLines={2} isScaleCapped style={styles.title}>
          {title}
        </Text>
        {confirmAction ? (
          <Touchable onPress={() => confirmAction.onPress()} style={[styles.corner, styles.rightCorner]}>
            <Text variant="button" color="accentText" isScaleCapped>
              {confirmAction.label}
            </Text>
          </Touchable>
        ) : (
          <View style={styles.corner} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grabber: { alignSelf: 'center', width: 36, height: 4, marginTop: 8, borderRadius: 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: SCREEN_PADDING, paddingVertical: 2 },
  corner: { minWidth: 56, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  rightCorner: { alignItems: 'flex-end' },
  title: { flex: 1, paddingVertical: 6, textAlign: 'center' },
});
