import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { clampValue, MINUTES_PER_DAY, type TimeRange } from '@/domain/time';
import { FieldError } from '@/shared/ui/Field';
import { TimePicker } from './TimePicker';
import { TimeStepper } from './TimeStepper';

type RangeEdge = keyof TimeRange;

interface TimeRangeFieldProps {
  labels: Record<RangeEdge, string>;
  range: TimeRange;
  minDurationMin: number;
  allowsAnyMinute?: boolean;
  error?: string;
  onChange: (edge: RangeEdge, minute: number) => void;
}

export function TimeRangeField({
  labels,
  range,
  minDurationMin,
  allowsAnyMinute = false,
  error,
  onChange,
}: TimeRangeFieldProps): ReactNode {
  const [pickerEdge, setPickerEdge] = useState<RangeEdge | null>(null);
  const earliestMinutes = { startMin: 0, endMin: range.startMin + minDurationMin };
  const latestMinutes = { startMin: MINUTES_PER_DAY - minDurationMin, endMin: MINUTES_PER_DAY };

  function togglePicker(edge: RangeEdge): void {
    Keyboard.dismiss();
    setPickerEdge(edge === pickerEdge ? null : edge);
  }

  return (
    <View style={styles.field}>
      <View style={styles.steppers}>
        {(['startMin', 'endMin'] as const).map((edge) => (
          <TimeStepper
            key={edge}
            label={labels[edge]}
            minute={range[edge]}
            earliestMin={earliestMinutes[edge]}
            latestMin={latestMinutes[edge]}
            isPickerOpen={edge === pickerEdge}
            onChange={(minute) => onChange(edge, minute)}
            onTogglePicker={() => togglePicker(edge)}
          />
        ))}
      </View>
      <FieldError message={error} />
      {pickerEdge && (
        <TimePicker
          minute={range[pickerEdge]}
          allowsAnyMinute={allowsAnyMinute}
          allowsEndOfDay={pickerEdge === 'endMin'}
          onChange={(minute) => onChange(pickerEdge, clampValue(minute, 0, latestMinutes[pickerEdge]))}
          onComplete={() => setPickerEdge(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  steppers: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
