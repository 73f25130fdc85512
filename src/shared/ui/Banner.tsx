import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADII } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/theme-context';
import { useAnnouncement } from './accessibility-hooks';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  warning: { icon: 'warning', surface: 'warningSurface', content: 'warning' },
  danger: { icon: 'error', surface: 'dangerSurface', content: 'danger' },
  dayOff: { icon: 'dayOff', surface: 'accentSurface', content: 'accentText' },
} as const;

export interface Message {
  text: string;
  /** A second line. */
  detail?: string;
}

export interface LabeledAction {
  label: string;
  onPress: () => void;
}

export function joinMessage({ text, detail }: Message): string {
  return detail ? `${text}. ${detail}` : text;
}

interface BannerProps extends Message {
  variant: keyof typeof VARIANTS;
  action?: LabeledAction;
}

export function Banner({ variant, text, detail, action }: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { icon, surface, content } = VARIANTS[variant];
  const isError = variant === 'danger';
  useAnnouncement(isError ? joinMessage({ text, detail }) : undefined);
  return (
    <View style={[styles.banner, { backgroundColor: colors[surface] }]}>
      <Icon name={icon} size={20} color={content} />
      <View accessible role={isError ? 'alert' : undefined} style={styles.message}>
        <Text variant={variant === 'warning' ? 'detail' : 'chip'} color={content}>
          {text}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color={content}>
            {detail}
          </Text>
        )}
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="chip" color={content}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: 14, borderRadius: RADII.button },
  message: { flex: 1, paddingVertical: 11 },
  action: { maxWidth: '40%', minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
