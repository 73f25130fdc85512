import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getDayRange } from '@/domain/block-rules';
import { MIN_DAY_RANGE_MIN, MINUTES_PER_HOUR } from '@/domain/time';
import type { TimetableInput } from '@/domain/timetables';
import { WEEKDAYS } from '@/domain/weekdays';
import { ChildChips } from '@/shared/components/ChildChips';
import { TimeRangeField } from '@/shared/components/TimeRangeField';
import { WeekdayChips } from '@/shared/components/WeekdayChips';
import type { Form } from '@/shared/forms/use-form';
import { useToday } from '@/shared/hooks/ClockProvider';
import { useFormatters } from '@/shared/i18n/FormattersProvider';
import { RowGroup } from '@/shared/ui/Card';
import { Chip, ChipGroup } from '@/shared/ui/Chip';
import { Field, FieldError } from '@/shared/ui/Field';
import { ListRow } from '@/shared/ui/ListRow';
import { SwitchRow } from '@/shared/ui/SwitchRow';
import { TextField } from '@/shared/ui/TextField';
import { useAppData } from '@/store/store-context';

const EXAMPLE_EXACT_TIME_MIN = 8 * MINUTES_PER_HOUR + 55;

function useDatesSummary({ startDate, endDate, excludedDateRanges }: TimetableInput): string {
  const { t } = useTranslation();
  const { formatDateRange, formatShortDate } = useFormatters();
  const today = useToday();
  if (startDate !== null && endDate !== null) return formatDateRange({ startDate, endDate }, today);
  if (startDate !== null) return t('dates.from', { date: formatShortDate(startDate, today) });
  if (endDate !== null) return t('dates.until', { date: formatShortDate(endDate, today) });
  return excludedDateRanges.length > 0
    ? t('dates.rangeCount', { count: excludedDateRanges.length })
    : t('dates.everyWeek');
}

interface TimetableFieldsProps {
  form: Form<TimetableInput>;
  onEditDates: () => void;
}

export function TimetableFields({
  form: { values, fieldErrors, updateValues },
  onEditDates,
}: TimetableFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const children = useAppData((appData) => appData.children);
  const datesSummary = useDatesSummary(values);

  return (
    <>
      <TextField
        label={t('common.name')}
        placeholder={t('timetableSettings.namePlaceholder')}
        value={values.name}
        error={fieldErrors.name}
        onChangeText={(name) => updateValues({ name })}
      />
      <Field label={t('timetableSettings.days')} error={fieldErrors.weekdays}>
        <WeekdayChips
          options={WEEKDAYS}
          selectedWeekdays={values.weekdays}
          allowsMultiple
          onChange={(weekdays) => updateValues({ weekdays })}
        />
      </Field>
      <TimeRangeField
        labels={{ startMin: t('timetableSettings.dayStart'), endMin: t('timetableSettings.dayEnd') }}
        range={getDayRange(values)}
        minDurationMin={MIN_DAY_RANGE_MIN}
        error={fieldErrors.dayEndMin}
        onChange={(edge, minute) => updateValues(edge === 'startMin' ? { dayStartMin: minute } : { dayEndMin: minute })}
      />
      {children.length > 0 && (
        <Field label={t('timetableSettings.defaultChild')}>
          <ChipGroup>
            <Chip
              label={t('common.none')}
              isSelected={values.defaultChildId === null}
              onPress={() => updateValues({ defaultChildId: null })}
            />
            <ChildChips
              options={children}
              selectedId={values.defaultChildId}
              onSelect={(defaultChildId) => updateValues({ defaultChildId })}
            />
          </ChipGroup>
        </Field>
      )}
      <RowGroup>
        <SwitchRow
          label={t('timetableSettings.inUse')}
          description={t('timetableSettings.inUseDescription')}
          isOn={values.isActive}
          onChange={(isActive) => updateValues({ isActive })}
        />
        <>
          <ListRow label={t('dates.title')} value={datesSummary} onPress={onEditDates} />
          <FieldError message={fieldErrors.endDate} />
        </>
        <SwitchRow
          label={t('timetableSettings.exactTimes')}
          description={t('timetableSettings.exactTimesDescription', { time: formatTime(EXAMPLE_EXACT_TIME_MIN) })}
          isOn={values.allowExactTimes}
          onChange={(allowExactTimes) => updateValues({ allowExactTimes })}
        />
      </RowGroup>
    </>
  );
}
