import type { ReactNode } from 'react';
import { sortWeekdays, WEEKDAYS, type Weekday } from '@/domain/weekdays';
import { useFormatters } from '@/shared/i18n/FormattersProvider';
import { Chip, ChipGroup } from '@/shared/ui/Chip';
import { useAppData } from '@/store/store-context';

interface WeekdayChipsProps {
  options: readonly Weekday[];
  selectedWeekdays: Weekday[];
  allowsMultiple: boolean;
  onChange: (weekdays: Weekday[]) => void;
}

export function WeekdayChips({ options, selectedWeekdays, allowsMultiple, onChange }: WeekdayChipsProps): ReactNode {
  const { formatWeekday } = useFormatters();
  const weekStart = useAppData((appData) => appData.settings.weekStart);

  function toggleWeekday(toggledWeekday: Weekday): Weekday[] {
    if (selectedWeekdays.includes(toggledWeekday))
      return selectedWeekdays.filter((weekday) => weekday !== toggledWeekday);
    return WEEKDAYS.filter((weekday) => weekday === toggledWeekday || selectedWeekdays.includes(weekday));
  }

  return (
    <ChipGroup>
      {sortWeekdays(options, weekStart).map((weekday) => (
        <Chip
          key={weekday}
          role={allowsMultiple ? 'checkbox' : 'radio'}
          label={formatWeekday(weekday, 'abbreviated')}
          isSelected={selectedWeekdays.includes(weekday)}
          isStretched
          onPress={() => onChange(allowsMultiple ? toggleWeekday(weekday) : [weekday])}
        />
      ))}
    </ChipGroup>
  );
}
