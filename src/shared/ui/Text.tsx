import type { ComponentProps, ReactNode, Ref } from 'react';
import { Text as NativeText, StyleSheet, type TextStyle } from 'react-native';
import type { ColorToken } from '@/shared/theme/colors';
import { useCappedFontScale, useTheme } from '@/shared/theme/theme-context';
import { TEXT_STYLES, type TextVariant } from '@/shared/theme/typography';

interface TextProps extends ComponentProps<typeof NativeText> {
  variant?: TextVariant;
  color?: ColorToken;
  /** For a container that cannot grow. `maxFontSizeMultiplier` would leave the line height uncapped on Android. */
  isScaleCapped?: boolean;
  ref?: Ref<NativeText>;
}

function scaleTextStyle({ fontSize, lineHeight }: TextStyle, scale: number): TextStyle {
  return { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
}

export function Text({
  variant = 'body',
  color = 'text',
  isScaleCapped = false,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const cappedScale = useCappedFontScale();
  return (
    <NativeText
      allowFontScaling={!isScaleCapped}
      lineBreakStrategyIOS="hangul-word"
      style={[
        styles[variant],
        isScaleCapped && scaleTextStyle(TEXT_STYLES[variant], cappedScale),
        { color: colors[color] },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create(TEXT_STYLES);
