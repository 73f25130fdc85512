import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/theme-context';
import { Icon } from '@/shared/ui/Icon';
import { IconButton } from '@/shared/ui/IconButton';
import { Text } from '@/shared/ui/Text';

const MAX_HINT_BLOCK_COUNT = 3;

/** The add button, with a hint beside it while the timetable is nearly empty. */
export function AddBar({ blockCount, onAdd }: { blockCount: number; onAdd: () => void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.bar}>
      {blockCount <= MAX_HINT_BLOCK_COUNT && (
        <View style={[styles.hint, { backgroundColor: colors.accentSurface }]}>
          <Icon name="touch" size={20} color="accentText" />
          <Text variant="label" color="accentText" style={styles.hintText}>
            {t(blockCount === 0 ? 'grid.emptyHint' : 'grid.dragHint')}
          </Text>
        </View>
      )}
      <IconButton icon="add" variant="accent" size="floating" label={t('grid.addClass')} onPress={onAdd} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 12,
    paddingHorizontal: 8,
    pointerEvents: 'box-none',
  },
  hint: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.button,
    pointerEvents: 'none',
  },
  hintText: { flexShrink: 1 },
});
