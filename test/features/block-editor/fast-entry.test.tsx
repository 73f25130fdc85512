import { fireEvent, screen } from '@testing-library/react-native';
import { createBlockFixture } from '@dev/fixtures/builders';
import { pressSlot, renderGrid } from '@test/support/grid';
import { advanceTime, enterText, pressButton, pressControl, readStored } from '@test/support/render-app';

async function renderMondayDraft(data) {
  const services = await renderGrid(data);
  await pressSlot(1, '09:00');
  return services;
}

async function submitArtOnThreeDays(data) {
  const services = await renderMondayDraft(data);
  await pressControl('radio', 'Art');
  await pressControl('checkbox', 'Wed');
  await pressControl('checkbox', 'Fri');
  await pressButton('Save');
  return services;
}

it('stores one block for each chosen day', async () => {
  const { storage } = await submitArtOnThreeDays();

  expect(readStored(storage, 'blocks').map((block) => block.weekday)).toEqual([1, 3, 5]);
});

it('stores no day, and names the day, when one of them overlaps', async () => {
  const { storage } = await submitArtOnThreeDays({ blocks: [createBlockFixture({ weekday: 5 })] });

  expect(screen.getByText('Friday 09:00–10:00')).toBeOnTheScreen();
  expect(storage.writeCount).toBe(0);
});

it("offers the timetable's most used duration as a chip", async () => {
  await renderMondayDraft({ blocks: [createBlockFixture({ time: '09:00-10:20' })] });

  await pressControl('radio', '1 h 20');

  expect(screen.getByRole('button', { name: 'End, 10:20' })).toBeOnTheScreen();
});

it('creates the first child and the first subject from their names alone', async () => {
  await renderMondayDraft({ children: [], subjects: [] });
  enterText('New subject', 'Piano');
  enterText("Child's name", 'Jun');

  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Piano, Jun, Monday, 09:00 to 10:00' })).toBeOnTheScreen();
});

it('selects the existing subject when its name is typed as a new one', async () => {
  await renderMondayDraft();
  await pressButton('New subject');
  enterText('New subject', ' art ');

  fireEvent(screen.getByLabelText('New subject'), 'submitEditing');

  expect(screen.getByRole('radio', { name: 'Art' })).toBeChecked();
});

it('opens the next draft at the matching period of another day', async () => {
  await renderMondayDraft({
    blocks: [createBlockFixture(), createBlockFixture({ id: 'second', time: '10:30-11:10' })],
  });
  await pressControl('radio', 'Art');

  await pressButton('Save and add next');

  expect(screen.getByRole('button', { name: 'Start, 10:30' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'End, 11:10' })).toBeOnTheScreen();
});

it('stores one block for a double tap on Save and add next', async () => {
  const { storage } = await renderMondayDraft();
  await pressControl('radio', 'Art');

  fireEvent.press(screen.getByRole('button', { name: 'Save and add next' }));
  await advanceTime(120);
  await pressButton('Save and add next');

  expect(readStored(storage, 'blocks')).toHaveLength(1);
});

it('offers an earlier pickup person as a chip', async () => {
  await renderMondayDraft({ blocks: [createBlockFixture({ pickupPerson: 'Grandma' })] });
  await pressButton('Pickup');

  await pressControl('radio', 'Grandma');

  expect(screen.getByLabelText('Who picks up')).toHaveDisplayValue('Grandma');
});

describe('location prefill', () => {
  const data = { blocks: [createBlockFixture({ subjectId: 'art', location: 'Atelier' })] };

  it("fills an untouched location from the child's block of the chosen subject", async () => {
    await renderMondayDraft(data);

    await pressControl('radio', 'Art');

    expect(screen.getByLabelText('Location')).toHaveDisplayValue('Atelier');
  });

  it('keeps a typed location', async () => {
    await renderMondayDraft(data);
    enterText('Location', 'Museum');

    await pressControl('radio', 'Art');

    expect(screen.getByLabelText('Location')).toHaveDisplayValue('Museum');
  });

  it('clears a prefilled location when another child is chosen', async () => {
    await renderMondayDraft(data);
    await pressControl('radio', 'Art');

    await pressControl('radio', 'Leo');

    expect(screen.getByLabelText('Location')).toHaveDisplayValue('');
  });
});
