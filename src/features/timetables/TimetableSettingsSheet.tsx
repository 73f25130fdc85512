import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createId } from 'uuid';
import { findById } from '@/domain/collections';
import { TIMETABLE_DEFAULTS, type TimetableInput } from '@/domain/timetables';
import { useForm } from '@/shared/forms/use-form';
import type { RootScreenProps } from '@/shared/navigation';
import { BottomSheet } from '@/shared/ui/BottomSheet';
import { useBottomSheet } from '@/shared/ui/use-bottom-sheet';
import { useActions, useInitialAppData } from '@/store/store-context';
import { DateRangeFields } from './DateRangeFields';
import { TimetableDateFields } from './TimetableDateFields';
import { TimetableFields } from './TimetableFields';
import { useDateRangeEditor } from './use-date-range-editor';
import { useReviewConfirmation } from './use-review-confirmation';

export function TimetableSettingsSheet({ navigation, route }: RootScreenProps<'TimetableSettings'>): ReactNode {
  const { t } = useTranslation();
  const actions = useActions();
  const confirmReview = useReviewConfirmation();
  const { children, timetables } = useInitialAppData();
  const storedTimetable = findById(timetables, route.params?.timetableId);

  function createBlankTimetable(): TimetableInput {
    const onlyChild = children.length === 1 ? children[0] : undefined;
    const name = onlyChild && timetables.length === 0 ? t('timetables.defaultName', { name: onlyChild.name }) : '';
    return { ...TIMETABLE_DEFAULTS, id: createId(), name, defaultChildId: onlyChild?.id ?? null };
  }

  const form = useForm<TimetableInput>(() => storedTimetable ?? createBlankTimetable());
  const rangeEditor = useDateRangeEditor(form.values.excludedDateRanges, (excludedDateRanges) =>
    form.updateValues({ excludedDateRanges }),
  );
  const [isEditingDates, setIsEditingDates] = useState(false);
  const sheet = useBottomSheet({ hasChanges: form.hasChanges || rangeEditor.hasChanges });

  const saveTimetable = form.createSubmitHandler(async () => {
    if (!(await confirmReview(actions.reviewTimetable(form.values)))) return;
    await actions.saveTimetable(form.values, { isConfirmed: true });
    sheet.closeSheet(storedTimetable ? undefined : () => navigation.replace('Grid', { timetableId: form.values.id }));
  });

  if (rangeEditor.isOpen) {
    return (
      <BottomSheet
        controller={sheet}
        title={t('dates.daysOff')}
        onBack={rangeEditor.closeRange}
        onSave={rangeEditor.submitRange}
        saveLabel={t('common.done')}
      >
        <DateRangeFields form={rangeEditor.form} />
      </BottomSheet>
    );
  }
  if (isEditingDates) {
    return (
      <BottomSheet
        controller={sheet}
        title={t('dates.title')}
        onBack={() => setIsEditingDates(false)}
        onSave={saveTimetable}
        error={form.formError}
      >
        <TimetableDateFields form={form} onEditRange={rangeEditor.openRange} />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      controller={sheet}
      title={t(storedTimetable ? 'timetableSettings.title' : 'timetables.newTitle')}
      onSave={saveTimetable}
      error={form.formError}
    >
      <TimetableFields form={form} onEditDates={() => setIsEditingDates(true)} />
    </BottomSheet>
  );
}
