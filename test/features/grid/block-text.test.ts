import { layOutBlockText } from '@/features/grid/block-text';

const INPUT = {
  subjectName: 'Social studies',
  startTime: '09:00',
  childName: null,
  location: 'Room 3',
  width: 70,
  height: 71,
  fontScale: 1,
};

function listLines(overrides) {
  const { titleLines, detailLines } = layOutBlockText({ ...INPUT, ...overrides });
  return [...titleLines, ...detailLines];
}

it.each([
  [71, ['Social', 'studies', '09:00', 'Room 3']],
  [47, ['Social', 'studies', '09:00']],
  [35, ['Social', 'studies']],
  [23, ['Social st…']],
])('at a height of %i shows %j', (height, expectedLines) => {
  expect(listLines({ height })).toEqual(expectedLines);
});

it('keeps the line of a 10-minute block within its height', () => {
  expect(layOutBlockText({ ...INPUT, height: 11, fontScale: 1.3 })).toMatchObject({ topPadding: 0, lineHeight: 11 });
});

it.each([
  ['Art', 34, false],
  ['Reading', 34, true],
  ['Art', 22, true],
  ['방과후미술', 22, false],
])('for "%s" at a width of %i, isRotated is %s', (subjectName, width, expectedIsRotated) => {
  expect(layOutBlockText({ ...INPUT, subjectName, width }).isRotated).toBe(expectedIsRotated);
});

it('breaks Hangul between syllables in a narrow lane', () => {
  expect(listLines({ subjectName: '방과후미술', width: 34 })).toEqual(['방과후', '미술', '09:00']);
});
