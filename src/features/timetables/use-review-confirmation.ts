import { useTranslation } from 'react-i18next';
import { getBlockDetails } from '@/domain/block-details';
import type { Block } from '@/domain/schemas';
import { compareByStart } from '@/domain/time';
import type { TimetableReview } from '@/domain/timetables';
import { useConflictConfirmation } from '@/shared/hooks/use-conflict-confirmation';
import { useFormatters } from '@/shared/i18n/FormattersProvider';
import { joinParts } from '@/shared/i18n/join-parts';
import type { Message } from '@/shared/ui/Banner';
import type { DialogOptions } from '@/shared/ui/Dialog';
import { useDialog } from '@/shared/ui/DialogProvider';
import { useInitialAppData } from '@/store/store-context';

/** Returns a function that shows each consequence of a timetable save, and resolves to whether all were accepted. */
export function useReviewConfirmation(): (review: TimetableReview) => Promise<boolean> {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const confirmConflicts = useConflictConfirmation();
  const appData = useInitialAppData();
  const showDialog = useDialog();

  function describeBlocks(blocks: Block[]): Message[] {
    return [...blocks]
      .sort((first, second) => first.weekday - second.weekday || compareByStart(first, second))
      .map((block) => getBlockDetails(appData, block))
      .map(({ block, child, subject }) => ({
        text: joinParts([subject.name, child.name], ' · '),
        detail: formatDayAndTime(block, 'wide'),
      }));
  }

  function createOffStepDialog(blocks: Block[]): DialogOptions {
    return {
      title: t('timetableSettings.offStepTitle'),
      message: t('timetableSettings.offStepMessage', { count: blocks.length }),
      items: describeBlocks(blocks),
      cancelLabel: t('common.ok'),
    };
  }

  function createOutOfRangeDialog(blocks: Block[]): DialogOptions {
    return {
      title: t('timetableSettings.outOfRangeTitle', { count: blocks.length }),
      message: t('timetableSettings.outOfRangeMessage', { count: blocks.length }),
      items: describeBlocks(blocks),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    };
  }

  return async ({ offStepBlocks, outOfRangeBlocks, conflicts }) => {
    if (offStepBlocks.length > 0) return showDialog(createOffStepDialog(offStepBlocks));
    if (outOfRangeBlocks.length > 0 && !(await showDialog(createOutOfRangeDialog(outOfRangeBlocks)))) return false;
    return confirmConflicts(conflicts);
  };
}
