import type { Haptics, SplashScreen } from '@/services/device-services';
import type { Services } from '@/services/services-context';
import { FakeDeviceLocale } from './fake-device-locale';
import { FakeFilePicker, FakeFileSharing, FakeImageCapture, FakePhotoLibrary } from './fake-file-services';
import { FakeNotifier } from './fake-notifier';
import { FakeStorage, type StorageBackend } from './fake-storage';

class FakeHaptics implements Haptics {
  triggerCount = 0;

  triggerStep(): void {
    this.triggerCount += 1;
  }
}

class FakeSplashScreen implements SplashScreen {
  isVisible = true;

  async hide(): Promise<void> {
    this.isVisible = false;
  }
}

export interface FakeServices extends Services {
  deviceLocale: FakeDeviceLocale;
  filePicker: FakeFilePicker;
  fileSharing: FakeFileSharing;
  haptics: FakeHaptics;
  imageCapture: FakeImageCapture;
  notifier: FakeNotifier;
  photoLibrary: FakePhotoLibrary;
  splashScreen: FakeSplashScreen;
  storage: FakeStorage;
}

export function createFakeServices(storageBackend?: StorageBackend): FakeServices {
  const deviceLocale = new FakeDeviceLocale();
  return {
    deviceLocale,
    filePicker: new FakeFilePicker(),
    fileSharing: new FakeFileSharing(),
    haptics: new FakeHaptics(),
    imageCapture: new FakeImageCapture(),
    notifier: new FakeNotifier(deviceLocale),
    photoLibrary: new FakePhotoLibrary(),
    splashScreen: new FakeSplashScreen(),
    storage: new FakeStorage(storageBackend),
  };
}
