import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { STEP_MIN } from '@/domain/time';
import { useFormatters } from '@/shared/i18n/FormattersProvider';
import { HEIGHTS, RADII } from '@/shared/theme/metrics';
import { useFontScale, useTheme } from '@/shared/theme/theme-context';
import { Field } from '@/shared/ui/Field';
import { IconButton } from '@/shared/ui/IconButton';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

/** At a font scale of 1. Two steppers that do not fit side by side wrap onto two rows. */
const MIN_WIDTH = 132;

interface TimeStepperProps {
  label: string;
  minute: number;
  earliestMin: number;
  latestMin: number;
  isPickerOpen: boolean;
  onChange: (minute: number) => void;
  onTogglePicker: () => void;
}

export function TimeStepper({
  label,
  minute,
  earliestMin,
  latestMin,
  isPickerOpen,
  onChange,
  onTogglePicker,
}: TimeStepperProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime, use24h } = useFormatters();
  const { colors } = useTheme();
  const fontScale = useFontScale();
  return (
    <Field label={label} style={[styles.field, { flexBasis: MIN_WIDTH * fontScale }]}>
      <View style={[styles.box, { backgroundColor: isPickerOpen ? colors.accentSurface : colors.fieldSurface }]}>
        <IconButton
          icon="remove"
          size="small"
          label={t('time.earlier', { label })}
          isDisabled={minute - STEP_MIN < earliestMin}
          onPress={() => onChange(minute - STEP_MIN)}
        />
        <Touchable
          aria-label={`${label}, ${formatTime(minute)}`}
          aria-expanded={isPickerOpen}
          onPress={onTogglePicker}
          style={styles.value}
        >
          <Text
            variant={use24h ? 'title' : 'chip'}
            numberOfLines={1}
            color={isPickerOpen ? 'accentText' : 'text'}
            style={styles.valueText}
          >
            {formatTime(minute)}
          </Text>
        </Touchable>
        <IconButton
          icon="add"
          size="small"
          label={t('time.later', { label })}
          isDisabled={minute + STEP_MIN > latestMin}
          onPress={() => onChange(minute + STEP_MIN)}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1 },
  box: { flexDirection: 'row', alignItems: 'center', marginTop: 2, borderRadius: RADII.field },
  value: { flex: 1, minHeight: HEIGHTS.field, justifyContent: 'center' },
  // On a small phone, a 12-hour time needs the empty edges of the two buttons.
  valueText: {
    maxWidth: '150%',
    marginHorizontal: -12,
    textAlign: 'center',
    letterSpacing: -0.3,
    pointerEvents: 'none',
  },
});
