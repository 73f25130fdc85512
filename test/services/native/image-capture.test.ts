import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { createNativeImageCapture } from '@/services/native/image-capture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => 'iVBORw==') }));

const VIEW = { nativeTag: 7 };
const SIZE = { width: 2376, height: 1680 };

it('passes useRenderInContext on iOS and the pixel size on Android', async () => {
  const expectedOptions = Platform.select({
    ios: { format: 'png', result: 'base64', useRenderInContext: true },
    android: { format: 'png', result: 'base64', width: 2376, height: 1680 },
  });

  await createNativeImageCapture().capturePng(VIEW, SIZE);

  expect(captureRef).toHaveBeenLastCalledWith(VIEW, expectedOptions);
});

it('resolves to the base64 PNG', async () => {
  await expect(createNativeImageCapture().capturePng(VIEW, SIZE)).resolves.toBe('iVBORw==');
});
