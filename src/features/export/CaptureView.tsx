import { useRef, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View, type HostInstance } from 'react-native';
import { EXPORT_SIZE_PX } from '@/domain/export/export-geometry';
import type { ExportLayout } from '@/domain/export/export-layout';
import { LIGHT_THEME } from '@/shared/theme/colors';
import { ExportSheet } from './ExportSheet';

export interface CaptureViewProps {
  layout: ExportLayout;
  onReady: (view: HostInstance) => void;
}

/** The sheet at the pixel size of the exported image, outside the screen. */
export function CaptureView({ layout, onReady }: CaptureViewProps): ReactNode {
  const viewRef = useRef<View>(null);
  const size = { width: EXPORT_SIZE_PX.width / PixelRatio.get(), height: EXPORT_SIZE_PX.height / PixelRatio.get() };

  function handleLayout(): void {
    // onLayout reports the shadow tree. The native views are mounted in the following frame.
    requestAnimationFrame(() => {
      if (viewRef.current) onReady(viewRef.current);
    });
  }

  return (
    <View
      ref={viewRef}
      testID="export-capture"
      aria-hidden
      collapsable={false}
      onLayout={handleLayout}
      style={[styles.view, size]}
    >
      <ExportSheet layout={layout} />
    </View>
  );
}

const styles = StyleSheet.create({
  view: {
    position: 'absolute',
    left: -2 * EXPORT_SIZE_PX.width,
    bottom: 0,
    backgroundColor: LIGHT_THEME.colors.background,
  },
});
