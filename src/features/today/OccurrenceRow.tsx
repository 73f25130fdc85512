import isDeepEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { BlockDetails } from '@/domain/block-details';
import type { OccurrenceStatus } from '@/domain/occurrences';
import { useFormatters } from '@/shared/i18n/FormattersProvider';
import { joinParts } from '@/shared/i18n/join-parts';
import { MIN_TOUCH_SIZE, RADII } from '@/shared/theme/metrics';
import { useCappedFontScale, useTheme } from '@/shared/theme/theme-context';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { CompactContent, FullContent } from './OccurrenceContent';

const TIME_COLUMN_WIDTHS = { twentyFourHour: 56, twelveHour: 78 };

export function useTimeColumnWidth(): number {
  const { use24h } = useFormatters();
  const fontScale = useCappedFontScale();
  return fontScale * (use24h ? TIME_COLUMN_WIDTHS.twentyFourHour : TIME_COLUMN_WIDTHS.twelveHour);
}

function useStatusText(status: OccurrenceStatus): string | undefined {
  const { t, formatDuration } = useFormatters();
  switch (status.type) {
    case 'running':
      return t('today.timeLeft', { duration: formatDuration(status.remainingMin) });
    case 'next':
      return t('today.startsIn', { duration: formatDuration(status.waitMin) });
    case 'scheduled':
      return undefined;
    default:
      return t(`today.${status.type}`);
  }
}

interface OccurrenceRowProps extends BlockDetails {
  status: OccurrenceStatus;
  hasBell: boolean;
  isHighlighted: boolean;
  onLayout?: (event: LayoutChangeEvent) => void;
  onPress: (blockId: string) => void;
  onLongPress: (blockId: string) => void;
}

export const OccurrenceRow = memo(function OccurrenceRow({
  block,
  child,
  subject,
  status,
  hasBell,
  isHighlighted,
  onLayout,
  onPress,
  onLongPress,
}: OccurrenceRowProps): ReactNode {
  const { t, formatTime, formatSpokenRange } = useFormatters();
  const { colors, childColors, subjectFills } = useTheme();
  const timeColumnWidth = useTimeColumnWidth();
  const statusText = useStatusText(status);

  const isRunning = status.type === 'running';
  const isCompact = status.type === 'finished' || status.type === 'skipped';
  const Content = isCompact ? CompactContent : FullContent;
  const startColor = isRunning ? 'accentText' : 'text';
  const accessibleLabel = joinParts(
    [
      subject.name,
      child.name,
      formatSpokenRange(block),
      block.location,
      isRunning && t('today.now'),
      statusText,
      block.pickupPerson !== null && t('today.picksUp', { name: block.pickupPerson }),
      block.note,
      hasBell && t('today.reminderOn'),
    ],
    ', ',
  );

  return (
    <Touchable
      testID={`today-row-${block.id}`}
      aria-label={accessibleLabel}
      accessibilityState={{ selected: isHighlighted }}
      accessibilityActions={[{ name: 'openMenu', label: t('today.rowMenu') }]}
      onAccessibilityAction={() => onLongPress(block.id)}
      onLayout={onLayout}
      onPress={() => onPress(block.id)}
      onLongPress={() => onLongPress(block.id)}
      style={styles.row}
    >
      <View style={[isCompact ? styles.compactTimes : styles.times, { width: timeColumnWidth }]}>
        <Text variant={isCompact ? 'label' : 'chip'} color={isCompact ? 'textSecondary' : startColor} isScaleCapped>
          {formatTime(block.startMin)}
        </Text>
        <Text variant="caption" color="textSecondary" isScaleCapped>
          {formatTime(block.endMin)}
        </Text>
      </View>
      <View
        style={[
          styles.card,
          { backgroundColor: status.type === 'skipped' ? colors.cardSurface : subjectFills[subject.colorKey] },
        ]}
      >
        <View style={[styles.stripe, { backgroundColor: childColors[child.colorKey] }]} />
        <Content
          block={block}
          child={child}
          subject={subject}
          status={status}
          statusText={statusText}
          hasBell={hasBell}
        />
      </View>
      {isHighlighted && (
        <View style={[styles.highlight, { borderColor: colors.accentText, marginLeft: timeColumnWidth }]} />
      )}
    </Touchable>
  );
}, isDeepEqual);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginBottom: -4 },
  times: { paddingTop: 12 },
  compactTimes: { justifyContent: 'center' },
  card: { flex: 1, minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', borderRadius: RADII.field, overflow: 'hidden' },
  stripe: { width: 5 },
  highlight: { position: 'absolute', inset: -4, borderWidth: 2, borderRadius: RADII.card },
});
