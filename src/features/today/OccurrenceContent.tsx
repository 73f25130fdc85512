import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BlockDetails } from '@/domain/block-details';
import type { OccurrenceStatus } from '@/domain/occurrences';
import { useFormatters } from '@/shared/i18n/FormattersProvider';
import { joinParts } from '@/shared/i18n/join-parts';
import { useTheme } from '@/shared/theme/theme-context';
import { Badge } from '@/shared/ui/Badge';
import { Icon, type IconName } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';

interface ContentProps extends BlockDetails {
  status: OccurrenceStatus;
  statusText: string | undefined;
  hasBell: boolean;
}

/** One line, for a finished or a skipped class. */
export function CompactContent({ block, child, subject, status, statusText }: ContentProps): ReactNode {
  const { colors, subjectTexts } = useTheme();
  const isSkipped = status.type === 'skipped';
  const color = isSkipped ? colors.textSecondary : subjectTexts[subject.colorKey];
  return (
    <View style={[styles.content, styles.line]}>
      <Text variant="bodyStrong" numberOfLines={1} style={[styles.shrinking, isSkipped && styles.struck, { color }]}>
        {subject.name}
      </Text>
      <Text variant="caption" numberOfLines={1} style={[styles.compactDetails, { color }]}>
        {joinParts([child.name, block.location], ' · ')}
      </Text>
      {isSkipped && statusText ? <Badge label={statusText} /> : <Icon name="check" size={18} fill={color} />}
    </View>
  );
}

function Detail({ icon, text, color }: { icon: IconName; text: string; color: string }): ReactNode {
  return (
    <View style={styles.detail}>
      <Icon name={icon} size={16} fill={color} />
      <Text variant="detail" numberOfLines={2} style={[styles.shrinking, { color }]}>
        {text}
      </Text>
    </View>
  );
}

export function FullContent({ block, child, subject, status, statusText, hasBell }: ContentProps): ReactNode {
  const { t } = useFormatters();
  const { subjectTexts } = useTheme();
  const color = subjectTexts[subject.colorKey];
  const statusLabel = (
    <Text variant="label" style={{ color }}>
      {statusText}
    </Text>
  );
  return (
    <View style={styles.content}>
      <View style={styles.line}>
        <Text variant="title" numberOfLines={2} style={[styles.growing, { color }]}>
          {subject.name}
        </Text>
        {hasBell && <Icon name="bell" size={18} fill={color} />}
        {status.type === 'next' && statusLabel}
        {status.type === 'running' && <Badge label={t('today.now')} fill={color} />}
      </View>
      <View style={styles.details}>
        <Text variant="chip" style={[styles.shrinking, { color }]}>
          {child.name}
        </Text>
        {block.location !== null && <Detail icon="location" text={block.location} color={color} />}
        {block.pickupPerson !== null && (
          <Detail icon="car" text={t('today.picksUp', { name: block.pickupPerson })} color={color} />
        )}
      </View>
      {block.note !== null && <Detail icon="note" text={block.note} color={color} />}
      {status.type === 'running' && (
        <View style={styles.line}>
          <View style={styles.progressTrack}>
            <View
              style={[styles.progressFill, { width: `${status.elapsedFraction * 100}%`, backgroundColor: color }]}
            />
          </View>
          {statusLabel}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: 3, paddingHorizontal: 14, paddingVertical: 10 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  growing: { flex: 1 },
  shrinking: { flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
  compactDetails: { flex: 1, minWidth: 44, marginTop: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 3 },
  detail: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 3 },
  progressTrack: { flex: 1, height: 4, borderRadius: 2, backgroundColor: '#FFFFFFB3' },
  progressFill: { height: 4, borderRadius: 2 },
});
