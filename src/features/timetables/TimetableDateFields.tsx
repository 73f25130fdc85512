import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LocalDate } from '@/domain/local-date';
import type { TimetableInput } from '@/domain/timetables';
import type { Form } from '@/shared/forms/use-form';
import { useToday } from '@/shared/hooks/ClockProvider';
import { useFormatters } from '@/shared/i18n/FormattersProvider';
import { Button } from '@/shared/ui/Button';
import { RowGroup } from '@/shared/ui/Card';
import { DisclosureRow } from '@/shared/ui/DisclosureRow';
import { Field, FieldError } from '@/shared/ui/Field';
import { IconButton } from '@/shared/ui/IconButton';
import { ListRow } from '@/shared/ui/ListRow';
import { Text } from '@/shared/ui/Text';
import { DATE_FIELDS, MonthCalendar, type DateField } from './MonthCalendar';

interface TimetableDateFieldsProps {
  form: Form<TimetableInput>;
  onEditRange: (rangeIndex: number) => void;
}

export function TimetableDateFields({
  form: { values, fieldErrors, updateValues },
  onEditRange,
}: TimetableDateFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange, formatShortDate } = useFormatters();
  const today = useToday();
  const [expandedField, setExpandedField] = useState<DateField | null>(null);
  const ranges = values.excludedDateRanges;

  function selectDate(field: DateField, date: LocalDate | null): void {
    updateValues({ [field]: date });
    setExpandedField(null);
  }

  return (
    <>
      <RowGroup>
        {DATE_FIELDS.map((field) => (
          <DisclosureRow
            key={field}
            label={t(`dates.${field}`)}
            value={values[field] === null ? t('common.none') : formatShortDate(values[field], today)}
            isExpanded={field === expandedField}
            onToggle={() => setExpandedField(field === expandedField ? null : field)}
          >
            <MonthCalendar range={values} field={field} onSelect={(date) => selectDate(field, date)} />
            {values[field] !== null && (
              <Button
                variant="text"
                size="small"
                label={t('dates.clearDate')}
                onPress={() => selectDate(field, null)}
              />
            )}
          </DisclosureRow>
        ))}
      </RowGroup>
      <FieldError message={fieldErrors.endDate} />
      <Field label={t('dates.daysOff')}>
        <Text variant="caption" color="textSecondary">
          {t('dates.daysOffDescription')}
        </Text>
        <RowGroup>
          {ranges.map((range, rangeIndex) => {
            const label = range.label || t('dates.dayOff');
            const removeRange = (): void =>
              updateValues({ excludedDateRanges: ranges.filter((other) => other !== range) });
            return (
              <View key={rangeIndex} style={styles.range}>
                <View style={styles.rangeSummary}>
                  <ListRow
                    icon="dayOff"
                    label={label}
                    labelVariant="bodyStrong"
                    description={formatDateRange(range, today)}
                    trailing={null}
                    onPress={() => onEditRange(rangeIndex)}
                  />
                </View>
                <IconButton
                  icon="close"
                  size="small"
                  variant="muted"
                  label={t('dates.removeDaysOff', { label })}
                  onPress={removeRange}
                />
              </View>
            );
          })}
        </RowGroup>
      </Field>
      <Button variant="secondary" icon="add" label={t('dates.addDaysOff')} onPress={() => onEditRange(ranges.length)} />
    </>
  );
}

const styles = StyleSheet.create({
  range: { flexDirection: 'row', alignItems: 'center', marginRight: -12 },
  rangeSummary: { flex: 1 },
});
