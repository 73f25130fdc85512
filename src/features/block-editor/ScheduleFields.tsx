import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BlockFormValues } from '@/domain/block-form';
import { getById } from '@/domain/collections';
import { suggestDurations } from '@/domain/suggestions';
import {
  areRangesEqual,
  getDuration,
  MIN_BLOCK_DURATION_MIN,
  MINUTES_PER_DAY,
  moveRangeStart,
  type TimeRange,
} from '@/domain/time';
import { TimeRangeField } from '@/shared/components/TimeRangeField';
import { WeekdayChips } from '@/shared/components/WeekdayChips';
import type { Form } from '@/shared/forms/use-form';
import { useFormatters } from '@/shared/i18n/FormattersProvider';
import { Chip, ChipGroup } from '@/shared/ui/Chip';
import { Field } from '@/shared/ui/Field';
import { useAppData, useTimetableBlocks } from '@/store/store-context';

interface ScheduleFieldsProps {
  form: Form<BlockFormValues>;
  allowsMultipleDays: boolean;
}

export function ScheduleFields({
  form: { values, fieldErrors, updateValues },
  allowsMultipleDays,
}: ScheduleFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { timetableId, weekdays, startMin, endMin } = values;
  const timetable = useAppData((appData) => getById(appData.timetables, timetableId));
  const durations = suggestDurations(useTimetableBlocks(timetableId));
  const range = { startMin, endMin };
  // Midnight can cut a moved range short. The next move then restores the duration from before the cut.
  const [uncutRange, setUncutRange] = useState(range);

  function changeTime(edge: keyof TimeRange, minute: number): void {
    if (edge === 'endMin') return updateValues({ endMin: minute });
    const sourceRange = areRangesEqual(range, moveRangeStart(uncutRange, startMin)) ? uncutRange : range;
    setUncutRange(sourceRange);
    updateValues(moveRangeStart(sourceRange, minute));
  }

  return (
    <>
      <Field label={t(allowsMultipleDays ? 'editor.days' : 'editor.day')} error={fieldErrors.weekdays}>
        <WeekdayChips
          options={timetable.weekdays}
          selectedWeekdays={weekdays}
          allowsMultiple={allowsMultipleDays}
          onChange={(nextWeekdays) => updateValues({ weekdays: nextWeekdays })}
        />
      </Field>
      <View style={styles.times}>
        <TimeRangeField
          labels={{ startMin: t('editor.start'), endMin: t('editor.end') }}
          range={range}
          minDurationMin={MIN_BLOCK_DURATION_MIN}
          allowsAnyMinute={timetable.allowExactTimes}
          error={fieldErrors.endMin}
          onChange={changeTime}
        />
        <ChipGroup>
          {durations.map((durationMin) => (
            <Chip
              key={durationMin}
              label={formatDuration(durationMin)}
              isSelected={durationMin === getDuration(range)}
              isDisabled={startMin + durationMin > MINUTES_PER_DAY}
              isStretched
              onPress={() => updateValues({ endMin: startMin + durationMin })}
            />
          ))}
        </ChipGroup>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  times: { gap: 6 },
});
