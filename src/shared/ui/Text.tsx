import type { ComponentProps, ReactNode, Ref } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import type { ColorToken } from '@/shared/theme/colors';
import { useTheme } from '@/shared/theme/theme-context';
import { TEXT_STYLES, type TextVariant } from '@/shared/theme/typography';

interface TextProps extends ComponentProps<typeof NativeText> {
  variant?: TextVariant;
  color?: ColorToken;
  ref?: Ref<NativeText>;
}

export function Text({ variant = 'body', color = 'text', style, ...textProps }: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      style={[styles[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create(TEXT_STYLES);
