import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ServicesContext } from '@/services/services-context';
import { ClockProvider } from '@/shared/hooks/ClockProvider';
import { FormattersProvider } from '@/shared/i18n/FormattersProvider';
import { DARK_THEME, LIGHT_THEME } from '@/shared/theme/colors';
import { FontScaleContext, ThemeContext } from '@/shared/theme/theme-context';
import { ToastProvider } from '@/shared/ui/ToastProvider';
import { StoresContext } from '@/store/store-context';
import type { AppRuntime } from './app-runtime';

export function AppProviders({ runtime, children }: { runtime: AppRuntime; children: ReactNode }): ReactNode {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const { fontScale } = useWindowDimensions();
  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: theme.colors.background }]}>
      <KeyboardProvider>
        <ServicesContext value={runtime.services}>
          <StoresContext value={runtime.stores}>
            <I18nextProvider i18n={runtime.i18n}>
              <ThemeContext value={theme}>
                <FontScaleContext value={fontScale}>
                  <FormattersProvider>
                    <ClockProvider>
                      <ToastProvider>{children}</ToastProvider>
                    </ClockProvider>
                  </FormattersProvider>
                </FontScaleContext>
              </ThemeContext>
            </I18nextProvider>
          </StoresContext>
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
