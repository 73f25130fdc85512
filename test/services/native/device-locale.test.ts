import { getTimeZone } from 'react-native-localize';
import { createNativeDeviceLocale } from '@/services/native/device-locale';

jest.mock('react-native-localize', () => ({
  getLocales: () => [
    { languageCode: 'ko', countryCode: 'KR', languageTag: 'ko-KR', isRTL: false },
    { languageCode: 'en', countryCode: 'US', languageTag: 'en-US', isRTL: false },
  ],
  getCountry: () => 'DE',
  getTimeZone: jest.fn(() => 'Asia/Seoul'),
  uses24HourClock: () => true,
}));

const deviceLocale = createNativeDeviceLocale();

it('lists language codes in order of preference', () => {
  expect(deviceLocale.getLanguageCodes()).toEqual(['ko', 'en']);
});

it("returns the device's region, not the region of its first language", () => {
  expect(deviceLocale.getRegionCode()).toBe('DE');
});

it('returns the new time zone after it changes', () => {
  deviceLocale.getTimeZone();
  getTimeZone.mockReturnValueOnce('Europe/Berlin');

  expect(deviceLocale.getTimeZone()).toBe('Europe/Berlin');
});

it("returns the device's clock format", () => {
  expect(deviceLocale.uses24HourClock()).toBe(true);
});
