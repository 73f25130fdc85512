import fc from 'fast-check';
import { measureText } from '@/domain/text-layout';
import { WEEKDAYS } from '@/domain/weekdays';
import {
  createBlockFixture,
  createChildFixture,
  createSubjectFixture,
  createTimetableFixture,
} from '@dev/fixtures/builders';
import { createExtremeFixture } from '@dev/fixtures/extreme';
import { generateAppData } from '@dev/fixtures/generated';
import { layOutFixture } from './sheet-fixtures';

const PRINTABLE_AREA = { x: 44, y: 44, width: 1100, height: 752 };
const ASCENT_EM = 0.85;
const DESCENT_EM = 0.17;
/** Absorbs floating-point error. */
const TOLERANCE = 1e-6;

const FRAGMENTS = ['Art', 'Mathematics', 'W', 'i', ' ', ' ', '-', '–', '국어', '방과후학교', '漢字', 'ęż', '🎹', '👨‍👩‍👧‍👦'];

function createTextArbitrary(maxLength) {
  return fc
    .array(fc.constantFrom(...FRAGMENTS), { minLength: 1, maxLength: 16, size: 'max' })
    .map((fragments) => [...fragments.join('')].slice(0, maxLength).join('').trim())
    .filter((text) => text !== '');
}

const blockArbitrary = fc.record({
  childIndex: fc.nat(),
  subjectIndex: fc.nat(),
  weekdayIndex: fc.nat(),
  offsetMin: fc.nat(),
  durationMin: fc.constantFrom(10, 20, 45, 60, 90, 300),
  location: fc.option(createTextArbitrary(60)),
  pickupPerson: fc.option(createTextArbitrary(30)),
});

/** Blocks of one child can overlap, as those of two timetables can on a whole-family sheet. */
const dataArbitrary = fc
  .record({
    name: createTextArbitrary(40),
    weekdays: fc.subarray([...WEEKDAYS], { minLength: 1 }),
    dayEndMin: fc.constantFrom(360, 600, 1440),
    childNames: fc.array(createTextArbitrary(30), { minLength: 1, maxLength: 6 }),
    subjectNames: fc.array(createTextArbitrary(40), { minLength: 1, maxLength: 40, size: 'max' }),
    blocks: fc.array(blockArbitrary, { maxLength: 60, size: 'max' }),
  })
  .map(({ name, weekdays, dayEndMin, childNames, subjectNames, blocks }) => ({
    timetables: [createTimetableFixture({ name, weekdays, dayStartMin: 0, dayEndMin })],
    children: childNames.map((childName, index) => createChildFixture({ id: `child-${index}`, name: childName })),
    subjects: subjectNames.map((subjectName, index) =>
      createSubjectFixture({ id: `subject-${index}`, name: subjectName }),
    ),
    blocks: blocks.map(({ childIndex, subjectIndex, weekdayIndex, offsetMin, durationMin, ...details }, index) => {
      const startMin = offsetMin % (dayEndMin - durationMin + 1);
      return createBlockFixture({
        ...details,
        id: `block-${index}`,
        childId: `child-${childIndex % childNames.length}`,
        subjectId: `subject-${subjectIndex % subjectNames.length}`,
        weekday: weekdays[weekdayIndex % weekdays.length],
        startMin,
        endMin: startMin + durationMin,
      });
    }),
  }));

function getTextBounds({ text, font, anchor, x, y }) {
  const width = measureText(text, font);
  const anchorOffset = { start: 0, middle: width / 2, end: width }[anchor];
  return {
    text,
    x: x - anchorOffset,
    y: y - ASCENT_EM * font.size,
    width,
    height: (ASCENT_EM + DESCENT_EM) * font.size,
  };
}

/** The bounds of the grid and of each text and swatch around it. */
function listPageBounds({ title, dayHeaders, timeLabels, grid, childLegend, subjectLegend }) {
  const legendBounds = [childLegend, subjectLegend].flatMap((legend) =>
    legend.entries
      .flatMap(({ swatch, label }) => [swatch, getTextBounds(label)])
      .map((bounds) => ({ ...bounds, x: legend.x + bounds.x, y: legend.y + bounds.y })),
  );
  return [grid.frame, ...legendBounds, ...[title, ...dayHeaders, ...timeLabels].map(getTextBounds)];
}

function measureIntersection(first, second) {
  return {
    width: Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x),
    height: Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y),
  };
}

function listOverflows(frames, container) {
  return frames.filter((frame) => {
    const { width, height } = measureIntersection(frame, container);
    return !(width >= frame.width - TOLERANCE && height >= frame.height - TOLERANCE);
  });
}

function listCollisions(frames) {
  return frames
    .flatMap((first, index) => frames.slice(index + 1).map((second) => [first, second]))
    .filter(([first, second]) => {
      const { width, height } = measureIntersection(first, second);
      return width > TOLERANCE && height > TOLERANCE;
    });
}

function assertForEveryLayout(assertLayout) {
  fc.assert(
    fc.property(dataArbitrary, (data) => assertLayout(layOutFixture(data))),
    { seed: 20270112, numRuns: 200, examples: [[createExtremeFixture()], [generateAppData(400)]] },
  );
}

it('keeps the text of a block inside it and off its stripe', () => {
  assertForEveryLayout(({ blocks }) => {
    const overflows = blocks.flatMap(({ frame, stripeWidth, textRuns }) =>
      listOverflows(textRuns.map(getTextBounds), {
        ...frame,
        x: frame.x + stripeWidth,
        width: frame.width - stripeWidth,
      }),
    );
    expect(overflows).toEqual([]);
  });
});

it('has no collision between the texts of a block', () => {
  assertForEveryLayout(({ blocks }) => {
    expect(blocks.flatMap((block) => listCollisions(block.textRuns.map(getTextBounds)))).toEqual([]);
  });
});

it('keeps the blocks inside the grid and apart', () => {
  assertForEveryLayout(({ blocks, grid }) => {
    const frames = blocks.map((block) => block.frame);
    expect([...listOverflows(frames, grid.frame), ...listCollisions(frames)]).toEqual([]);
  });
});

it('keeps the title, labels, legends and grid inside the margins and apart', () => {
  assertForEveryLayout((layout) => {
    const frames = listPageBounds(layout);
    expect([...listOverflows(frames, PRINTABLE_AREA), ...listCollisions(frames)]).toEqual([]);
  });
});
