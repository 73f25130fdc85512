import { parseRecord } from '@/domain/field-schemas';
import {
  blockSchema,
  childSchema,
  excludedDateRangeSchema,
  settingsSchema,
  subjectSchema,
  timetableSchema,
} from '@/domain/schemas';
import {
  createBlockFixture,
  createChildFixture,
  createSettingsFixture,
  createSubjectFixture,
  createTimetableFixture,
} from '@dev/fixtures/builders';
import { catchValidationError } from '@test/support/validation';

const DATE_RANGE = { startDate: '2027-02-01', endDate: '2027-02-14', label: 'Winter break' };

const PARSERS = {
  child: (overrides) => parseRecord(childSchema, createChildFixture(overrides)),
  subject: (overrides) => parseRecord(subjectSchema, createSubjectFixture(overrides)),
  timetable: (overrides) => parseRecord(timetableSchema, createTimetableFixture(overrides)),
  dateRange: (overrides) => parseRecord(excludedDateRangeSchema, { ...DATE_RANGE, ...overrides }),
  block: (overrides) => parseRecord(blockSchema, createBlockFixture(overrides)),
  settings: (overrides) => parseRecord(settingsSchema, createSettingsFixture(overrides)),
};

describe.each([
  ['child', 'name', 30],
  ['subject', 'name', 40],
  ['timetable', 'name', 40],
  ['dateRange', 'label', 40],
  ['block', 'location', 60],
  ['block', 'note', 200],
  ['block', 'pickupPerson', 30],
])('%s.%s', (entity, field, maxLength) => {
  it(`accepts ${maxLength} code points`, () => {
    const text = '🎹'.repeat(maxLength);

    expect(PARSERS[entity]({ [field]: text })[field]).toBe(text);
  });

  it(`reports TOO_LONG for ${maxLength + 1} code points`, () => {
    const error = catchValidationError(() => PARSERS[entity]({ [field]: 'a'.repeat(maxLength + 1) }));

    expect(error.issues).toEqual([{ code: 'TOO_LONG', field, params: { maxLength } }]);
  });
});

describe('record schemas', () => {
  it.each([
    ['timetable', { dayStartMin: 0, dayEndMin: 1440 }],
    ['timetable', { dayStartMin: 480, dayEndMin: 540 }],
    ['timetable', { startDate: '2028-02-29', endDate: '2028-02-29' }],
    ['dateRange', { label: '' }],
    ['block', { startMin: 0, endMin: 10 }],
    ['block', { startMin: 1430, endMin: 1440 }],
    ...[5, 10, 15, 30, 60].map((leadMin) => ['block', { reminderLeadMin: leadMin, pickupLeadMin: leadMin }]),
  ])('%s accepts %j', (entity, overrides) => {
    expect(PARSERS[entity](overrides)).toMatchObject(overrides);
  });

  it.each([
    ['child', { name: '  ' }, 'REQUIRED', 'name'],
    ['child', { id: '' }, 'INVALID_VALUE', 'id'],
    ['child', { colorKey: 'blue' }, 'INVALID_VALUE', 'colorKey'],
    ['child', { createdAt: '2027-01-01' }, 'INVALID_VALUE', 'createdAt'],
    ['subject', { name: '' }, 'REQUIRED', 'name'],
    ['subject', { colorKey: 'coral' }, 'INVALID_VALUE', 'colorKey'],
    ['timetable', { name: '' }, 'REQUIRED', 'name'],
    ['timetable', { weekdays: [] }, 'NO_WEEKDAY', 'weekdays'],
    ['timetable', { weekdays: [1, 8] }, 'INVALID_VALUE', 'weekdays.1'],
    ['timetable', { dayEndMin: 530 }, 'DAY_RANGE_TOO_SHORT', 'dayEndMin'],
    ['timetable', { dayStartMin: -10 }, 'INVALID_VALUE', 'dayStartMin'],
    ['timetable', { dayStartMin: 485 }, 'INVALID_VALUE', 'dayStartMin'],
    ['timetable', { dayEndMin: 1205 }, 'INVALID_VALUE', 'dayEndMin'],
    ['timetable', { dayEndMin: 1450 }, 'INVALID_VALUE', 'dayEndMin'],
    ['timetable', { startDate: '2027-02-29' }, 'INVALID_VALUE', 'startDate'],
    ['timetable', { startDate: '2027-03-02', endDate: '2027-03-01' }, 'DATE_RANGE_REVERSED', 'endDate'],
    ['dateRange', { endDate: '2027-01-31' }, 'DATE_RANGE_REVERSED', 'endDate'],
    ['dateRange', { endDate: '9999-12-31' }, 'INVALID_VALUE', 'endDate'],
    ['block', { time: '09:00-09:09' }, 'DURATION_TOO_SHORT', 'endMin'],
    ['block', { time: '23:00-01:00' }, 'DURATION_TOO_SHORT', 'endMin'],
    ['block', { time: '23:00-24:01' }, 'INVALID_VALUE', 'endMin'],
    ['block', { startMin: 540.5 }, 'INVALID_VALUE', 'startMin'],
    ['block', { weekday: 0 }, 'INVALID_VALUE', 'weekday'],
    ['block', { reminderLeadMin: 20 }, 'INVALID_VALUE', 'reminderLeadMin'],
    ['block', { childId: '' }, 'UNKNOWN_CHILD', 'childId'],
    ['block', { subjectId: '' }, 'UNKNOWN_SUBJECT', 'subjectId'],
    ['settings', { weekStart: 2 }, 'INVALID_VALUE', 'weekStart'],
  ])('%s with %j reports %s on %s', (entity, overrides, code, field) => {
    expect(catchValidationError(() => PARSERS[entity](overrides)).issues).toEqual([{ code, field }]);
  });

  it.each([
    ['timetable', 'isActive', true],
    ['timetable', 'allowExactTimes', false],
    ['timetable', 'startDate', null],
    ['timetable', 'endDate', null],
    ['timetable', 'excludedDateRanges', []],
    ['block', 'excludedDates', []],
    ['block', 'pickupPerson', null],
    ['block', 'pickupLeadMin', null],
    ['settings', 'notificationPermissionRequested', false],
    ['settings', 'lastBackupAt', null],
  ])('%s.%s defaults to %j', (entity, field, expectedValue) => {
    expect(PARSERS[entity]({ [field]: undefined })[field]).toEqual(expectedValue);
  });

  it('sorts weekdays and removes repeated ones', () => {
    expect(PARSERS.timetable({ weekdays: [7, 1, 3, 1] }).weekdays).toEqual([1, 3, 7]);
  });
});
