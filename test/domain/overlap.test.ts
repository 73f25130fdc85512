import { assertNoOverlap } from '@/domain/overlap';
import { createAppDataFixture, createBlockFixture, createTimetableFixture } from '@dev/fixtures/builders';
import { catchValidationError } from '@test/support/validation';

/** Checks a candidate against Mia's Math on Tuesday at 09:00-10:00 in `term`. Today is Tuesday, 2027-01-12. */
function findOverlapError(candidateOverrides, { term, academy, block } = {}) {
  const appData = createAppDataFixture({
    timetables: [createTimetableFixture(term), createTimetableFixture({ id: 'academy', name: 'Academy', ...academy })],
    blocks: [createBlockFixture(block)],
  });
  const candidate = createBlockFixture({ id: 'candidate', subjectId: 'art', ...candidateOverrides });
  return catchValidationError(() => assertNoOverlap(appData, candidate, '2027-01-12'));
}

describe('assertNoOverlap within a timetable', () => {
  it.each(['08:00-09:01', '09:59-11:00', '09:10-09:20', '08:00-11:00', '09:00-10:00'])(
    'throws OVERLAP for %s against 09:00-10:00',
    (time) => {
      expect(findOverlapError({ time }).code).toBe('OVERLAP');
    },
  );

  it.each([{ time: '08:00-09:00' }, { time: '10:00-11:00' }, { childId: 'leo' }, { weekday: 3 }])(
    'accepts a candidate that differs by %j',
    (overrides) => {
      expect(findOverlapError(overrides)).toBeUndefined();
    },
  );

  it('accepts a block that overlaps only its own stored position', () => {
    expect(findOverlapError({ id: 'block', time: '09:30-10:30' })).toBeUndefined();
  });

  it('names the subject, child, weekday and times of the stored block', () => {
    const { params } = findOverlapError({ time: '09:30-10:30' });

    expect(params).toEqual({ subjectName: 'Math', childName: 'Mia', weekday: 2, startMin: 540, endMin: 600 });
  });

  it('throws OVERLAP in an inactive timetable too', () => {
    expect(findOverlapError({}, { term: { isActive: false } }).code).toBe('OVERLAP');
  });
});

describe('assertNoOverlap across timetables', () => {
  const candidate = { timetableId: 'academy' };
  const vacation = { startDate: '2027-02-01', endDate: '2027-02-14' };

  it('names the other timetable', () => {
    expect(findOverlapError(candidate).params.timetableName).toBe('Spring term');
  });

  it.each([
    ['the other is inactive', { term: { isActive: false } }],
    ['its own is inactive', { academy: { isActive: false } }],
    ['one ends before the other starts', { term: { endDate: '2027-01-31' }, academy: vacation }],
    ['their only common date is a Monday', { term: { endDate: '2027-02-01' }, academy: vacation }],
    ['their common dates are all past', { term: { endDate: '2027-01-11' } }],
    [
      'it runs in the days off of the other',
      { term: { excludedDateRanges: [{ ...vacation, label: '' }] }, academy: vacation },
    ],
  ])('accepts the same Tuesday slot when %s', (_, overrides) => {
    expect(findOverlapError(candidate, overrides)).toBeUndefined();
  });

  it('throws OVERLAP when they share a single Tuesday', () => {
    expect(findOverlapError(candidate, { term: { endDate: '2027-02-02' }, academy: vacation }).code).toBe('OVERLAP');
  });

  it('throws OVERLAP although the stored block is skipped on their only common Tuesday', () => {
    const overrides = { term: { endDate: '2027-01-12' }, block: { excludedDates: ['2027-01-12'] } };

    expect(findOverlapError(candidate, overrides).code).toBe('OVERLAP');
  });
});
