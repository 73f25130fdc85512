import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { HEIGHTS } from '@/shared/theme/metrics';
import type { TextVariant } from '@/shared/theme/typography';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps extends AccessibilityProps {
  label: string;
  onPress: () => void;
  labelVariant?: TextVariant;
  description?: string;
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Defaults to a chevron. `null` shows nothing. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  label,
  onPress,
  labelVariant = 'body',
  description,
  value,
  icon,
  leading,
  trailing,
  isDestructive,
  isDisabled,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()} style={styles.row} {...accessibilityProps}>
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'textSecondary'} />}
      {leading}
      <View style={styles.labels}>
        <Text variant={labelVariant} color={isDestructive ? 'danger' : 'text'}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      <View style={styles.trailing}>
        {value !== undefined && (
          <Text variant="detail" color="textSecondary" style={styles.value}>
            {value}
          </Text>
        )}
        {trailing === undefined ? <Icon name="chevronRight" size={20} color="textSecondary" /> : trailing}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: HEIGHTS.listRow, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
  labels: { flex: 1 },
  trailing: { maxWidth: '55%', flexDirection: 'row', alignItems: 'center', gap: 2 },
  value: { flexShrink: 1, textAlign: 'right' },
});
