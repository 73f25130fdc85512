import { Platform } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '@/services/device-services';

export function createNativeHaptics(): Haptics {
  return { triggerStep: () => trigger(Platform.OS === 'ios' ? 'selection' : 'clockTick') };
}
