import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { Child } from '@/domain/schemas';
import { SCREEN_PADDING } from '@/shared/theme/metrics';
import { Chip, CHIP_INSET } from '@/shared/ui/Chip';
import { ChildChips } from './ChildChips';

interface ChildFilterProps {
  options: Child[];
  /** `null` selects every child. */
  selectedId: string | null;
  onSelect: (childId: string | null) => void;
}

export function ChildFilter({ options, selectedId, onSelect }: ChildFilterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <Chip label={t('common.all')} isSelected={selectedId === null} onPress={() => onSelect(null)} />
      <ChildChips options={options} selectedId={selectedId} onSelect={onSelect} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: SCREEN_PADDING - CHIP_INSET },
});
