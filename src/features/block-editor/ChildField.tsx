import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BlockFormValues } from '@/domain/block-form';
import { ChildChips } from '@/shared/components/ChildChips';
import type { Form } from '@/shared/forms/use-form';
import { ChipGroup } from '@/shared/ui/Chip';
import { Field } from '@/shared/ui/Field';
import { TextField } from '@/shared/ui/TextField';
import { useAppData } from '@/store/store-context';

interface ChildFieldProps {
  form: Form<BlockFormValues>;
  onSelect: (changes: Pick<BlockFormValues, 'childId'>) => void;
}

export function ChildField({ form: { values, fieldErrors, updateValues }, onSelect }: ChildFieldProps): ReactNode {
  const { t } = useTranslation();
  const children = useAppData((appData) => appData.children);

  if (values.newChildName !== null) {
    return (
      <TextField
        label={t('editor.newChild')}
        value={values.newChildName}
        error={fieldErrors.newChildName}
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={(newChildName) => updateValues({ newChildName })}
      />
    );
  }
  return (
    <Field label={t('editor.child')} error={fieldErrors.childId}>
      <ChipGroup>
        <ChildChips options={children} selectedId={values.childId} onSelect={(childId) => onSelect({ childId })} />
      </ChipGroup>
    </Field>
  );
}
