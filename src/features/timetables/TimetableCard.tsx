import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listChildrenOfBlocks } from '@/domain/block-details';
import { getRunStatus } from '@/domain/run-dates';
import type { Timetable } from '@/domain/schemas';
import { ChildLabel } from '@/shared/components/ChildLabel';
import { useToday } from '@/shared/hooks/ClockProvider';
import { useFormatters } from '@/shared/i18n/FormattersProvider';
import { RADII } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/theme-context';
import { Badge } from '@/shared/ui/Badge';
import { IconButton } from '@/shared/ui/IconButton';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { useAppData, useTimetableBlocks } from '@/store/store-context';
import { TimetableThumbnail } from './TimetableThumbnail';

function useStatusLabel(timetable: Timetable): string | undefined {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const today = useToday();
  const status = getRunStatus(timetable, today);
  switch (status.type) {
    case 'running':
      return undefined;
    case 'inactive':
      return t('timetables.notInUse');
    case 'notStarted':
      return t('timetables.starts', { date: formatShortDate(status.startDate, today) });
    case 'ended':
      return t('timetables.ended');
    case 'excluded':
      return status.range.label || t('dates.dayOff');
  }
}

interface TimetableCardProps {
  timetable: Timetable;
  onOpen: () => void;
  onOpenMenu: () => void;
}

export function TimetableCard({ timetable, onOpen, onOpenMenu }: TimetableCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const children = useAppData((appData) => appData.children);
  const blocks = useTimetableBlocks(timetable.id);
  const statusLabel = useStatusLabel(timetable);

  return (
    <View style={[styles.card, { backgroundColor: colors.cardSurface }]}>
      <Touchable onPress={onOpen} onLongPress={onOpenMenu} style={styles.body}>
        <TimetableThumbnail timetable={timetable} blocks={blocks} />
        <View style={styles.summary}>
          <Text variant="title" numberOfLines={2}>
            {timetable.name}
          </Text>
          {blocks.length > 0 && (
            <View style={styles.line}>
              {listChildrenOfBlocks(children, blocks).map((child) => (
                <ChildLabel key={child.id} child={child} />
              ))}
            </View>
          )}
          <View style={styles.line}>
            <Text variant="caption" color="textSecondary">
              {t('common.classCount', { count: blocks.length })}
            </Text>
            {statusLabel !== undefined && <Badge label={statusLabel} />}
          </View>
        </View>
      </Touchable>
      <IconButton
        icon="more"
        variant="muted"
        label={t('timetables.menu', { name: timetable.name })}
        onPress={onOpenMenu}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: 4, borderRadius: RADII.card },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 14, padding: 12, paddingRight: 0 },
  summary: { flex: 1, gap: 3 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10, rowGap: 2 },
});
