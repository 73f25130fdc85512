import { hide } from 'react-native-bootsplash';
import { createNativeSplashScreen } from '@/services/native/splash-screen';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

it('hides the launch screen with a fade', async () => {
  await createNativeSplashScreen().hide();

  expect(hide).toHaveBeenCalledWith({ fade: true });
});
