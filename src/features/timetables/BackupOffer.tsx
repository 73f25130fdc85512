import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSaveBackup } from '@/shared/hooks/use-save-backup';
import { MIN_TOUCH_SIZE } from '@/shared/theme/metrics';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { useAppData } from '@/store/store-context';

const MIN_BLOCK_COUNT = 10;

export function BackupOffer(): ReactNode {
  const { t } = useTranslation();
  const saveBackup = useSaveBackup();
  const isDue = useAppData(
    ({ blocks, settings }) => settings.lastBackupAt === null && blocks.length >= MIN_BLOCK_COUNT,
  );
  if (!isDue) return null;
  return (
    <Touchable onPress={saveBackup} style={styles.offer}>
      <Text variant="caption" color="textSecondary">
        {t('backup.offer')}
      </Text>
      <Text variant="label" color="accentText">
        {t('backup.save')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  offer: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: 6,
  },
});
