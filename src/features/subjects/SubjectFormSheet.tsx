import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createId } from 'uuid';
import { findById } from '@/domain/collections';
import { findLeastUsedColor, SUBJECT_COLOR_KEYS } from '@/domain/palette';
import type { Subject } from '@/domain/schemas';
import type { SubjectInput } from '@/domain/subjects';
import { useForm } from '@/shared/forms/use-form';
import { useCascadeConfirmation } from '@/shared/hooks/use-cascade-confirmation';
import type { RootScreenProps } from '@/shared/navigation';
import { useTheme } from '@/shared/theme/theme-context';
import { BottomSheet } from '@/shared/ui/BottomSheet';
import { Button } from '@/shared/ui/Button';
import { ColorPicker } from '@/shared/ui/ColorPicker';
import { TextField } from '@/shared/ui/TextField';
import { useBottomSheet } from '@/shared/ui/use-bottom-sheet';
import { useActions, useInitialAppData } from '@/store/store-context';

function createBlankSubject(subjects: Subject[]): SubjectInput {
  return { id: createId(), name: '', colorKey: findLeastUsedColor(SUBJECT_COLOR_KEYS, subjects) };
}

export function SubjectFormSheet({ route }: RootScreenProps<'SubjectForm'>): ReactNode {
  const { t } = useTranslation();
  const { subjectFills, subjectTexts } = useTheme();
  const actions = useActions();
  const confirmCascade = useCascadeConfirmation('subjects');
  const { subjects } = useInitialAppData();
  const storedSubject = findById(subjects, route.params?.subjectId);
  const form = useForm<SubjectInput>(() => storedSubject ?? createBlankSubject(subjects));
  const sheet = useBottomSheet({ hasChanges: form.hasChanges });
  const { values } = form;

  const saveSubject = form.createSubmitHandler(async () => {
    await actions.saveSubject(values);
    sheet.closeSheet();
  });

  const deleteSubject = form.createSubmitHandler(async () => {
    if (!storedSubject || !(await confirmCascade(storedSubject))) return;
    await actions.deleteSubject(storedSubject.id);
    sheet.closeSheet();
  });

  return (
    <BottomSheet
      controller={sheet}
      title={t(storedSubject ? 'subjects.edit' : 'subjects.add')}
      onSave={saveSubject}
      error={form.formError}
      footer={
        storedSubject && (
          <Button variant="dangerSecondary" icon="delete" label={t('common.delete')} onPress={deleteSubject} />
        )
      }
    >
      <TextField
        label={t('common.name')}
        placeholder={t('subjects.namePlaceholder')}
        value={values.name}
        error={form.fieldErrors.name}
        autoFocus={!storedSubject}
        onChangeText={(name) => form.updateValues({ name })}
      />
      <ColorPicker
        colorKeys={SUBJECT_COLOR_KEYS}
        fills={subjectFills}
        checkColor={subjectTexts[values.colorKey]}
        value={values.colorKey}
        onChange={(colorKey) => form.updateValues({ colorKey })}
      />
    </BottomSheet>
  );
}
