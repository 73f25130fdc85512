import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ChildColorKey, SubjectColorKey } from '@/domain/palette';
import { RADII } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/theme-context';
import { Field } from './Field';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ROW_COUNT = 2;

interface ColorPickerProps<Key extends string> {
  colorKeys: readonly Key[];
  fills: Record<Key, string>;
  checkColor: string;
  value: Key;
  onChange: (colorKey: Key) => void;
}

export function ColorPicker<Key extends ChildColorKey | SubjectColorKey>({
  colorKeys,
  fills,
  checkColor,
  value,
  onChange,
}: ColorPickerProps<Key>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const getColorName = (colorKey: ChildColorKey | SubjectColorKey): string => t(`colors.${colorKey}`);
  return (
    <Field label={t('common.color')}>
      <View role="radiogroup" aria-label={t('common.color')} style={styles.grid}>
        {colorKeys.map((colorKey) => (
          <Touchable
            key={colorKey}
            role="radio"
            aria-label={getColorName(colorKey)}
            aria-checked={colorKey === value}
            onPress={() => onChange(colorKey)}
            style={[styles.cell, { width: `${Math.floor((100 * ROW_COUNT) / colorKeys.length)}%` }]}
          >
            <View style={[styles.ring, { borderColor: colorKey === value ? colors.text : colors.transparent }]}>
              <View style={[styles.swatch, { backgroundColor: fills[colorKey] }]}>
                {colorKey === value && <Icon name="check" size={24} fill={checkColor} />}
              </View>
            </View>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', marginHorizontal: -8 },
  cell: { alignItems: 'center', paddingVertical: 4 },
  ring: { width: '100%', maxWidth: 52, aspectRatio: 1, padding: 2, borderWidth: 2, borderRadius: RADII.pill },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
