import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { MOTION_DURATION_MS, RADII } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/theme-context';
import { ListRow } from './ListRow';

const THUMB_TRAVEL = 18;

interface SwitchRowProps {
  label: string;
  description?: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ label, description, isOn, isDisabled, onChange }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) }],
  }));
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      aria-label={label}
      accessibilityHint={description}
      label={label}
      description={description}
      isDisabled={isDisabled}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.switchTrack }]}>
          <Animated.View style={[styles.thumb, { backgroundColor: colors.white }, thumbStyle]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 2, borderRadius: RADII.pill },
  thumb: { width: 26, height: 26, borderRadius: RADII.pill },
});
