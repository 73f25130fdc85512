import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/shared/ui/Button';
import type { ExportDestination } from './use-image-export';

interface ExportButtonsProps {
  busyDestination: ExportDestination | undefined;
  onExport: (destination: ExportDestination) => void;
}

/** Side by side, or stacked when the labels need more width. */
export function ExportButtons({ busyDestination, onExport }: ExportButtonsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Button
        label={t('exportSheet.saveToPhotos')}
        icon="download"
        variant="secondary"
        isBusy={busyDestination === 'photos'}
        isDisabled={busyDestination !== undefined}
        onPress={() => onExport('photos')}
        style={styles.saveButton}
      />
      <Button
        label={t('exportSheet.share')}
        icon="share"
        isBusy={busyDestination === 'share'}
        isDisabled={busyDestination !== undefined}
        onPress={() => onExport('share')}
        style={styles.shareButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  saveButton: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
  shareButton: { flexGrow: 1, flexBasis: '40%' },
});
