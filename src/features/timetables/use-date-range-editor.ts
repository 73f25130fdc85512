import { useState } from 'react';
import { parseRecord } from '@/domain/field-schemas';
import { excludedDateRangeSchema, type ExcludedDateRange } from '@/domain/schemas';
import { useForm, type Form } from '@/shared/forms/use-form';
import { useToday } from '@/shared/hooks/ClockProvider';
import { useDiscardConfirmation } from '@/shared/ui/use-discard-confirmation';

interface DateRangeEditor {
  isOpen: boolean;
  hasChanges: boolean;
  form: Form<ExcludedDateRange>;
  /** A `rangeIndex` equal to the number of ranges starts a new one. */
  openRange(rangeIndex: number): void;
  submitRange(): void;
  closeRange(): Promise<void>;
}

/** Edits one of `ranges` at a time, and passes the valid result to `onChange` in date order. */
export function useDateRangeEditor(
  ranges: ExcludedDateRange[],
  onChange: (ranges: ExcludedDateRange[]) => void,
): DateRangeEditor {
  const today = useToday();
  const confirmDiscard = useDiscardConfirmation();
  const blankRange = { startDate: today, endDate: today, label: '' };
  const form = useForm(() => blankRange);
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const isOpen = editedIndex !== null;

  return {
    isOpen,
    hasChanges: isOpen && form.hasChanges,
    form,
    openRange: (rangeIndex) => {
      form.resetValues(ranges[rangeIndex] ?? blankRange);
      setEditedIndex(rangeIndex);
    },
    submitRange: form.createSubmitHandler(async () => {
      const otherRanges = ranges.filter((_, index) => index !== editedIndex);
      const nextRanges = [...otherRanges, parseRecord(excludedDateRangeSchema, form.values)];
      onChange(nextRanges.sort((first, second) => first.startDate.localeCompare(second.startDate)));
      setEditedIndex(null);
    }),
    closeRange: async () => {
      if (!form.hasChanges || (await confirmDiscard())) setEditedIndex(null);
    },
  };
}
