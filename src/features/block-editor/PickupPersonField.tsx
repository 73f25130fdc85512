import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { suggestPickupPersons } from '@/domain/suggestions';
import { Chip, ChipGroup } from '@/shared/ui/Chip';
import { TextField } from '@/shared/ui/TextField';
import { useAppData } from '@/store/store-context';

interface PickupPersonFieldProps {
  value: string | null;
  error: string | undefined;
  onChange: (name: string | null) => void;
}

/** Free text, with the names already in use as chips. */
export function PickupPersonField({ value, error, onChange }: PickupPersonFieldProps): ReactNode {
  const { t } = useTranslation();
  const names = suggestPickupPersons(useAppData((appData) => appData.blocks));
  return (
    <>
      <TextField
        label={t('editor.pickupPerson')}
        value={value ?? ''}
        error={error}
        autoCapitalize="words"
        onChangeText={onChange}
      />
      <ChipGroup>
        {names.map((name) => (
          <Chip
            key={name}
            label={name}
            isSelected={name === value}
            onPress={() => onChange(name === value ? null : name)}
          />
        ))}
      </ChipGroup>
    </>
  );
}
