import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Child } from '@/domain/schemas';
import { ChildFilter } from '@/shared/components/ChildFilter';
import { MAX_CONTENT_WIDTH, SCREEN_PADDING } from '@/shared/theme/metrics';
import { SwitchRow } from '@/shared/ui/SwitchRow';

export interface ExportOptionsProps {
  childOptions: Child[];
  childId: string | null;
  onSelectChild: (childId: string | null) => void;
  /** 0 when there is no whole-family sheet to offer. */
  familyTimetableCount: number;
  isWholeFamily: boolean;
  onChangeWholeFamily: (isOn: boolean) => void;
}

export function ExportOptions({
  childOptions,
  childId,
  onSelectChild,
  familyTimetableCount,
  isWholeFamily,
  onChangeWholeFamily,
}: ExportOptionsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.options}>
      {familyTimetableCount > 0 && (
        <View style={styles.switchRow}>
          <SwitchRow
            label={t('exportSheet.wholeFamily')}
            description={t('exportSheet.wholeFamilyDescription', { timetableCount: familyTimetableCount })}
            isOn={isWholeFamily}
            onChange={onChangeWholeFamily}
          />
        </View>
      )}
      {childOptions.length > 0 && <ChildFilter options={childOptions} selectedId={childId} onSelect={onSelectChild} />}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH, paddingBottom: 8 },
  switchRow: { paddingHorizontal: SCREEN_PADDING },
});
