import { createUpdateContext } from '@/store/app-store';
import { getLocalDateAt, getLocalNow } from '@/store/clock';
import { FakeDeviceLocale } from '@dev/fakes/fake-device-locale';

function createLocale(timeZone) {
  return Object.assign(new FakeDeviceLocale(), { timeZone });
}

// Monday, 23:50 in Seoul.
beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-11T14:50Z') }));
afterEach(() => jest.useRealTimers());

describe('getLocalNow', () => {
  it('is Tuesday 07:00 in Asia/Seoul while it is still Monday in UTC', () => {
    jest.setSystemTime(new Date('2027-01-11T22:00Z'));

    expect(getLocalNow(createLocale('Asia/Seoul'))).toEqual({ date: '2027-01-12', minute: 420 });
  });

  it('follows a change of the time zone between two calls', () => {
    const deviceLocale = createLocale('Asia/Seoul');
    expect(getLocalNow(deviceLocale)).toEqual({ date: '2027-01-11', minute: 1430 });

    deviceLocale.timeZone = 'America/Los_Angeles';

    expect(getLocalNow(deviceLocale)).toEqual({ date: '2027-01-11', minute: 410 });
  });
});

describe('getLocalDateAt 2028-01-01T00:30Z', () => {
  it.each([
    ['Europe/Berlin', '2028-01-01'],
    ['America/Los_Angeles', '2027-12-31'],
  ])('in %s is %s', (timeZone, expectedDate) => {
    expect(getLocalDateAt('2028-01-01T00:30:00.000Z', createLocale(timeZone))).toBe(expectedDate);
  });
});

describe('createUpdateContext', () => {
  it('has the UTC timestamp and the local date', () => {
    jest.setSystemTime(new Date('2027-01-11T22:00Z'));

    const context = createUpdateContext(createLocale('Asia/Seoul'));

    expect(context).toMatchObject({ timestamp: '2027-01-11T22:00:00.000Z', today: '2027-01-12' });
  });
});
