import { hide } from 'react-native-bootsplash';
import type { SplashScreen } from '@/services/device-services';

export function createNativeSplashScreen(): SplashScreen {
  return { hide: () => hide({ fade: true }) };
}
