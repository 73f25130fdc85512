import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { groupByKey } from '@/domain/collections';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { EmptyState } from '@/shared/ui/EmptyState';
import { ListRow } from '@/shared/ui/ListRow';
import { useAppData } from '@/store/store-context';
import { ChildAvatar } from './ChildAvatar';

interface ChildListProps {
  onAdd: () => void;
  onEdit: (childId: string) => void;
}

export function ChildList({ onAdd, onEdit }: ChildListProps): ReactNode {
  const { t } = useTranslation();
  const children = useAppData((appData) => appData.children);
  const blocks = useAppData((appData) => appData.blocks);
  const blocksByChildId = groupByKey(blocks, (block) => block.childId);

  if (children.length === 0) {
    return (
      <EmptyState illustration="eggs" title={t('children.emptyTitle')} message={t('children.emptyMessage')}>
        <Button icon="add" label={t('children.add')} onPress={onAdd} />
      </EmptyState>
    );
  }
  return (
    <Card>
      {children.map((child) => (
        <ListRow
          key={child.id}
          label={child.name}
          labelVariant="button"
          description={t('common.classCount', { count: blocksByChildId.get(child.id)?.length ?? 0 })}
          leading={<ChildAvatar child={child} size="medium" />}
          onPress={() => onEdit(child.id)}
        />
      ))}
    </Card>
  );
}
