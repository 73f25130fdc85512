import type { TFunction } from 'i18next';
import { ValidationError, type ValidationIssue } from '@/domain/validation-error';
import type { Weekday } from '@/domain/weekdays';
import type { Formatters } from '@/shared/i18n/FormattersProvider';
import type { Message } from '@/shared/ui/Banner';

function describeOverlap({ params = {} }: ValidationIssue, t: TFunction, formatters: Formatters): Message {
  const { subjectName = '', childName = '', timetableName } = params;
  const slot = { weekday: params.weekday as Weekday, startMin: Number(params.startMin), endMin: Number(params.endMin) };
  const dayAndTime = formatters.formatDayAndTime(slot, 'wide');
  return {
    text: t('errors.overlap', { subjectName, childName }),
    detail: timetableName === undefined ? dayAndTime : t('errors.overlapElsewhere', { dayAndTime, timetableName }),
  };
}

export function describeIssue(issue: ValidationIssue, t: TFunction, formatters: Formatters): Message {
  switch (issue.code) {
    case 'REQUIRED':
      return { text: t('errors.required') };
    case 'TOO_LONG':
      return { text: t('errors.tooLong', { maxLength: Number(issue.params?.maxLength) }) };
    case 'DUPLICATE_SUBJECT':
      return { text: t('errors.duplicateSubject', { name: String(issue.params?.name) }) };
    case 'UNKNOWN_CHILD':
      return { text: t('errors.chooseChild') };
    case 'UNKNOWN_SUBJECT':
      return { text: t('errors.chooseSubject') };
    case 'NO_WEEKDAY':
      return { text: t('errors.chooseWeekday') };
    case 'DAY_RANGE_TOO_SHORT':
      return { text: t('errors.dayRangeTooShort') };
    case 'DATE_RANGE_REVERSED':
      return { text: t('errors.dateRangeReversed') };
    case 'DURATION_TOO_SHORT':
      return { text: t('errors.durationTooShort') };
    case 'OFF_STEP':
      return { text: t('errors.offStep') };
    case 'OUT_OF_RANGE':
    case 'WEEKDAY_DISABLED':
      return { text: t('errors.outOfRange') };
    case 'OVERLAP':
      return describeOverlap(issue, t, formatters);
    case 'BLOCK_LIMIT':
      return { text: t('errors.blockLimit'), detail: t('errors.limitDetail') };
    case 'STORAGE_LIMIT':
      return { text: t('errors.storageLimit'), detail: t('errors.limitDetail') };
    default:
      return { text: t('errors.writeFailed') };
  }
}

/** Describes the rejection of a store action: a broken rule, or else a failed write. */
export function describeError(error: unknown, t: TFunction, formatters: Formatters): Message {
  if (error instanceof ValidationError) return describeIssue(error, t, formatters);
  return { text: t('errors.writeFailed'), detail: t('errors.writeFailedDetail') };
}
