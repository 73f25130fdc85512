import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LEAD_OPTIONS_MIN, type LeadMin } from '@/domain/schemas';
import { Chip, ChipGroup } from '@/shared/ui/Chip';

/** Six chips do not fit one row on a small phone. */
const OPTION_ROWS = [[null, ...LEAD_OPTIONS_MIN.slice(0, 2)], LEAD_OPTIONS_MIN.slice(2)];

export function formatLead(t: TFunction, leadMin: LeadMin | null): string {
  return leadMin === null ? t('editor.leadOff') : t('editor.leadBefore', { minutes: leadMin });
}

interface LeadChipsProps {
  leadMin: LeadMin | null;
  isDisabled?: boolean;
  onSelect: (leadMin: LeadMin | null) => void;
}

export function LeadChips({ leadMin, isDisabled, onSelect }: LeadChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      {OPTION_ROWS.map((options, rowIndex) => (
        <ChipGroup key={rowIndex}>
          {options.map((option) => (
            <Chip
              key={option ?? 'off'}
              label={option === null ? t('editor.leadOff') : t('time.minutes', { minutes: option })}
              isSelected={option === leadMin}
              isDisabled={isDisabled}
              isStretched
              onPress={() => onSelect(option)}
            />
          ))}
        </ChipGroup>
      ))}
    </View>
  );
}
