import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { ImageCapture } from '@/services/device-services';

export function createNativeImageCapture(): ImageCapture {
  return {
    capturePng(view, size) {
      // Android resamples to width and height in pixels. iOS reads them as points, so it uses the view's own size,
      // and its default renderer returns a blank image for a view that is larger than the screen.
      const platformOptions = Platform.OS === 'ios' ? { useRenderInContext: true } : size;
      return captureRef(view, { format: 'png', result: 'base64', ...platformOptions });
    },
  };
}
