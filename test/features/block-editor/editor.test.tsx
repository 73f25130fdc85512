import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { createBlockFixture, createTimetableFixture, parseTimeRange } from '@dev/fixtures/builders';
import { openBlockEditor, pressSlot, renderGrid } from '@test/support/grid';
import { enterText, pressButton, pressControl, readStored } from '@test/support/render-app';

const MATH = createBlockFixture();

async function submitArtAt0930(data, childName) {
  const services = await renderGrid(data);
  await pressSlot(2, '09:30');
  await pressControl('radio', 'Art');
  await pressControl('radio', childName);
  await pressButton('Save');
  return services;
}

async function renderStoredBlock(data = { blocks: [MATH] }) {
  const services = await renderGrid(data);
  await openBlockEditor();
  return services;
}

describe('overlaps', () => {
  it('acceptance 6: refuses Art at 09:30-10:30 for the child who has Math at 09:00-10:00', async () => {
    const { storage } = await submitArtAt0930({ blocks: [MATH] }, 'Mia');

    expect(screen.getByText('Overlaps Math for Mia')).toBeOnTheScreen();
    expect(storage.writeCount).toBe(0);
  });

  it("acceptance 7: draws a sibling's overlapping block beside the first", async () => {
    await submitArtAt0930({ blocks: [MATH] }, 'Leo');

    const [first, second] = screen.getAllByTestId(/^block-/).map((block) => StyleSheet.flatten(block.props.style));
    expect(second.left).toBeCloseTo(first.left + first.width + 1);
  });

  it('names the other timetable when the overlap is in it', async () => {
    const timetables = [createTimetableFixture(), createTimetableFixture({ id: 'academy', name: 'Academy' })];

    await submitArtAt0930({ timetables, blocks: [{ ...MATH, timetableId: 'academy' }] }, 'Mia');

    expect(screen.getByText('Tuesday 09:00–10:00 in Academy')).toBeOnTheScreen();
  });
});

it("adds a vacation's dates to the term's days off when the overlap is resolved", async () => {
  const dates = { startDate: '2027-01-18', endDate: '2027-01-29' };
  const timetables = [createTimetableFixture(dates), createTimetableFixture({ id: 'school', name: 'School' })];
  const { storage } = await submitArtAt0930({ timetables, blocks: [{ ...MATH, timetableId: 'school' }] }, 'Mia');
  await pressButton('Resolve');

  await pressButton('Add days off');

  expect(readStored(storage, 'timetables')[1].excludedDateRanges).toEqual([{ ...dates, label: 'Spring term' }]);
  expect(readStored(storage, 'blocks')).toHaveLength(2);
});

describe('times', () => {
  it('restores the duration after a start near midnight has cut it short', async () => {
    await renderStoredBlock({ blocks: [createBlockFixture({ time: '15:40-17:00' })] });
    await pressButton('Start, 15:40');
    await pressControl('radio', 'Hour 23');

    await pressControl('radio', 'Hour 16');

    expect(screen.getByRole('button', { name: 'End, 18:00' })).toBeOnTheScreen();
  });

  it('keeps the duration when the start changes', async () => {
    await renderStoredBlock();

    await pressButton('Start, 10 minutes later');

    expect(screen.getByRole('button', { name: 'End, 10:10' })).toBeOnTheScreen();
  });

  it('reaches 08:56 through the picker when exact times are allowed', async () => {
    const { storage } = await renderStoredBlock({
      timetables: [createTimetableFixture({ allowExactTimes: true })],
      blocks: [MATH],
    });
    await pressButton('Start, 09:00');
    await pressControl('radio', 'Hour 8');
    await pressControl('radio', 'Minute 55');
    await pressButton('+1 min');

    await pressButton('Save');

    expect(readStored(storage, 'blocks')[0]).toMatchObject(parseTimeRange('08:56-09:56'));
  });

  it('refuses an end before the start', async () => {
    await renderStoredBlock();
    await pressButton('End, 10:00');
    await pressControl('radio', 'Hour 8');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('A class must end at least 10 minutes after it starts');
  });

  it("widens the timetable's day for a time outside it when that is accepted", async () => {
    const { storage } = await renderStoredBlock({ blocks: [createBlockFixture({ time: '19:00-20:00' })] });
    await pressButton('End, 10 minutes later');
    await pressButton('Save');

    await pressButton('Widen and save');

    expect([readStored(storage, 'timetables')[0].dayEndMin, readStored(storage, 'blocks')[0].endMin]).toEqual([
      1210, 1210,
    ]);
  });
});

describe('saving', () => {
  it('moves a stored block to the chosen day', async () => {
    const { storage } = await renderStoredBlock();
    await pressControl('radio', 'Fri');

    await pressButton('Save');

    expect(readStored(storage, 'blocks')).toEqual([{ ...MATH, weekday: 5 }]);
  });

  it('asks for a subject when none is chosen', async () => {
    await renderGrid();
    await pressSlot(2, '09:00');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a subject');
  });

  it("keeps one field's error while another field is edited", async () => {
    await renderStoredBlock();
    enterText('Location', 'x'.repeat(61));
    enterText('Note', 'x'.repeat(201));
    await pressButton('Save');

    enterText('Location', 'Room 3');

    expect(screen.getByRole('alert')).toHaveTextContent('Use 200 characters or fewer');
  });

  it('keeps the form and its values when the write fails', async () => {
    const { storage } = await renderStoredBlock();
    enterText('Note', 'Bring a ruler');
    storage.shouldFailWrites = true;

    await pressButton('Save');

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Bring a ruler');
  });

  it('writes once when Save is pressed twice', async () => {
    const { storage } = await renderGrid();
    await pressSlot(2, '09:00');
    await pressControl('radio', 'Art');

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await pressButton('Save');

    expect(storage.writeCount).toBe(1);
  });
});

describe('deleting', () => {
  it('deletes the block after confirmation', async () => {
    const { storage } = await renderStoredBlock();
    await pressButton('Delete');

    await pressButton('Delete');

    expect(readStored(storage, 'blocks')).toEqual([]);
  });

  it('restores every field on Undo', async () => {
    const block = createBlockFixture({ note: 'Ruler', excludedDates: ['2027-01-19'], pickupPerson: 'Dad' });
    const { storage } = await renderStoredBlock({ blocks: [block] });
    await pressButton('Delete');
    await pressButton('Delete');

    await pressButton('Undo');

    expect(readStored(storage, 'blocks')).toEqual([block]);
  });
});
