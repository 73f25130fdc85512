import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import type { AppRuntime } from '@/app/app-runtime';
import { AppProviders } from '@/app/AppProviders';
import { DialogProvider } from '@/shared/ui/DialogProvider';
import { ScreenScrollView, TabScreen } from '@/shared/ui/Screen';
import { ControlSamples } from './ControlSamples';
import { DisplaySamples } from './DisplaySamples';

const Stack = createNativeStackNavigator();

function GalleryScreen(): ReactNode {
  return (
    <DialogProvider>
      <TabScreen title="Components">
        <ScreenScrollView>
          <ControlSamples />
          <DisplaySamples />
        </ScreenScrollView>
      </TabScreen>
    </DialogProvider>
  );
}

export function Gallery({ runtime }: { runtime: AppRuntime }): ReactNode {
  return (
    <AppProviders runtime={runtime}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Gallery" component={GalleryScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>
  );
}
