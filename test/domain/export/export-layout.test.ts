import { createBlockFixture, createSubjectFixture, createTimetableFixture } from '@dev/fixtures/builders';
import { createExtremeFixture } from '@dev/fixtures/extreme';
import { layOutFixture, listTexts } from './sheet-fixtures';

const SIBLING_BLOCKS = [
  createBlockFixture(),
  createBlockFixture({ id: 'leo-art', childId: 'leo', subjectId: 'art', time: '09:30-10:30' }),
];

function listLegendTexts(legend) {
  return legend.entries.map((entry) => entry.label.text);
}

function layOutSubjectLegend(names) {
  const subjects = names.map((name) => createSubjectFixture({ id: name, name }));
  const blocks = names.map((name, index) =>
    createBlockFixture({ id: name, subjectId: name, startMin: 480 + index * 20, endMin: 500 + index * 20 }),
  );
  return layOutFixture({ subjects, blocks }).subjectLegend;
}

it('labels each weekday of the timetable', () => {
  const { dayHeaders } = layOutFixture({ timetables: [createTimetableFixture({ weekdays: [1, 3, 6] })] });

  expect(listTexts(dayHeaders)).toEqual(['Monday', 'Wednesday', 'Saturday']);
});

it('labels each hour in use, including the last', () => {
  expect(listTexts(layOutFixture({ blocks: SIBLING_BLOCKS }).timeLabels)).toEqual(['09:00', '10:00', '11:00']);
});

it('places overlapping blocks side by side', () => {
  const [left, right] = layOutFixture({ blocks: SIBLING_BLOCKS }).blocks;

  expect(left.frame.x + left.frame.width).toBeLessThan(right.frame.x);
});

it('names the child in each block when there are several', () => {
  const { blocks } = layOutFixture({ blocks: SIBLING_BLOCKS });

  expect(blocks.map((block) => listTexts(block.textRuns))).toEqual([
    ['Math', 'Mia', '09:00–10:00'],
    ['Art', 'Leo', '09:30–10:30'],
  ]);
});

it('names a single child in the legend only', () => {
  const { blocks, childLegend } = layOutFixture({ blocks: [createBlockFixture()] });

  expect(listLegendTexts(childLegend)).toEqual(['Mia']);
  expect(listTexts(blocks[0].textRuns)).toEqual(['Math', '09:00–10:00']);
});

it('gives every block of the extreme fixture a subject and a child', () => {
  const { blocks } = layOutFixture(createExtremeFixture());

  expect(blocks.filter((block) => block.textRuns.length < 2)).toEqual([]);
});

it('wraps a legend of 30 subjects without shortening them', () => {
  const names = Array.from({ length: 30 }, (_, index) => `Social studies ${index}`);

  expect(listLegendTexts(layOutSubjectLegend(names))).toEqual(names);
});

it('lists all of 30 subjects that have 40-character names', () => {
  const names = Array.from({ length: 30 }, (_, index) => String(index).padEnd(40, '학'));

  expect(layOutSubjectLegend(names).entries).toHaveLength(30);
});
