import { createBlockTextLayout } from '@/domain/export/block-text';
import { listTexts } from './sheet-fixtures';

const LABELS = {
  subject: 'Ballet',
  timeRange: '15:00–16:20',
  getStartTime: () => '15:00',
  location: null,
  pickup: null,
  child: null,
};
const CHILD = { name: 'Wilhelmina', abbreviation: 'W' };

function layOutTexts(labels, width, height) {
  return listTexts(createBlockTextLayout(false)({ ...LABELS, ...labels }, { x: 0, y: 0, width, height }));
}

it.each([
  [300, 40, ['Ballet', '15:00–16:20 · Dance Hall · Pickup: Dad']],
  [80, 80, ['Ballet', '15:00–16:20', 'Dance Hall', 'Pickup: Dad']],
  [80, 32, ['Ballet', '15:00–16:20', 'Pickup: Dad']],
  [70, 20, ['Ballet', '15:00–16:20']],
  [30, 40, ['Ballet', '15:00–', '16:20']],
  [30, 20, ['Ballet', '15:00']],
  [30, 10, ['Ballet']],
  [30, 5, []],
])('fills a frame of %d x %d with %j', (width, height, expectedTexts) => {
  expect(layOutTexts({ location: 'Dance Hall', pickup: 'Pickup: Dad' }, width, height)).toEqual(expectedTexts);
});

it('fits the subject, time and child on the one line of a low frame', () => {
  expect(layOutTexts({ child: CHILD }, 180, 10)).toEqual(['Ballet', '15:00–16:20', 'Wilhelmina']);
});

it('abbreviates a child name that is wider than the frame', () => {
  expect(layOutTexts({ child: CHILD }, 30, 60)).toEqual(['Ballet', '15:00–', '16:20', 'W']);
});

it('shortens the subject to keep the child', () => {
  const labels = { subject: 'Advanced Mathematics Olympiad Workshop 2', child: CHILD };

  expect(layOutTexts(labels, 62, 10)).toEqual(['Advanced…', 'W']);
});

it.each([
  ['Social studies', 52, ['Social', 'studies']],
  ['Mother-tongue', 52, ['Mother-', 'tongue']],
  ['Mathematics', 40, ['Mathe-', 'matics']],
  ['창의융합과학', 30, ['창의융', '합과학']],
])('wraps the subject %j at width %d as %j', (subject, width, expectedLines) => {
  expect(layOutTexts({ subject }, width, 80).slice(0, 2)).toEqual(expectedLines);
});

it('keeps the location when a long word has already reduced the font size', () => {
  expect(layOutTexts({ subject: 'Conversation', location: 'Room 3' }, 55, 60)).toContain('Room 3');
});

it('splits a location that has no spaces', () => {
  const labels = { location: '서울교육대학교부설초등학교' };

  expect(layOutTexts(labels, 80, 60)).toEqual(['Ballet', '15:00–16:20', '서울교육대학교', '부설초등학교']);
});
