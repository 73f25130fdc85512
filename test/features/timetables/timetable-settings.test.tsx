import { screen } from '@testing-library/react-native';
import { createBlockFixture, createTimetableFixture } from '@dev/fixtures/builders';
import { renderGrid } from '@test/support/grid';
import { enterText, pressButton, pressControl, readStored } from '@test/support/render-app';

async function renderSettings(data) {
  const services = await renderGrid(data);
  await pressButton('Timetable settings');
  return services;
}

it('shows an error for each invalid field', async () => {
  await renderSettings({ timetables: [createTimetableFixture({ weekdays: [1] })] });
  enterText('Name', ' ');
  await pressControl('checkbox', 'Mon');
  await pressButton('Day ends, 20:00');
  await pressControl('radio', 'Hour 8');

  await pressButton('Save');

  expect(screen.getAllByRole('alert').map((alert) => alert.props.children)).toEqual([
    'Enter a name',
    'Choose at least one day',
    'The day must end at least 1 hour after it starts',
  ]);
});

it('stores 1440 when the day ends at midnight', async () => {
  const { storage } = await renderSettings();
  await pressButton('Day ends, 20:00');
  await pressControl('radio', 'Midnight');

  await pressButton('Save');

  expect(readStored(storage, 'timetables')[0].dayEndMin).toBe(1440);
});

describe('when the new range cuts through a block', () => {
  async function submitNarrowerRange() {
    const services = await renderSettings({
      blocks: [createBlockFixture({ id: 'cut', time: '08:00-09:00' }), createBlockFixture({ id: 'kept' })],
    });
    await pressButton('Day starts, 10 minutes later');
    await pressButton('Save');
    return services;
  }

  it('lists the affected class', async () => {
    await submitNarrowerRange();

    expect(screen.getByText(/^Tuesday /)).toHaveTextContent('Tuesday 08:00–09:00');
  });

  it('deletes only that block on Delete', async () => {
    const { storage } = await submitNarrowerRange();

    await pressButton('Delete');

    expect(readStored(storage, 'blocks').map((block) => block.id)).toEqual(['kept']);
  });

  it('writes nothing on Cancel', async () => {
    const { storage } = await submitNarrowerRange();

    await pressButton('Cancel');

    expect(storage.writeCount).toBe(0);
  });
});

it('turns the overlapping timetable off when that is accepted', async () => {
  const { storage } = await renderSettings({
    timetables: [createTimetableFixture({ isActive: false }), createTimetableFixture({ id: 'other', name: 'Autumn' })],
    blocks: [createBlockFixture(), createBlockFixture({ id: 'other-block', timetableId: 'other' })],
  });
  await pressControl('switch', 'In use');
  await pressButton('Save');
  expect(screen.getByRole('heading', { name: 'Overlaps Autumn' })).toBeOnTheScreen();

  await pressButton('Turn it off');

  expect(readStored(storage, 'timetables').map((timetable) => timetable.isActive)).toEqual([true, false]);
});

it('names the classes that prevent turning exact bell times off', async () => {
  const { storage } = await renderSettings({
    timetables: [createTimetableFixture({ allowExactTimes: true })],
    blocks: [createBlockFixture({ time: '08:55-09:40' })],
  });
  await pressControl('switch', 'Exact bell times');

  await pressButton('Save');

  expect(screen.getByText('Tuesday 08:55–09:40')).toBeOnTheScreen();
  expect(storage.writeCount).toBe(0);
});

describe('dates and days off', () => {
  async function selectDaysOff(firstDay, lastDay) {
    await pressButton('Dates and days off');
    await pressButton('Add days off');
    await pressControl('radio', `January ${firstDay}, 2027`);
    await pressControl('radio', `January ${lastDay}, 2027`);
  }

  it('stores a start date from a later month', async () => {
    const { storage } = await renderSettings();
    await pressButton('Dates and days off');
    await pressButton('Start date');
    await pressButton('Next month');
    await pressControl('radio', 'February 28, 2027');

    await pressButton('Save');

    expect(readStored(storage, 'timetables')[0].startDate).toBe('2027-02-28');
  });

  it('refuses an end date before the start date', async () => {
    await renderSettings({ timetables: [createTimetableFixture({ startDate: '2027-01-20' })] });
    await pressButton('Dates and days off');
    await pressButton('End date');
    await pressControl('radio', 'January 19, 2027');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent("The last day can't be before the first day");
  });

  it('stores a labeled range of days off', async () => {
    const { storage } = await renderSettings();
    await selectDaysOff(18, 22);
    enterText('Name', 'Winter break');
    await pressButton('Done');

    await pressButton('Save');

    expect(readStored(storage, 'timetables')[0].excludedDateRanges).toEqual([
      { startDate: '2027-01-18', endDate: '2027-01-22', label: 'Winter break' },
    ]);
  });

  it('refuses a reversed range of days off', async () => {
    await renderSettings();
    await selectDaysOff(22, 18);

    await pressButton('Done');

    expect(screen.getByRole('alert')).toHaveTextContent("The last day can't be before the first day");
  });

  it('removes a range of days off', async () => {
    const excludedDateRanges = [{ startDate: '2027-01-18', endDate: '2027-01-22', label: 'Winter break' }];
    const { storage } = await renderSettings({ timetables: [createTimetableFixture({ excludedDateRanges })] });
    await pressButton('Dates and days off');
    await pressButton('Remove Winter break');

    await pressButton('Save');

    expect(readStored(storage, 'timetables')[0].excludedDateRanges).toEqual([]);
  });
});
