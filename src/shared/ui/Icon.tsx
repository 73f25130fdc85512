import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ColorToken } from '@/shared/theme/colors';
import { useTheme } from '@/shared/theme/theme-context';
import ICON_PATHS from './icon-paths.json';

export type IconName = keyof typeof ICON_PATHS;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
  /** A palette color. It takes precedence over `color`. */
  fill?: string;
}

export function Icon({ name, size = 22, color = 'text', fill }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 -960 960 960" style={styles.icon}>
      <Path d={ICON_PATHS[name]} fill={fill ?? colors[color]} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
});
