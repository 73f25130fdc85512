import { useTranslation } from 'react-i18next';
import { areRangesEqual, getDuration, type TimeRange } from '@/domain/time';
import { useErrorToast } from '@/shared/hooks/use-error-toast';
import { useUndoToast } from '@/shared/hooks/use-undo-toast';
import { useFormatters } from '@/shared/i18n/FormattersProvider';
import { useActions } from '@/store/store-context';

export interface BlockRange extends TimeRange {
  id: string;
}

/** Returns a function that saves a move or a resize, and shows Undo or the reason for a refusal. It never rejects. */
export function useRangeChange(): (origin: BlockRange, range: TimeRange) => Promise<void> {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormatters();
  const actions = useActions();
  const showUndoToast = useUndoToast();
  const showErrorToast = useErrorToast();

  return async (origin, range) => {
    if (areRangesEqual(origin, range)) return;
    const textKey = getDuration(origin) === getDuration(range) ? 'grid.moved' : 'grid.resized';
    const offerUndo = (): void =>
      showUndoToast(t(textKey, { timeRange: formatTimeRange(range) }), () => actions.setBlockRange(origin.id, origin));
    await actions.setBlockRange(origin.id, range).then(offerUndo, showErrorToast);
  };
}
