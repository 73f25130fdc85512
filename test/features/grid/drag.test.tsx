import { act, screen } from '@testing-library/react-native';
import { layOutBlockText } from '@/features/grid/block-text';
import {
  createBlockFixture,
  createSettingsFixture,
  createTimetableFixture,
  parseTimeRange,
} from '@dev/fixtures/builders';
import { performDrag, pressBlock, renderGrid, startDrag } from '@test/support/grid';
import { advanceTime, dispatchEvent, openTab, pressButton, pressControl, readStored } from '@test/support/render-app';

jest.mock('@/features/grid/block-text', () => ({
  layOutBlockText: jest.fn(jest.requireActual('@/features/grid/block-text').layOutBlockText),
}));

const MATH = createBlockFixture();
const ART = createBlockFixture({ id: 'art', subjectId: 'art', time: '13:00-14:00' });

async function renderSelectedBlock(data = { blocks: [MATH, ART] }) {
  const services = await renderGrid(data);
  await pressBlock();
  return services;
}

function expectStoredRange(storage, time) {
  expect(readStored(storage, 'blocks')[0]).toMatchObject(parseTimeRange(time));
}

it('acceptance 4: dragging the end handle to 10:34 saves 10:30', async () => {
  const { storage } = await renderSelectedBlock();

  await performDrag('end-handle-gesture', [34]);

  expectStoredRange(storage, '09:00-10:30');
});

it('saves 18:30-20:00 when a 90-minute block is moved past the day end', async () => {
  const { storage } = await renderSelectedBlock({ blocks: [createBlockFixture({ time: '17:00-18:30' })] });

  await performDrag('move-gesture', [300]);

  expectStoredRange(storage, '18:30-20:00');
});

it('moves an exact start of 08:55 to 09:05', async () => {
  const { storage } = await renderSelectedBlock({
    timetables: [createTimetableFixture({ allowExactTimes: true })],
    blocks: [createBlockFixture({ time: '08:55-09:40' })],
  });

  await performDrag('start-handle-gesture', [8]);

  expectStoredRange(storage, '09:05-09:40');
});

it('moves the unselected block under a long press', async () => {
  const { storage } = await renderGrid({ blocks: [MATH, ART] });

  await performDrag('long-press-gesture', [60], { x: 140, y: 150 });

  expectStoredRange(storage, '10:00-11:00');
});

it('triggers one haptic for each change of the snapped value', async () => {
  const { haptics } = await renderSelectedBlock();

  await performDrag('move-gesture', [2, 6, 9, 14, 16, 22, 12]);

  expect(haptics.triggerCount).toBe(3);
});

it('writes once for a drag over several steps', async () => {
  const { storage } = await renderSelectedBlock();

  await performDrag('move-gesture', [10, 20, 30]);

  expect(storage.writeCount).toBe(1);
});

it('lays out no other block during a drag or after its release', async () => {
  await renderSelectedBlock();
  layOutBlockText.mockClear();

  await performDrag('move-gesture', [10, 20, 30]);

  expect(new Set(layOutBlockText.mock.calls.map(([input]) => input.subjectName))).toEqual(new Set(['Math']));
});

it('shows the last of several quick steps in the live label', async () => {
  await renderSelectedBlock();

  await startDrag('move-gesture', [10, 20, 30]);

  expect(screen.getByTestId('drag-label')).toHaveTextContent('09:30–10:30');
});

it("turns the label red over the same child's block", async () => {
  await renderSelectedBlock();

  await startDrag('move-gesture', [210]);

  expect(screen.getByTestId('drag-label')).toHaveStyle({ backgroundColor: '#B92C3E' });
});

it("refuses a drop on the same child's block", async () => {
  const { storage } = await renderSelectedBlock();

  await performDrag('move-gesture', [210]);

  expect(screen.getByText('Overlaps Art for Mia')).toBeOnTheScreen();
  expect(storage.writeCount).toBe(0);
});

it('returns the handles to the stored position when the write fails', async () => {
  const { storage } = await renderSelectedBlock();
  const { top } = screen.getByTestId('end-handle').props.jestAnimatedStyle.value;
  storage.shouldFailWrites = true;

  await performDrag('move-gesture', [60]);
  await advanceTime(100);

  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(screen.getByTestId('end-handle')).toHaveAnimatedStyle({ top });
});

it('saves nothing when the system cancels the gesture', async () => {
  const { storage } = await renderSelectedBlock();
  const gesture = await startDrag('move-gesture', [60]);

  act(() => gesture.cancel());
  await advanceTime(100);

  expect(storage.writeCount).toBe(0);
});

it('leaves one notification, at the last position, after ten quick moves', async () => {
  const { notifier } = await renderSelectedBlock({
    blocks: [{ ...MATH, reminderLeadMin: 10 }],
    settings: createSettingsFixture({ remindersEnabled: true }),
  });

  for (let index = 0; index < 10; index += 1) await performDrag('move-gesture', [10]);

  expect(notifier.scheduledNotifications.map(({ text }) => text)).toEqual(['Math for Mia at 10:40']);
});

it.each([
  ['moveEarlier', '08:50-09:50'],
  ['moveLater', '09:10-10:10'],
  ['shorten', '09:00-09:50'],
  ['lengthen', '09:00-10:10'],
])('the screen reader action %s saves %s', async (actionName, expectedTime) => {
  const { storage } = await renderGrid({ blocks: [MATH] });

  await dispatchEvent(screen.getByTestId('block-block'), 'accessibilityAction', { nativeEvent: { actionName } });

  expectStoredRange(storage, expectedTime);
});

describe('Undo', () => {
  it('reverts only the last drag', async () => {
    const { storage } = await renderSelectedBlock();
    await performDrag('move-gesture', [30]);
    await performDrag('end-handle-gesture', [30]);

    await pressButton('Undo');

    expectStoredRange(storage, '09:30-10:30');
  });

  it('stays after the notification ids are written back', async () => {
    await renderSelectedBlock({
      blocks: [{ ...MATH, reminderLeadMin: 10 }],
      settings: createSettingsFixture({ remindersEnabled: true }),
    });

    await performDrag('move-gesture', [30]);

    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  it('disappears at the next edit', async () => {
    await renderSelectedBlock();
    await performDrag('move-gesture', [30]);
    await pressButton('Back');
    await openTab('Settings');

    await pressControl('radio', '12-hour');

    expect(screen.queryByText('Undo')).toBeNull();
  });

  it('disappears when the editor opens', async () => {
    await renderSelectedBlock();
    await performDrag('move-gesture', [30]);

    await pressButton('Edit');

    expect(screen.queryByText('Undo', { includeHiddenElements: true })).toBeNull();
  });
});
