import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { RecoveryScreen } from '@/features/backup/RecoveryScreen';
import { BlockEditorSheet } from '@/features/block-editor/BlockEditorSheet';
import { ChildFormSheet } from '@/features/children/ChildFormSheet';
import { ExportScreen } from '@/features/export/ExportScreen';
import { GridScreen } from '@/features/grid/GridScreen';
import { AboutScreen } from '@/features/settings/AboutScreen';
import { LicensesScreen } from '@/features/settings/LicensesScreen';
import { SubjectFormSheet } from '@/features/subjects/SubjectFormSheet';
import { RenameTimetableSheet } from '@/features/timetables/RenameTimetableSheet';
import { TimetableMenuSheet } from '@/features/timetables/TimetableMenuSheet';
import { TimetableSettingsSheet } from '@/features/timetables/TimetableSettingsSheet';
import { OccurrenceMenuSheet } from '@/features/today/OccurrenceMenuSheet';
import type { RootStackParamList } from '@/shared/navigation';
import { useTheme } from '@/shared/theme/theme-context';
import { DialogProvider } from '@/shared/ui/DialogProvider';
import { useLoadStatus } from '@/store/store-context';
import { TabNavigator } from './TabNavigator';
import { usePressedReminder, useSchedulingErrorToast } from './use-reminder-events';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** `formSheet` has keyboard faults on Android, so `BottomSheet` draws and animates itself in a transparent modal. */
const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
};

function renderRouteLayout({ children }: { children: ReactNode }): ReactElement {
  return <DialogProvider>{children}</DialogProvider>;
}

/** One route for both, so that a dialog opened during recovery outlasts a successful restore. */
function HomeScreen(): ReactNode {
  return useLoadStatus() === 'ready' ? <TabNavigator /> : <RecoveryScreen />;
}

export function RootNavigator(): ReactNode {
  const { colors, isDark } = useTheme();
  const isMotionReduced = useReducedMotion();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  usePressedReminder(navigationRef);
  useSchedulingErrorToast();
  const theme = { ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background: colors.background } };

  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      <Stack.Navigator
        screenLayout={renderRouteLayout}
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Grid" component={GridScreen} />
        {/* From iOS 26, a swipe anywhere goes back by default, which would compete with panning the preview. */}
        <Stack.Screen name="Export" component={ExportScreen} options={{ fullScreenGestureEnabled: false }} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
        <Stack.Group screenOptions={SHEET_OPTIONS}>
          <Stack.Screen name="BlockEditor" component={BlockEditorSheet} />
          <Stack.Screen name="ChildForm" component={ChildFormSheet} />
          <Stack.Screen name="SubjectForm" component={SubjectFormSheet} />
          <Stack.Screen name="TimetableSettings" component={TimetableSettingsSheet} />
          <Stack.Screen name="TimetableMenu" component={TimetableMenuSheet} />
          <Stack.Screen name="RenameTimetable" component={RenameTimetableSheet} />
          <Stack.Screen name="OccurrenceMenu" component={OccurrenceMenuSheet} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
