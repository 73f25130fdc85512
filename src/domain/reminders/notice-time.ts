import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/domain/time';

const DAYTIME_START_MIN = 8 * MINUTES_PER_HOUR;
const DAYTIME_END_MIN = 20 * MINUTES_PER_HOUR;
const NOTICE_LEAD_MIN = 60;

/** The latest minute offset at or before `minuteOffset` that is within daytime. */
function floorToDaytime(minuteOffset: number): number {
  const dayOffset = Math.floor((minuteOffset - DAYTIME_START_MIN) / MINUTES_PER_DAY);
  return Math.min(minuteOffset, dayOffset * MINUTES_PER_DAY + DAYTIME_END_MIN);
}

/**
 * The minute offset of the `openApp` notice for a plan that expires at `expiryOffset`. It is as late as is useful,
 * so that the next sync usually replaces it before it fires.
 */
export function getNoticeOffset(expiryOffset: number, nowOffset: number): number {
  const preferredOffsets = [
    floorToDaytime(expiryOffset - NOTICE_LEAD_MIN),
    floorToDaytime(expiryOffset - 1),
    expiryOffset - 1,
  ];
  return preferredOffsets.find((offset) => offset > nowOffset) ?? nowOffset + 1;
}
