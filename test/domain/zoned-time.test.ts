import { toLocalDateTime, toTimestampMs } from '@/domain/zoned-time';
import { parseTime } from '@dev/fixtures/builders';

describe.each([
  ['Europe/Berlin', '2027-03-28T00:59Z', '2027-03-28', '01:59'],
  ['Europe/Berlin', '2027-03-28T01:00Z', '2027-03-28', '03:00'],
  ['Europe/Berlin', '2027-03-28T22:00Z', '2027-03-29', '00:00'],
  ['Europe/Berlin', '2027-10-30T22:00Z', '2027-10-31', '00:00'],
  ['Europe/Berlin', '2027-10-31T22:59Z', '2027-10-31', '23:59'],
  ['Europe/Berlin', '2027-12-31T23:00Z', '2028-01-01', '00:00'],
  ['America/Los_Angeles', '2027-03-14T09:59Z', '2027-03-14', '01:59'],
  ['America/Los_Angeles', '2027-03-14T10:00Z', '2027-03-14', '03:00'],
  ['America/Los_Angeles', '2027-11-07T07:00Z', '2027-11-07', '00:00'],
  ['America/Los_Angeles', '2027-11-08T07:59Z', '2027-11-07', '23:59'],
  ['America/Los_Angeles', '2028-01-01T07:59Z', '2027-12-31', '23:59'],
  ['Asia/Seoul', '2027-03-28T01:00Z', '2027-03-28', '10:00'],
  ['Asia/Seoul', '2027-12-31T14:59Z', '2027-12-31', '23:59'],
  ['Asia/Seoul', '2027-12-31T15:00Z', '2028-01-01', '00:00'],
])('in %s', (timeZone, instant, date, time) => {
  const localDateTime = { date, minute: parseTime(time) };

  it(`toLocalDateTime converts ${instant} to ${date} ${time}`, () => {
    expect(toLocalDateTime(Date.parse(instant), timeZone)).toEqual(localDateTime);
  });

  it(`toTimestampMs converts ${date} ${time} to ${instant}`, () => {
    expect(toTimestampMs(localDateTime, timeZone)).toBe(Date.parse(instant));
  });
});
