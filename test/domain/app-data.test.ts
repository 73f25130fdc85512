import { parseAppData } from '@/domain/app-data';
import {
  createAppDataFixture,
  createBlockFixture,
  createChildFixture,
  createSettingsFixture,
  createSubjectFixture,
  createTimetableFixture,
} from '@dev/fixtures/builders';
import { catchValidationError } from '@test/support/validation';

function parseFixture(overrides) {
  return parseAppData({ schemaVersion: 1, ...createAppDataFixture(overrides) });
}

function getErrorCode(overrides) {
  return catchValidationError(() => parseFixture(overrides))?.code;
}

describe('parseAppData', () => {
  it('returns valid data without schemaVersion or unknown keys', () => {
    expect(parseFixture({ theme: 'dark' })).toEqual(createAppDataFixture());
  });

  it('throws NEWER_VERSION for schemaVersion 2, whatever its records are', () => {
    expect(getErrorCode({ schemaVersion: 2, blocks: {} })).toBe('NEWER_VERSION');
  });

  it.each([0, 1.5, '1', null])('throws INVALID_VALUE for schemaVersion %p', (schemaVersion) => {
    expect(getErrorCode({ schemaVersion })).toBe('INVALID_VALUE');
  });

  it.each([
    ['children', createChildFixture()],
    ['subjects', createSubjectFixture()],
    ['timetables', createTimetableFixture()],
    ['blocks', createBlockFixture()],
  ])('throws DUPLICATE_ID when two %s share an id', (key, record) => {
    expect(getErrorCode({ [key]: [record, record] })).toBe('DUPLICATE_ID');
  });

  it('throws DUPLICATE_SUBJECT for Math and MATH', () => {
    const subjects = [createSubjectFixture(), createSubjectFixture({ id: 'other', name: 'MATH' })];

    expect(getErrorCode({ subjects })).toBe('DUPLICATE_SUBJECT');
  });

  it.each([
    ['UNKNOWN_CHILD', { childId: 'deleted' }],
    ['UNKNOWN_SUBJECT', { subjectId: 'deleted' }],
    ['UNKNOWN_TIMETABLE', { timetableId: 'deleted' }],
    ['OUT_OF_RANGE', { time: '07:50-09:00' }],
  ])('throws %s for a block with %j', (expectedCode, overrides) => {
    expect(getErrorCode({ blocks: [createBlockFixture(overrides)] })).toBe(expectedCode);
  });

  it('throws UNKNOWN_CHILD for a dangling defaultChildId', () => {
    expect(getErrorCode({ timetables: [createTimetableFixture({ defaultChildId: 'deleted' })] })).toBe('UNKNOWN_CHILD');
  });

  it('throws UNKNOWN_SUBJECT for a dangling lastSubjectId', () => {
    expect(getErrorCode({ settings: createSettingsFixture({ lastSubjectId: 'deleted' }) })).toBe('UNKNOWN_SUBJECT');
  });

  it('throws OVERLAP for overlapping blocks of one child in one timetable', () => {
    const blocks = [createBlockFixture({ id: 'later', time: '09:50-10:50' }), createBlockFixture()];

    expect(getErrorCode({ blocks })).toBe('OVERLAP');
  });

  it.each([{ time: '08:00-09:00' }, { childId: 'leo' }, { weekday: 3 }, { timetableId: 'academy' }])(
    'accepts a second block that differs from the first by %j',
    (overrides) => {
      const timetables = [createTimetableFixture(), createTimetableFixture({ id: 'academy' })];
      const blocks = [createBlockFixture(), createBlockFixture({ id: 'second', ...overrides })];

      expect(parseFixture({ timetables, blocks }).blocks).toEqual(blocks);
    },
  );
});
