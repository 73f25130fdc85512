import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BlockFormValues } from '@/domain/block-form';
import { findByName } from '@/domain/text';
import type { Form } from '@/shared/forms/use-form';
import { useTheme } from '@/shared/theme/theme-context';
import { Chip, ChipGroup } from '@/shared/ui/Chip';
import { Field } from '@/shared/ui/Field';
import { Icon } from '@/shared/ui/Icon';
import { TextField } from '@/shared/ui/TextField';
import { useAppData } from '@/store/store-context';

interface SubjectFieldProps {
  form: Form<BlockFormValues>;
  onSelect: (changes: Pick<BlockFormValues, 'subjectId' | 'newSubjectName'>) => void;
}

/** The chips are in creation order and keep their width when selected, so that each stays where the thumb expects. */
export function SubjectField({ form: { values, fieldErrors, updateValues }, onSelect }: SubjectFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors, subjectFills, subjectTexts } = useTheme();
  const subjects = useAppData((appData) => appData.subjects);
  const selectSubject = (subjectId: string): void => onSelect({ subjectId, newSubjectName: null });

  function selectExistingSubject(): void {
    const existingSubject = findByName(subjects, values.newSubjectName ?? '');
    if (existingSubject) selectSubject(existingSubject.id);
  }

  return (
    <>
      {subjects.length > 0 && (
        <Field label={t('editor.subject')} error={fieldErrors.subjectId}>
          <ChipGroup>
            {subjects.map(({ id, name, colorKey }) => (
              <Chip
                key={id}
                label={name}
                tint={{ fill: subjectFills[colorKey], text: subjectTexts[colorKey] }}
                isSelected={id === values.subjectId}
                onPress={() => selectSubject(id)}
              />
            ))}
            {values.newSubjectName === null && (
              <Chip
                role="button"
                label={t('editor.newSubject')}
                leading={<Icon name="add" size={16} color="accentText" />}
                tint={{ fill: colors.accentSurface, text: colors.accentText }}
                onPress={() => onSelect({ subjectId: '', newSubjectName: '' })}
              />
            )}
          </ChipGroup>
        </Field>
      )}
      {values.newSubjectName !== null && (
        <TextField
          label={t('editor.newSubject')}
          placeholder={t('subjects.namePlaceholder')}
          value={values.newSubjectName}
          error={fieldErrors.newSubjectName}
          autoFocus
          onChangeText={(newSubjectName) => updateValues({ newSubjectName })}
          onSubmitEditing={selectExistingSubject}
        />
      )}
    </>
  );
}
