import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getBlockDetails } from '@/domain/block-details';
import type { Block } from '@/domain/schemas';
import { ChildLabel } from '@/shared/components/ChildLabel';
import { useFormatters } from '@/shared/i18n/FormattersProvider';
import { joinParts } from '@/shared/i18n/join-parts';
import { FLOATING_SHADOW, MAX_CONTENT_WIDTH } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/theme-context';
import { Button } from '@/shared/ui/Button';
import { Text } from '@/shared/ui/Text';
import { useAppData } from '@/store/store-context';

export function SelectionBar({ block, onEdit }: { block: Block; onEdit: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const { colors } = useTheme();
  const appData = useAppData((data) => data);
  const { child, subject } = getBlockDetails(appData, block);
  const pickupText = block.pickupPerson !== null && t('today.picksUp', { name: block.pickupPerson });

  return (
    <View style={[styles.bar, { backgroundColor: colors.elevatedSurface, borderColor: colors.border }]}>
      <View accessible style={styles.summary}>
        <View style={styles.heading}>
          <Text variant="title" numberOfLines={2} style={styles.subject}>
            {subject.name}
          </Text>
          <ChildLabel child={child} />
        </View>
        <Text variant="caption" color="textSecondary" numberOfLines={3} isScaleCapped>
          {joinParts([formatDayAndTime(block, 'abbreviated'), block.location, pickupText, block.note], ' · ')}
        </Text>
      </View>
      <Button size="small" icon="edit" label={t('common.edit')} onPress={onEdit} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    paddingLeft: 16,
    borderWidth: 1,
    borderRadius: 16,
    boxShadow: FLOATING_SHADOW,
  },
  summary: { flex: 1 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  subject: { flexShrink: 1 },
});
