import { Platform } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { createNativeHaptics } from '@/services/native/haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

it('triggers "selection" on iOS and "clockTick" on Android', () => {
  createNativeHaptics().triggerStep();

  expect(trigger).toHaveBeenCalledWith(Platform.select({ ios: 'selection', android: 'clockTick' }));
});
