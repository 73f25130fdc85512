import { useTranslation } from 'react-i18next';
import { findById } from '@/domain/collections';
import { useDialog } from '@/shared/ui/DialogProvider';
import { useStores } from '@/store/store-context';

const REFERENCE_FIELDS = { children: 'childId', subjects: 'subjectId' } as const;

/** Returns a function that asks whether to delete a child or a subject, and states how many blocks go with it. */
export function useCascadeConfirmation(
  collection: keyof typeof REFERENCE_FIELDS,
): (record: { id: string; name: string }) => Promise<boolean> {
  const { t } = useTranslation();
  const { appStore } = useStores();
  const showDialog = useDialog();

  return ({ id, name }) => {
    const { blocks, timetables } = appStore.getState().appData;
    const affectedBlocks = blocks.filter((block) => block[REFERENCE_FIELDS[collection]] === id);
    const timetableIds = new Set(affectedBlocks.map((block) => block.timetableId));
    const onlyTimetable = timetableIds.size === 1 ? findById(timetables, [...timetableIds][0]) : undefined;
    const params = {
      count: affectedBlocks.length,
      timetables: onlyTimetable?.name ?? t('common.timetableCount', { count: timetableIds.size }),
    };
    return showDialog({
      title: t(`${collection}.deleteTitle`, { name }),
      message: params.count > 0 ? t(`${collection}.deleteMessage`, params) : t('common.deleteUnusedMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
  };
}
