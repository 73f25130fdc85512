import type { Block, Timetable } from './schemas';
import { isRangeOnStep, type TimeRange } from './time';
import { ValidationError } from './validation-error';

export function getDayRange(timetable: Pick<Timetable, 'dayStartMin' | 'dayEndMin'>): TimeRange {
  return { startMin: timetable.dayStartMin, endMin: timetable.dayEndMin };
}

export function isWithinDayRange(range: TimeRange, timetable: Timetable): boolean {
  return range.startMin >= timetable.dayStartMin && range.endMin <= timetable.dayEndMin;
}

export function assertBlockFitsTimetable(block: Block, timetable: Timetable): void {
  if (!timetable.weekdays.includes(block.weekday)) {
    throw new ValidationError({ code: 'WEEKDAY_DISABLED', params: { weekday: block.weekday } });
  }
  if (!timetable.allowExactTimes && !isRangeOnStep(block)) {
    throw new ValidationError({ code: 'OFF_STEP', params: { startMin: block.startMin, endMin: block.endMin } });
  }
  if (!isWithinDayRange(block, timetable)) {
    throw new ValidationError({ code: 'OUT_OF_RANGE', params: { startMin: block.startMin, endMin: block.endMin } });
  }
}

export function hasReminder(block: Pick<Block, 'reminderLeadMin' | 'pickupLeadMin'>): boolean {
  return block.reminderLeadMin !== null || block.pickupLeadMin !== null;
}
