import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, Text, View } from 'react-native';
import type { BlockDetails } from '@/domain/block-details';
import { useFormatters } from '@/shared/i18n/FormattersProvider';
import { useTheme } from '@/shared/theme/theme-context';
import { FONTS, MAX_FIXED_LAYOUT_FONT_SCALE } from '@/shared/theme/typography';
import { layoutBlockText } from './block-text';

interface BlockContentProps extends BlockDetails {
  width: number;
  height: number;
  sharesColumn: boolean;
}

/** A block's stripe and text. The parent is a row that has the subject's fill. */
export function BlockContent({ block, child, subject, width, height, sharesColumn }: BlockContentProps): ReactNode {
  const { formatTime } = useFormatters();
  const { childColors, subjectTexts } = useTheme();
  const { stripeWidth, leftPadding, topPadding, lineHeight, titleSize, detailSize, titleLines, detailLines } =
    layoutBlockText({
      subjectName: subject.name,
      startTime: formatTime(block.startMin),
      childName: sharesColumn ? child.name : null,
      location: block.location,
      width,
      height,
      fontScale: Math.min(PixelRatio.getFontScale(), MAX_FIXED_LAYOUT_FONT_SCALE),
    });
  const textStyle = {
    color: subjectTexts[subject.colorKey],
    fontSize: titleSize,
    lineHeight,
    marginLeft: leftPadding,
    marginTop: topPadding,
  };

  return (
    <>
      <View testID="child-stripe" style={{ width: stripeWidth, backgroundColor: childColors[child.colorKey] }} />
      <Text
        allowFontScaling={false}
        numberOfLines={titleLines.length + detailLines.length}
        style={[styles.title, textStyle]}
      >
        {titleLines.join('\n')}
        {detailLines.length > 0 && (
          <Text style={[styles.details, { fontSize: detailSize }]}>{`\n${detailLines.join('\n')}`}</Text>
        )}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, alignSelf: 'flex-start', fontFamily: FONTS.bold, includeFontPadding: false },
  details: { fontFamily: FONTS.regular },
});
