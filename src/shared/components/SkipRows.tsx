import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SkipInput } from '@/domain/blocks';
import type { LocalDate } from '@/domain/local-date';
import { listOccurrences, type Occurrence } from '@/domain/occurrences';
import type { AppData } from '@/domain/schemas';
import { useToday } from '@/shared/hooks/ClockProvider';
import { useFormatters } from '@/shared/i18n/FormattersProvider';
import { RowGroup } from '@/shared/ui/Card';
import { ListRow } from '@/shared/ui/ListRow';

interface SkipRowsProps {
  appData: AppData;
  blockId: string;
  date: LocalDate;
  isDisabled?: boolean;
  onSelect: (input: SkipInput) => void;
}

/** Offers to skip or restore one occurrence, and all of the same child's occurrences on `date`. */
export function SkipRows({ appData, blockId, date, isDisabled, onSelect }: SkipRowsProps): ReactNode {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const today = useToday();
  const occurrences = listOccurrences(appData, date);
  const occurrence = occurrences.find(({ block }) => block.id === blockId);
  if (!occurrence) return null;

  const { child, isSkipped } = occurrence;
  const similarOccurrences = occurrences.filter((other) => other.child === child && other.isSkipped === isSkipped);
  const params = { name: child.name, date: formatShortDate(date, today) };
  const icon = isSkipped ? 'undo' : 'skip';
  const selectOccurrences = (selection: Occurrence[]): void =>
    onSelect({ blockIds: selection.map(({ block }) => block.id), date, isSkipped: !isSkipped });

  return (
    <RowGroup>
      <ListRow
        icon={icon}
        label={t(isSkipped ? 'skip.restoreOne' : 'skip.skipOne', params)}
        trailing={null}
        isDisabled={isDisabled}
        onPress={() => selectOccurrences([occurrence])}
      />
      {similarOccurrences.length > 1 && (
        <ListRow
          icon={icon}
          label={t(isSkipped ? 'skip.restoreAll' : 'skip.skipAll', params)}
          trailing={null}
          isDisabled={isDisabled}
          onPress={() => selectOccurrences(similarOccurrences)}
        />
      )}
    </RowGroup>
  );
}
