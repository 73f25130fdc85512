import { useTranslation } from 'react-i18next';
import type { TimetableConflict } from '@/domain/timetable-conflicts';
import { useFormatters } from '@/shared/i18n/FormattersProvider';
import { useDialog } from '@/shared/ui/DialogProvider';
import { useToday } from './ClockProvider';

/** Returns a function that offers the resolution of each conflict in turn, and resolves to whether all were accepted. */
export function useConflictConfirmation(): (conflicts: TimetableConflict[]) => Promise<boolean> {
  const { t } = useTranslation();
  const { formatDateRange, formatShortDate } = useFormatters();
  const today = useToday();
  const showDialog = useDialog();

  function describeResolution({ otherTimetable: { name }, resolution }: TimetableConflict): string {
    switch (resolution.type) {
      case 'excludeDates':
        return t('timetableSettings.excludeDatesMessage', { name, dates: formatDateRange(resolution.range, today) });
      case 'setEndDate':
        return t('timetableSettings.setEndDateMessage', { name, date: formatShortDate(resolution.endDate, today) });
      case 'deactivate':
        return t('timetableSettings.deactivateMessage', { name });
    }
  }

  return async (conflicts) => {
    for (const conflict of conflicts) {
      const isConfirmed = await showDialog({
        title: t('timetableSettings.conflictTitle', { name: conflict.otherTimetable.name }),
        message: describeResolution(conflict),
        confirmLabel: t(`timetableSettings.${conflict.resolution.type}`),
      });
      if (!isConfirmed) return false;
    }
    return true;
  };
}
