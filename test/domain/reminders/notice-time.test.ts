import { getNoticeOffset } from '@/domain/reminders/notice-time';
import { parseTime } from '@dev/fixtures/builders';

const TOMORROW_OFFSET = 1440;

describe('getNoticeOffset', () => {
  it('is an hour before an expiry in the daytime', () => {
    expect(getNoticeOffset(parseTime('15:00'), 0)).toBe(parseTime('14:00'));
  });

  it('is 08:00 for an expiry at 09:00', () => {
    expect(getNoticeOffset(parseTime('09:00'), 0)).toBe(parseTime('08:00'));
  });

  it('is 20:00 on the previous day for an expiry at 08:59', () => {
    expect(getNoticeOffset(TOMORROW_OFFSET + parseTime('08:59'), 0)).toBe(parseTime('20:00'));
  });

  it('is 20:00 for an expiry at 23:30', () => {
    expect(getNoticeOffset(parseTime('23:30'), 0)).toBe(parseTime('20:00'));
  });

  it('is a minute before the expiry when the previous evening has passed', () => {
    const noticeOffset = getNoticeOffset(TOMORROW_OFFSET + parseTime('08:30'), parseTime('22:00'));

    expect(noticeOffset).toBe(TOMORROW_OFFSET + parseTime('08:29'));
  });

  it('is after now when the expiry is in one minute', () => {
    expect(getNoticeOffset(parseTime('15:00'), parseTime('14:59'))).toBe(parseTime('15:00'));
  });
});
