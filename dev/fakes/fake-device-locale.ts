import type { DeviceLocale } from '@/services/device-services';

export class FakeDeviceLocale implements DeviceLocale {
  languageCodes = ['en'];
  regionCode = 'GB';
  timeZone = 'UTC';
  is24HourClock = true;

  getLanguageCodes(): string[] {
    return this.languageCodes;
  }

  getRegionCode(): string {
    return this.regionCode;
  }

  getTimeZone(): string {
    return this.timeZone;
  }

  uses24HourClock(): boolean {
    return this.is24HourClock;
  }
}
