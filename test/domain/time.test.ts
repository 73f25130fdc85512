import {
  areRangesEqual,
  ceilToStep,
  floorToHour,
  floorToStep,
  format24HourTime,
  listSteps,
  moveRangeStart,
  snapToStep,
} from '@/domain/time';
import { parseTime, parseTimeRange } from '@dev/fixtures/builders';

describe('rounding', () => {
  it.each([
    [snapToStep, 634, 630],
    [snapToStep, 635, 640],
    [floorToStep, 549, 540],
    [floorToStep, 540, 540],
    [ceilToStep, 541, 550],
    [ceilToStep, 540, 540],
    [floorToHour, 599, 540],
  ])('%p rounds %i to %i', (roundMinute, minute, expectedMinute) => {
    expect(roundMinute(minute)).toBe(expectedMinute);
  });
});

describe('areRangesEqual', () => {
  it.each([
    ['09:00-10:00', true],
    ['09:10-10:00', false],
    ['09:00-10:10', false],
  ])('for 09:00-10:00 and %s is %s', (time, expectedResult) => {
    expect(areRangesEqual(parseTimeRange('09:00-10:00'), parseTimeRange(time))).toBe(expectedResult);
  });
});

describe('format24HourTime', () => {
  it.each([
    [0, '00:00'],
    [545, '09:05'],
    [1440, '24:00'],
  ])('formats %i as %s', (minute, expectedText) => {
    expect(format24HourTime(minute)).toBe(expectedText);
  });
});

describe('listSteps', () => {
  it.each([
    ['08:00-10:00', [480, 540]],
    ['08:30-10:10', [540, 600]],
    ['08:10-08:50', []],
  ])('lists the hours in %s as %j', (time, expectedMinutes) => {
    expect(listSteps(parseTimeRange(time), 60)).toEqual(expectedMinutes);
  });
});

describe('moveRangeStart', () => {
  it.each([
    ['keeps the duration', '09:00-09:45', '13:10', '13:10-13:55'],
    ['clips the end at 24:00', '09:00-10:00', '23:30', '23:30-24:00'],
    ['keeps the end of a reversed range', '11:00-10:00', '09:30', '09:30-10:00'],
  ])('%s: %s moved to %s gives %s', (_, time, startTime, expectedTime) => {
    expect(moveRangeStart(parseTimeRange(time), parseTime(startTime))).toEqual(parseTimeRange(expectedTime));
  });
});
