import { listFamilyTimetables, selectExportContent } from '@/domain/export/export-content';
import {
  createAppDataFixture,
  createBlockFixture,
  createSettingsFixture,
  createTimetableFixture,
  parseTimeRange,
} from '@dev/fixtures/builders';

const MIA_MATH = createBlockFixture({ id: 'mia-math', time: '09:20-10:00' });
const LEO_ART = createBlockFixture({ id: 'leo-art', childId: 'leo', subjectId: 'art', time: '14:00-15:10' });
const TERM = createTimetableFixture();
const CLUBS = createTimetableFixture({ id: 'clubs', weekdays: [5, 7] });

function selectContent(data, { timetables = [TERM], childId = null } = {}) {
  return selectExportContent(createAppDataFixture(data), timetables, childId);
}

describe('selectExportContent', () => {
  it('crops the range to the hours that have blocks', () => {
    expect(selectContent({ blocks: [MIA_MATH, LEO_ART] }).range).toEqual(parseTimeRange('09:00-16:00'));
  });

  it('selects the day range and no records for an empty timetable', () => {
    expect(selectContent({})).toMatchObject({ range: parseTimeRange('08:00-20:00'), children: [], subjects: [] });
  });

  it('selects only the blocks, subjects and hours of childId', () => {
    expect(selectContent({ blocks: [MIA_MATH, LEO_ART] }, { childId: 'leo' })).toMatchObject({
      blocks: [LEO_ART],
      children: [{ name: 'Leo' }],
      subjects: [{ name: 'Art' }],
      range: parseTimeRange('14:00-16:00'),
    });
  });

  it('names the child of childId when that child has no blocks', () => {
    expect(selectContent({ blocks: [MIA_MATH] }, { childId: 'leo' }).children).toMatchObject([{ name: 'Leo' }]);
  });

  it('omits the blocks of other timetables', () => {
    expect(selectContent({ blocks: [MIA_MATH, { ...LEO_ART, timetableId: 'clubs' }] }).blocks).toEqual([MIA_MATH]);
  });

  it('sorts the subjects by name', () => {
    expect(selectContent({ blocks: [MIA_MATH, LEO_ART] }).subjects).toMatchObject([{ name: 'Art' }, { name: 'Math' }]);
  });

  it('merges the weekdays of all timetables in weekStart order', () => {
    const content = selectContent({ settings: createSettingsFixture({ weekStart: 7 }) }, { timetables: [TERM, CLUBS] });

    expect(content.weekdays).toEqual([7, 1, 2, 3, 4, 5]);
  });
});

describe('listFamilyTimetables', () => {
  const TODAY = '2027-01-12';
  const ENDED = createTimetableFixture({ id: 'ended', endDate: '2027-01-11' });

  it('returns the timetables that run today', () => {
    expect(listFamilyTimetables([TERM, ENDED, CLUBS], TERM, TODAY)).toEqual([TERM, CLUBS]);
  });

  it('returns none when no other timetable runs today', () => {
    expect(listFamilyTimetables([TERM, ENDED], TERM, TODAY)).toEqual([]);
  });

  it('returns none when the exported timetable does not run today', () => {
    expect(listFamilyTimetables([TERM, ENDED, CLUBS], ENDED, TODAY)).toEqual([]);
  });
});
