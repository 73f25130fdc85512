import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import type { RootScreenProps } from '@/shared/navigation';
import { HEIGHTS, MAX_CONTENT_WIDTH, SCREEN_PADDING } from '@/shared/theme/metrics';
import { StackScreen } from '@/shared/ui/Screen';
import { CaptureView } from './CaptureView';
import { ExportButtons } from './ExportButtons';
import { ExportOptions } from './ExportOptions';
import { ExportPreview } from './ExportPreview';
import { useExportSheet } from './use-export-sheet';
import { useImageExport } from './use-image-export';

/** The margin that `StackScreen` puts around its floating controls. */
const CONTROLS_MARGIN = 12;
const SIDE_PANEL_WIDTH = 260;
/** A lower landscape window has no room for controls above and below the preview. */
const MIN_STACKED_HEIGHT = 600;

export function ExportScreen({ route }: RootScreenProps<'Export'>): ReactNode {
  const { timetableId, childId = null } = route.params;
  const { t } = useTranslation();
  const { layout, fileName, description, options } = useExportSheet(timetableId, childId);
  const { job, startExport } = useImageExport(layout, fileName);
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const [buttonsHeight, setButtonsHeight] = useState<number>(HEIGHTS.button);

  const hasSidePanel = width > height && height < MIN_STACKED_HEIGHT;
  const buttonsInset = { marginBottom: buttonsHeight + 2 * CONTROLS_MARGIN + insets.bottom };

  return (
    <StackScreen
      title={t('common.export')}
      floatingControls={
        <View
          onLayout={(event) => setButtonsHeight(event.nativeEvent.layout.height)}
          style={hasSidePanel ? styles.sideButtons : styles.bottomButtons}
        >
          <ExportButtons busyDestination={job?.destination} onExport={startExport} />
        </View>
      }
    >
      <View style={[styles.body, hasSidePanel ? styles.sidePanelBody : buttonsInset]}>
        <ScrollView
          alwaysBounceVertical={false}
          style={hasSidePanel ? [styles.sidePanel, buttonsInset] : styles.topPanel}
        >
          <ExportOptions {...options} />
        </ScrollView>
        <ExportPreview layout={layout} description={description} />
      </View>
      {job && <CaptureView layout={job.layout} onReady={job.onReady} />}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  sidePanelBody: { flexDirection: 'row-reverse' },
  topPanel: { flexGrow: 0, maxHeight: '50%' },
  sidePanel: { flexGrow: 0, width: SIDE_PANEL_WIDTH },
  bottomButtons: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH - 2 * SCREEN_PADDING },
  sideButtons: { alignSelf: 'flex-end', width: SIDE_PANEL_WIDTH - 2 * CONTROLS_MARGIN },
});
