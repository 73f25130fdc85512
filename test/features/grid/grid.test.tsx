import { screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { createBlockFixture, createSettingsFixture, createTimetableFixture } from '@dev/fixtures/builders';
import { openBlockEditor, pressBlock, pressSlot, renderGrid } from '@test/support/grid';
import { pressButton, pressControl } from '@test/support/render-app';

const ONE_BLOCK = { blocks: [createBlockFixture({ location: 'Room 3' })] };

function getStyle(testId) {
  return StyleSheet.flatten(screen.getByTestId(testId, { includeHiddenElements: true }).props.style);
}

describe('drawing', () => {
  it('acceptance 5: draws Math for Mia in blue with a coral stripe', async () => {
    await renderGrid(ONE_BLOCK);

    const block = screen.getByTestId('block-block');
    expect(block).toHaveStyle({ backgroundColor: '#C0DCFF' });
    expect(within(block).getByTestId('child-stripe')).toHaveStyle({ backgroundColor: '#EF614B' });
  });

  it('orders blocks by day and then by time for a screen reader', async () => {
    await renderGrid({
      blocks: [
        createBlockFixture({ id: 'third', time: '08:00-08:40' }),
        createBlockFixture({ id: 'second', weekday: 1, time: '10:00-10:40' }),
        createBlockFixture({ id: 'first', weekday: 1, time: '09:00-09:40' }),
      ],
    });

    expect(screen.getAllByTestId(/^block-/).map((block) => block.props.accessibilityLabel)).toEqual([
      'Math, Mia, Monday, 09:00 to 09:40',
      'Math, Mia, Monday, 10:00 to 10:40',
      'Math, Mia, Tuesday, 08:00 to 08:40',
    ]);
  });

  it('puts Sunday first when weekStart is 7', async () => {
    await renderGrid({
      timetables: [createTimetableFixture({ weekdays: [1, 7] })],
      settings: createSettingsFixture({ weekStart: 7 }),
    });

    expect(screen.getAllByTestId(/^day-column-/).map((column) => column.props.testID)).toEqual([
      'day-column-7',
      'day-column-1',
    ]);
  });

  it("draws the current time one hour into today's column at 09:00", async () => {
    await renderGrid({}, { now: '2027-01-12T09:00:00Z' });

    const { top, left } = getStyle('day-column-2');
    expect(getStyle('current-time-line')).toMatchObject({ top: top + 72, left });
  });

  it("hides other children's blocks while a filter is on", async () => {
    await renderGrid(ONE_BLOCK);

    await pressControl('radio', 'Leo');

    expect(screen.queryByTestId('block-block')).toBeNull();
  });

  it.each([
    [1, 176],
    [2, 70.4],
  ])('after %i presses on its header, a column is %d wide', async (pressCount, expectedWidth) => {
    await renderGrid();

    for (let index = 0; index < pressCount; index += 1) await pressButton('Tuesday');

    expect(getStyle('day-column-2').width).toBeCloseTo(expectedWidth);
  });
});

it('says that a timetable is not in use', async () => {
  await renderGrid({ timetables: [createTimetableFixture({ isActive: false })] });

  expect(screen.getByText('This timetable is not in use.')).toBeOnTheScreen();
});

describe('drafts', () => {
  it('resets the filter when a draft is saved for a hidden child', async () => {
    await renderGrid();
    await pressControl('radio', 'Mia');
    await pressSlot(2, '09:00');
    await pressControl('radio', 'Art');
    await pressControl('radio', 'Leo');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^Art, Leo/ })).toBeOnTheScreen();
  });

  it('acceptance 3: a tap on Tuesday at 09:07 opens the editor with 09:00-10:00', async () => {
    await renderGrid();

    await pressSlot(2, '09:07');

    expect(screen.getByRole('checkbox', { name: 'Tue' })).toBeChecked();
    expect(screen.getByRole('button', { name: 'Start, 09:00' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'End, 10:00' })).toBeOnTheScreen();
  });

  it('draws the draft in its column while the editor is open', async () => {
    await renderGrid();

    await pressSlot(2, '09:07');

    expect(getStyle('draft-block')).toMatchObject({ left: getStyle('day-column-2').left, height: 71 });
  });

  it('removes the draft without a write on Cancel', async () => {
    const { storage } = await renderGrid();
    await pressSlot(2, '09:07');

    await pressButton('Cancel');

    expect(screen.queryByTestId('draft-block')).toBeNull();
    expect(storage.writeCount).toBe(0);
  });

  it.each([
    ['All', null, 'Mia'],
    ['All', 'leo', 'Leo'],
    ['Mia', 'leo', 'Mia'],
  ])('with filter %s and defaultChildId %s, gives the draft to %s', async (filter, defaultChildId, expectedName) => {
    await renderGrid({ timetables: [createTimetableFixture({ defaultChildId })] });
    await pressControl('radio', filter);

    await pressButton('Add class');

    expect(screen.getByRole('radio', { name: expectedName })).toBeChecked();
  });
});

describe('selection', () => {
  it('shows the handles and the details after one press', async () => {
    await renderGrid(ONE_BLOCK);

    await pressBlock();

    expect(screen.getAllByTestId(/-handle$/)).toHaveLength(2);
    expect(screen.getByText('Tue 09:00–10:00 · Room 3')).toBeOnTheScreen();
  });

  it('opens the editor on the second press', async () => {
    await renderGrid(ONE_BLOCK);

    await openBlockEditor();

    expect(screen.getByRole('heading', { name: 'Edit class' })).toBeOnTheScreen();
  });

  it('clears the selection, and opens no editor, on a press on empty space', async () => {
    await renderGrid(ONE_BLOCK);
    await pressBlock();

    await pressSlot(4, '14:00');

    expect(screen.getByRole('button', { name: 'Add class' })).toBeOnTheScreen();
  });

  it('hints at dragging in a nearly empty timetable', async () => {
    await renderGrid(ONE_BLOCK);

    expect(screen.getByText('Tap a class, then drag to move or resize it')).toBeOnTheScreen();
  });
});
