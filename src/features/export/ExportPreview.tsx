import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { ExportLayout } from '@/domain/export/export-layout';
import { useTheme } from '@/shared/theme/theme-context';
import { Text } from '@/shared/ui/Text';
import { ExportSheet } from './ExportSheet';
import { getZoomBounds, type ZoomBounds } from './zoom-geometry';
import { ZoomView } from './ZoomView';

export function ExportPreview({ layout, description }: { layout: ExportLayout; description: string }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [bounds, setBounds] = useState<ZoomBounds | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    setBounds(getZoomBounds({ width, height }));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={handleLayout}
      style={[styles.viewport, { backgroundColor: colors.fieldSurface }]}
    >
      {bounds && bounds.sheetSize.width > 0 && (
        <>
          <Text
            variant="caption"
            color="textSecondary"
            isScaleCapped
            style={[styles.caption, { top: (bounds.viewportSize.height + bounds.sheetSize.height) / 2 }]}
          >
            {t(layout.blocks.length > 0 ? 'exportSheet.caption' : 'exportSheet.blankCaption')}
          </Text>
          {/* The key resets the zoom when the viewport is resized. */}
          <ZoomView key={`${bounds.viewportSize.width}x${bounds.viewportSize.height}`} bounds={bounds}>
            <ExportSheet layout={layout} />
          </ZoomView>
        </>
      )}
      <View style={[StyleSheet.absoluteFill, styles.outline, { borderColor: colors.border }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  // Separates the zoomed white sheet from the white page.
  outline: { borderWidth: 1, pointerEvents: 'none' },
  caption: { position: 'absolute', left: 0, right: 0, paddingTop: 10, textAlign: 'center' },
});
