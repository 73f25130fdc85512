import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { floorToHour, listSteps, MINUTES_PER_DAY, MINUTES_PER_HOUR, STEP_MIN } from '@/domain/time';
import { useFormatters } from '@/shared/i18n/FormattersProvider';
import { RADII } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/theme-context';
import { Chip, ChipGroup } from '@/shared/ui/Chip';
import { Field } from '@/shared/ui/Field';
import { NumberCell } from '@/shared/ui/NumberCell';
import { ScrollTarget } from '@/shared/ui/SheetScrollView';

const NOON_MIN = MINUTES_PER_DAY / 2;
const EXACT_STEP_MIN = 5;

interface OptionGridProps {
  label: string;
  options: number[];
  selectedOption: number;
  formatOption: (option: number) => string;
  onSelect: (option: number) => void;
}

function OptionGrid({ label, options, selectedOption, formatOption, onSelect }: OptionGridProps): ReactNode {
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map((option) => (
          <NumberCell
            key={option}
            text={formatOption(option)}
            aria-label={`${label} ${formatOption(option)}`}
            isSelected={option === selectedOption}
            onPress={() => onSelect(option)}
            style={styles.cell}
          />
        ))}
      </View>
    </Field>
  );
}

interface TimePickerProps {
  minute: number;
  allowsAnyMinute: boolean;
  allowsEndOfDay: boolean;
  onChange: (minute: number) => void;
  /** Called after a choice that leaves nothing to refine. */
  onComplete: () => void;
}

export function TimePicker({
  minute,
  allowsAnyMinute,
  allowsEndOfDay,
  onChange,
  onComplete,
}: TimePickerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { use24h, formatHour } = useFormatters();
  const hourStartMin = floorToHour(minute);
  const hourGroups = use24h
    ? [{ label: t('time.hour'), startMin: 0, endMin: MINUTES_PER_DAY }]
    : [
        { label: t('time.am'), startMin: 0, endMin: NOON_MIN },
        { label: t('time.pm'), startMin: NOON_MIN, endMin: MINUTES_PER_DAY },
      ];

  function selectMinuteOfHour(minuteOfHour: number): void {
    onChange(Math.min(hourStartMin, MINUTES_PER_DAY - MINUTES_PER_HOUR) + minuteOfHour);
    if (!allowsAnyMinute) onComplete();
  }

  function selectEndOfDay(): void {
    onChange(MINUTES_PER_DAY);
    onComplete();
  }

  return (
    <ScrollTarget style={[styles.picker, { borderColor: colors.border }]}>
      {hourGroups.map((group) => (
        <OptionGrid
          key={group.label}
          label={group.label}
          options={listSteps(group, MINUTES_PER_HOUR)}
          selectedOption={hourStartMin}
          formatOption={formatHour}
          onSelect={(option) => onChange(option + minute - hourStartMin)}
        />
      ))}
      <OptionGrid
        label={t('time.minute')}
        options={listSteps({ startMin: 0, endMin: MINUTES_PER_HOUR }, allowsAnyMinute ? EXACT_STEP_MIN : STEP_MIN)}
        selectedOption={minute - hourStartMin}
        formatOption={(option) => String(option).padStart(2, '0')}
        onSelect={selectMinuteOfHour}
      />
      <ChipGroup>
        {allowsAnyMinute && (
          <Chip role="button" label={t('time.minuteEarlier')} isStretched onPress={() => onChange(minute - 1)} />
        )}
        {allowsAnyMinute && (
          <Chip role="button" label={t('time.minuteLater')} isStretched onPress={() => onChange(minute + 1)} />
        )}
        {allowsEndOfDay && (
          <Chip label={t('time.midnight')} isSelected={minute === MINUTES_PER_DAY} onPress={selectEndOfDay} />
        )}
      </ChipGroup>
    </ScrollTarget>
  );
}

const styles = StyleSheet.create({
  picker: {
    gap: 4,
    marginTop: 4,
    paddingHorizontal: 10,
    paddingTop: 10,
    paddingBottom: 4,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -6 },
  cell: { width: '16.6%' },
});
