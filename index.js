// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '@/app/App';
import { createAppRuntime } from '@/app/app-runtime';
import { createNativeStorage } from '@/services/native/async-storage';
import { createNativeDeviceLocale } from '@/services/native/device-locale';
import { createNativeFilePicker } from '@/services/native/file-picker';
import { createNativeFileSharing } from '@/services/native/file-sharing';
import { createNativeHaptics } from '@/services/native/haptics';
import { createNativeImageCapture } from '@/services/native/image-capture';
import { createNativeNotifier } from '@/services/native/notifier';
import { createNativePhotoLibrary } from '@/services/native/photo-library';
import { createNativeSplashScreen } from '@/services/native/splash-screen';
import { name as appName } from './app.json';

const deviceLocale = createNativeDeviceLocale();
const runtime = createAppRuntime({
  deviceLocale,
  filePicker: createNativeFilePicker(),
  fileSharing: createNativeFileSharing(),
  haptics: createNativeHaptics(),
  imageCapture: createNativeImageCapture(),
  // Registers the background event handler, which must exist as soon as the bundle loads.
  notifier: createNativeNotifier(deviceLocale),
  photoLibrary: createNativePhotoLibrary(),
  splashScreen: createNativeSplashScreen(),
  storage: createNativeStorage(),
});

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App runtime={runtime} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => Root);
