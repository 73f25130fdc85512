import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { groupByKey } from '@/domain/collections';
import { sortByName } from '@/domain/text';
import { useTheme } from '@/shared/theme/theme-context';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { EmptyState } from '@/shared/ui/EmptyState';
import { ListRow } from '@/shared/ui/ListRow';
import { useAppData } from '@/store/store-context';

interface SubjectListProps {
  onAdd: () => void;
  onEdit: (subjectId: string) => void;
}

export function SubjectList({ onAdd, onEdit }: SubjectListProps): ReactNode {
  const { t } = useTranslation();
  const { subjectFills } = useTheme();
  const subjects = useAppData((appData) => appData.subjects);
  const blocks = useAppData((appData) => appData.blocks);
  const blocksBySubjectId = groupByKey(blocks, (block) => block.subjectId);

  if (subjects.length === 0) {
    return (
      <EmptyState illustration="books" title={t('subjects.emptyTitle')} message={t('subjects.emptyMessage')}>
        <Button icon="add" label={t('subjects.add')} onPress={onAdd} />
      </EmptyState>
    );
  }
  return (
    <Card>
      {sortByName(subjects).map((subject) => (
        <ListRow
          key={subject.id}
          label={subject.name}
          labelVariant="button"
          value={t('common.classCount', { count: blocksBySubjectId.get(subject.id)?.length ?? 0 })}
          leading={<View style={[styles.swatch, { backgroundColor: subjectFills[subject.colorKey] }]} />}
          onPress={() => onEdit(subject.id)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 28, height: 28, borderRadius: 8 },
});
