import * as z from 'zod';
import { createNameSchema, createOptionalTextSchema, createTextSchema, reportIssue } from './field-schemas';
import * as limits from './limits';
import { CHILD_COLOR_KEYS, SUBJECT_COLOR_KEYS } from './palette';
import { getDuration, MIN_BLOCK_DURATION_MIN, MIN_DAY_RANGE_MIN, MINUTES_PER_DAY, STEP_MIN } from './time';
import { WEEK_STARTS, WEEKDAYS } from './weekdays';

export const SCHEMA_VERSION = 1;

export const LEAD_OPTIONS_MIN = [5, 10, 15, 30, 60] as const;
export type LeadMin = (typeof LEAD_OPTIONS_MIN)[number];

const idSchema = z.string().min(1);
export const timestampSchema = z.iso.datetime({ offset: true });
// Years 1000 to 2999: date arithmetic must keep four-digit years, or string order is no longer date order.
const localDateSchema = z.iso.date().regex(/^[12]/);
const weekdaySchema = z.literal(WEEKDAYS);
const minuteSchema = z.int().min(0).max(MINUTES_PER_DAY);
const leadMinSchema = z.literal(LEAD_OPTIONS_MIN).nullable();

export const weekdaysSchema = z
  .array(weekdaySchema)
  .overwrite((weekdays) => WEEKDAYS.filter((weekday) => weekdays.includes(weekday)))
  .refine((weekdays) => weekdays.length > 0, reportIssue({ code: 'NO_WEEKDAY' }));

function areDatesOrdered({ startDate, endDate }: { startDate: string | null; endDate: string | null }): boolean {
  return startDate === null || endDate === null || startDate <= endDate;
}

export const childSchema = z.object({
  id: idSchema,
  name: createNameSchema(limits.MAX_CHILD_NAME_LENGTH),
  colorKey: z.enum(CHILD_COLOR_KEYS),
  createdAt: timestampSchema,
});

export const subjectSchema = z.object({
  id: idSchema,
  name: createNameSchema(limits.MAX_SUBJECT_NAME_LENGTH),
  colorKey: z.enum(SUBJECT_COLOR_KEYS),
  createdAt: timestampSchema,
});

export const excludedDateRangeSchema = z
  .object({
    startDate: localDateSchema,
    endDate: localDateSchema,
    label: createTextSchema(limits.MAX_DATE_RANGE_LABEL_LENGTH),
  })
  .refine(areDatesOrdered, reportIssue({ code: 'DATE_RANGE_REVERSED', field: 'endDate' }));

export const timetableSchema = z
  .object({
    id: idSchema,
    name: createNameSchema(limits.MAX_TIMETABLE_NAME_LENGTH),
    weekdays: weekdaysSchema,
    dayStartMin: minuteSchema.multipleOf(STEP_MIN),
    dayEndMin: minuteSchema.multipleOf(STEP_MIN),
    defaultChildId: idSchema.nullable(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    isActive: z.boolean().default(true),
    allowExactTimes: z.boolean().default(false),
    startDate: localDateSchema.nullable().default(null),
    endDate: localDateSchema.nullable().default(null),
    excludedDateRanges: z.array(excludedDateRangeSchema).default([]),
  })
  .refine(
    (timetable) => timetable.dayEndMin - timetable.dayStartMin >= MIN_DAY_RANGE_MIN,
    reportIssue({ code: 'DAY_RANGE_TOO_SHORT', field: 'dayEndMin' }),
  )
  .refine(areDatesOrdered, reportIssue({ code: 'DATE_RANGE_REVERSED', field: 'endDate' }));

export const blockSchema = z
  .object({
    id: idSchema,
    timetableId: idSchema,
    childId: z.string().refine((childId) => childId !== '', reportIssue({ code: 'UNKNOWN_CHILD' })),
    subjectId: z.string().refine((subjectId) => subjectId !== '', reportIssue({ code: 'UNKNOWN_SUBJECT' })),
    weekday: weekdaySchema,
    startMin: minuteSchema,
    endMin: minuteSchema,
    location: createOptionalTextSchema(limits.MAX_LOCATION_LENGTH),
    note: createOptionalTextSchema(limits.MAX_NOTE_LENGTH),
    reminderLeadMin: leadMinSchema,
    notificationIds: z.array(z.string()),
    excludedDates: z.array(localDateSchema).default([]),
    pickupPerson: createOptionalTextSchema(limits.MAX_PICKUP_PERSON_LENGTH).default(null),
    pickupLeadMin: leadMinSchema.default(null),
  })
  .refine(
    (block) => getDuration(block) >= MIN_BLOCK_DURATION_MIN,
    reportIssue({ code: 'DURATION_TOO_SHORT', field: 'endMin' }),
  );

export const settingsSchema = z.object({
  remindersEnabled: z.boolean(),
  use24h: z.boolean(),
  weekStart: z.literal(WEEK_STARTS),
  lastSubjectId: idSchema.nullable(),
  onboarded: z.boolean(),
  notificationPermissionRequested: z.boolean().default(false),
  lastBackupAt: timestampSchema.nullable().default(null),
});

export const appDataSchema = z.object({
  children: z.array(childSchema),
  subjects: z.array(subjectSchema),
  timetables: z.array(timetableSchema),
  blocks: z.array(blockSchema),
  settings: settingsSchema,
});

export type Child = z.output<typeof childSchema>;
export type Subject = z.output<typeof subjectSchema>;
export type ExcludedDateRange = z.output<typeof excludedDateRangeSchema>;
export type Timetable = z.output<typeof timetableSchema>;
export type Block = z.output<typeof blockSchema>;
export type Settings = z.output<typeof settingsSchema>;
export type AppData = z.output<typeof appDataSchema>;
