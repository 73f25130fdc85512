import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LocalDate } from '@/domain/local-date';
import type { ExcludedDateRange } from '@/domain/schemas';
import type { Form } from '@/shared/forms/use-form';
import { useToday } from '@/shared/hooks/ClockProvider';
import { useFormatters } from '@/shared/i18n/FormattersProvider';
import { Chip, ChipGroup } from '@/shared/ui/Chip';
import { Field, FieldError } from '@/shared/ui/Field';
import { TextField } from '@/shared/ui/TextField';
import { DATE_FIELDS, MonthCalendar, type DateField } from './MonthCalendar';

/** The first tap on the calendar sets the first day, and later taps set the last day. */
export function DateRangeFields({
  form: { values, fieldErrors, updateValues },
}: {
  form: Form<ExcludedDateRange>;
}): ReactNode {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const today = useToday();
  const [activeField, setActiveField] = useState<DateField>('startDate');

  function selectDate(date: LocalDate): void {
    if (activeField === 'endDate') return updateValues({ endDate: date });
    const keepsEndDate = values.startDate !== values.endDate && date <= values.endDate;
    updateValues({ startDate: date, endDate: keepsEndDate ? values.endDate : date });
    setActiveField('endDate');
  }

  return (
    <>
      <TextField
        label={t('common.name')}
        placeholder={t('dates.labelPlaceholder')}
        value={values.label}
        error={fieldErrors.label}
        onChangeText={(label) => updateValues({ label })}
      />
      <View style={styles.dates}>
        {DATE_FIELDS.map((field) => (
          <Field key={field} label={t(field === 'startDate' ? 'dates.firstDay' : 'dates.lastDay')} style={styles.date}>
            <ChipGroup>
              <Chip
                label={formatShortDate(values[field], today)}
                isSelected={field === activeField}
                isStretched
                onPress={() => setActiveField(field)}
              />
            </ChipGroup>
          </Field>
        ))}
      </View>
      <FieldError message={fieldErrors.endDate} />
      <MonthCalendar range={values} field={activeField} onSelect={selectDate} />
    </>
  );
}

const styles = StyleSheet.create({
  dates: { flexDirection: 'row', gap: 8 },
  date: { flex: 1 },
});
