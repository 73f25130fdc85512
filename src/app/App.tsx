import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { useTheme } from '@/shared/theme/theme-context';
import { useLoadStatus } from '@/store/store-context';
import type { AppRuntime } from './app-runtime';
import { AppProviders } from './AppProviders';
import { ErrorBoundary } from './ErrorBoundary';
import { RootNavigator } from './RootNavigator';
import { useAppLifecycle } from './use-app-lifecycle';
import { useUndoExpiry } from './use-undo-expiry';

function AppContent(): ReactNode {
  const { isDark } = useTheme();
  const isLoading = useLoadStatus() === 'loading';
  useAppLifecycle();
  useUndoExpiry();
  return (
    <>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ErrorBoundary>{!isLoading && <RootNavigator />}</ErrorBoundary>
    </>
  );
}

/** The entry point provides the safe area, like the other device services. */
export function App({ runtime }: { runtime: AppRuntime }): ReactNode {
  return (
    <AppProviders runtime={runtime}>
      <AppContent />
    </AppProviders>
  );
}
