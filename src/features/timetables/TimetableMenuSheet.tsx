import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getById } from '@/domain/collections';
import { useForm } from '@/shared/forms/use-form';
import type { RootScreenProps } from '@/shared/navigation';
import { BottomSheet } from '@/shared/ui/BottomSheet';
import { RowGroup } from '@/shared/ui/Card';
import { useDialog } from '@/shared/ui/DialogProvider';
import { ListRow } from '@/shared/ui/ListRow';
import { useToast } from '@/shared/ui/ToastProvider';
import { useBottomSheet } from '@/shared/ui/use-bottom-sheet';
import { useActions, useInitialAppData, useTimetableBlocks } from '@/store/store-context';

export function TimetableMenuSheet({ navigation, route }: RootScreenProps<'TimetableMenu'>): ReactNode {
  const { timetableId } = route.params;
  const { t } = useTranslation();
  const actions = useActions();
  const { showToast } = useToast();
  const showDialog = useDialog();
  const { createSubmitHandler, formError } = useForm(() => ({}));
  const sheet = useBottomSheet();
  const { name } = getById(useInitialAppData().timetables, timetableId);
  const blockCount = useTimetableBlocks(timetableId).length;

  function openRoute(routeName: 'RenameTimetable' | 'TimetableSettings' | 'Export'): void {
    sheet.closeSheet(() => navigation.replace(routeName, { timetableId }));
  }

  const duplicateTimetable = createSubmitHandler(async () => {
    await actions.duplicateTimetable({ sourceId: timetableId, nameSuffix: t('timetables.copySuffix') });
    showToast({ text: t('timetables.duplicated') });
    sheet.closeSheet();
  });

  const deleteTimetable = createSubmitHandler(async () => {
    const isConfirmed = await showDialog({
      title: t('timetables.deleteTitle', { name }),
      message: blockCount > 0 ? t('timetables.deleteMessage', { count: blockCount }) : t('common.deleteUnusedMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await actions.deleteTimetable(timetableId);
    sheet.closeSheet();
  });

  return (
    <BottomSheet controller={sheet} title={name} error={formError}>
      <RowGroup>
        <ListRow
          icon="edit"
          label={t('timetables.rename')}
          trailing={null}
          onPress={() => openRoute('RenameTimetable')}
        />
        <ListRow icon="copy" label={t('timetables.duplicate')} trailing={null} onPress={duplicateTimetable} />
        <ListRow icon="share" label={t('common.export')} trailing={null} onPress={() => openRoute('Export')} />
        <ListRow
          icon="tune"
          label={t('timetableSettings.title')}
          trailing={null}
          onPress={() => openRoute('TimetableSettings')}
        />
        <ListRow icon="delete" label={t('common.delete')} trailing={null} isDestructive onPress={deleteTimetable} />
      </RowGroup>
    </BottomSheet>
  );
}
