import type { ReactNode } from 'react';
import { StyleSheet, Text, View, type TextStyle } from 'react-native';
import type { BlockDetails } from '@/domain/block-details';
import { useFormatters } from '@/shared/i18n/FormattersProvider';
import { useCappedFontScale, useTheme } from '@/shared/theme/theme-context';
import { FONTS } from '@/shared/theme/typography';
import { layOutBlockText, type BlockTextLayout } from './block-text';

function getTextPosition(layout: BlockTextLayout, width: number, height: number): TextStyle {
  const { isRotated, topPadding, stripeWidth, leftPadding, lineHeight, titleLines, detailLines } = layout;
  if (!isRotated) return { top: topPadding, left: stripeWidth + leftPadding, right: 0 };
  // Rotated lines stack leftward from `left`. This centers them beside the stripe.
  const left = (width + stripeWidth + (titleLines.length + detailLines.length) * lineHeight) / 2;
  return { top: topPadding, left, width: height, maxWidth: height };
}

interface BlockContentProps extends BlockDetails {
  width: number;
  height: number;
  sharesColumn: boolean;
}

/** A block's stripe and text. The parent has the subject's fill and clips them. */
export function BlockContent({ block, child, subject, width, height, sharesColumn }: BlockContentProps): ReactNode {
  const { formatTime } = useFormatters();
  const { childColors, subjectTexts } = useTheme();
  const fontScale = useCappedFontScale();
  const layout = layOutBlockText({
    subjectName: subject.name,
    startTime: formatTime(block.startMin),
    childName: sharesColumn ? child.name : null,
    location: block.location,
    width,
    height,
    fontScale,
  });
  const { titleLines, detailLines } = layout;
  const titleStyle = {
    color: subjectTexts[subject.colorKey],
    fontSize: layout.titleSize,
    lineHeight: layout.lineHeight,
  };

  return (
    <>
      <View
        testID="child-stripe"
        style={{ flex: 1, width: layout.stripeWidth, backgroundColor: childColors[child.colorKey] }}
      />
      {titleLines.length > 0 && (
        <Text
          allowFontScaling={false}
          numberOfLines={titleLines.length + detailLines.length}
          style={[styles.title, layout.isRotated && styles.rotated, titleStyle, getTextPosition(layout, width, height)]}
        >
          {titleLines.join('\n')}
          {detailLines.length > 0 && (
            <Text style={[styles.details, { fontSize: layout.detailSize }]}>{`\n${detailLines.join('\n')}`}</Text>
          )}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: { position: 'absolute', fontFamily: FONTS.bold, includeFontPadding: false },
  rotated: { transformOrigin: 'left top', transform: [{ rotate: '90deg' }] },
  details: { fontFamily: FONTS.regular },
});
