import { createContext, useContext } from 'react';
import { LIGHT_THEME, type Theme } from './colors';
import { MAX_FIXED_LAYOUT_FONT_SCALE } from './typography';

export const ThemeContext = createContext<Theme>(LIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export const FontScaleContext = createContext(1);

/** The device's text size setting. Unlike `PixelRatio.getFontScale()`, it causes a render when it changes. */
export function useFontScale(): number {
  return useContext(FontScaleContext);
}

export function useCappedFontScale(): number {
  return Math.min(useFontScale(), MAX_FIXED_LAYOUT_FONT_SCALE);
}
