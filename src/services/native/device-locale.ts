import { getCountry, getLocales, getTimeZone, uses24HourClock } from 'react-native-localize';
import type { DeviceLocale } from '@/services/device-services';

export function createNativeDeviceLocale(): DeviceLocale {
  return {
    getLanguageCodes: () => getLocales().map((locale) => locale.languageCode),
    getRegionCode: getCountry,
    getTimeZone,
    uses24HourClock,
  };
}
