import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getById } from '@/domain/collections';
import { useForm } from '@/shared/forms/use-form';
import type { RootScreenProps } from '@/shared/navigation';
import { BottomSheet } from '@/shared/ui/BottomSheet';
import { TextField } from '@/shared/ui/TextField';
import { useBottomSheet } from '@/shared/ui/use-bottom-sheet';
import { useActions, useInitialAppData } from '@/store/store-context';

export function RenameTimetableSheet({ route }: RootScreenProps<'RenameTimetable'>): ReactNode {
  const { t } = useTranslation();
  const actions = useActions();
  const { timetables } = useInitialAppData();
  const form = useForm(() => getById(timetables, route.params.timetableId));
  const sheet = useBottomSheet({ hasChanges: form.hasChanges });

  const saveName = form.createSubmitHandler(async () => {
    await actions.saveTimetable(form.values);
    sheet.closeSheet();
  });

  return (
    <BottomSheet controller={sheet} title={t('timetables.renameTitle')} onSave={saveName} error={form.formError}>
      <TextField
        label={t('common.name')}
        value={form.values.name}
        error={form.fieldErrors.name}
        autoFocus
        onChangeText={(name) => form.updateValues({ name })}
        onSubmitEditing={saveName}
      />
    </BottomSheet>
  );
}
