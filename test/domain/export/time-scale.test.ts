import { createTimeScale } from '@/domain/export/time-scale';
import { parseTime, parseTimeRange } from '@dev/fixtures/builders';

function mapTimes({ range, blocks }, times) {
  const getY = createTimeScale(parseTimeRange(range), blocks.map(parseTimeRange), {
    x: 0,
    y: 0,
    width: 1,
    height: 600,
  });
  return times.map((time) => getY(parseTime(time)));
}

it('is linear when every hour has room', () => {
  const day = { range: '09:00-15:00', blocks: ['09:00-10:00', '14:00-15:00'] };

  expect(mapTimes(day, ['09:00', '09:45', '12:00', '15:00'])).toEqual([0, 75, 300, 600]);
});

it('is linear for a 24-hour range without blocks', () => {
  expect(mapTimes({ range: '00:00-24:00', blocks: [] }, ['01:00', '12:00', '24:00'])).toEqual([25, 300, 600]);
});

it('shrinks the empty hours of a 24-hour range', () => {
  const day = { range: '00:00-24:00', blocks: ['00:00-00:10', '23:00-24:00'] };

  expect(mapTimes(day, ['01:00', '02:00', '23:00'])).toEqual([60, 82, 540]);
});

it('shrinks the hours after the first of a long block', () => {
  const day = { range: '00:00-24:00', blocks: ['00:00-23:00', '23:00-24:00'] };

  expect(mapTimes(day, ['01:00', '23:00'])).toEqual([60, 540]);
});
