import { screen } from '@testing-library/react-native';
import { createBlockFixture, createTimetableFixture } from '@dev/fixtures/builders';
import { dispatchEvent, enterText, openTab, pressButton, readStored, renderApp } from '@test/support/render-app';

async function renderTimetables(data = { blocks: [createBlockFixture()] }) {
  const services = await renderApp({ data });
  await openTab('Timetables');
  return services;
}

async function chooseMenuItem(name) {
  await pressButton('More options for Spring term');
  await pressButton(name);
}

it('shows the empty state when there is no timetable', async () => {
  await renderTimetables({ timetables: [] });

  expect(screen.getByText('Create your first timetable')).toBeOnTheScreen();
});

it('shows the name, the children that have blocks and the block count on a card', async () => {
  await renderTimetables();

  expect(screen.getByRole('button', { name: 'Spring term' })).toHaveTextContent('Spring termMia1 class');
});

it.each([
  [{ isActive: false }, 'Not in use'],
  [{ startDate: '2027-03-02' }, 'Starts March 2'],
  [{ startDate: '2028-03-02' }, 'Starts March 2, 2028'],
  [{ endDate: '2027-01-11' }, 'Ended'],
])('labels a timetable with %j as "%s"', async (overrides, expectedLabel) => {
  await renderTimetables({ timetables: [createTimetableFixture(overrides)] });

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

it('opens the menu on a long press', async () => {
  await renderTimetables();

  await dispatchEvent(screen.getByRole('button', { name: 'Spring term' }), 'longPress');

  expect(screen.getByRole('button', { name: 'Duplicate' })).toBeOnTheScreen();
});

it('renames a timetable', async () => {
  await renderTimetables();
  await chooseMenuItem('Rename');
  enterText('Name', 'Autumn term');

  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Autumn term' })).toBeOnTheScreen();
});

it('says that a duplicate is not in use', async () => {
  await renderTimetables();

  await chooseMenuItem('Duplicate');

  expect(screen.getByRole('alert')).toHaveTextContent('Copied. The copy is not in use yet.');
});

it('lists each class once on Today after duplicating twice', async () => {
  await renderTimetables();
  await chooseMenuItem('Duplicate');
  await chooseMenuItem('Duplicate');

  await openTab('Today');

  expect(screen.getAllByTestId(/^today-row-/)).toHaveLength(1);
});

it('deletes a timetable and its blocks after confirmation', async () => {
  const { storage } = await renderTimetables();
  await chooseMenuItem('Delete');

  await pressButton('Delete');

  expect([readStored(storage, 'timetables'), readStored(storage, 'blocks')]).toEqual([[], []]);
});

it('shows the error in the menu when duplicating fails', async () => {
  const { storage } = await renderTimetables();
  storage.shouldFailWrites = true;

  await chooseMenuItem('Duplicate');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn't save, try again/);
});
