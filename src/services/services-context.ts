import { createContext } from 'react';
import type {
  DeviceLocale,
  FilePicker,
  FileSharing,
  Haptics,
  ImageCapture,
  KeyValueStorage,
  PhotoLibrary,
  SplashScreen,
} from './device-services';
import type { Notifier } from './notifier';
import { useRequiredContext } from './use-required-context';

export interface Services {
  deviceLocale: DeviceLocale;
  filePicker: FilePicker;
  fileSharing: FileSharing;
  haptics: Haptics;
  imageCapture: ImageCapture;
  notifier: Notifier;
  photoLibrary: PhotoLibrary;
  splashScreen: SplashScreen;
  storage: KeyValueStorage;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
