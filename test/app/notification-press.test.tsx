import { act, screen } from '@testing-library/react-native';
import { createBlockFixture, createSettingsFixture, createTimetableFixture } from '@dev/fixtures/builders';
import { advanceTime, enterText, openGrid, pressButton, pressControl, renderApp } from '@test/support/render-app';

const SETTINGS = createSettingsFixture({ remindersEnabled: true });
const DATA = { blocks: [createBlockFixture({ reminderLeadMin: 10 })], settings: SETTINGS };

async function pressNotification(notifier, notification = notifier.fireNextNotification()) {
  await act(async () => notifier.pressNotification(notification));
  await advanceTime(300);
}

async function pressNotificationWithOpenForm() {
  const { notifier } = await renderApp({ data: DATA });
  await openGrid();
  await pressButton('Add class');
  enterText('Note', 'Unsaved');
  await pressNotification(notifier);
}

it('opens Today from the grid and highlights the block', async () => {
  const { notifier } = await renderApp({ data: DATA });
  await openGrid();

  await pressNotification(notifier);

  expect(screen.getByTestId('today-row-block')).toBeSelected();
});

it('highlights the block when the press launched the app', async () => {
  const reportInitialPress = (listener) => listener.onPressed({ blockId: 'block', date: '2027-01-12' });

  await renderApp({ data: DATA, configure: ({ notifier }) => (notifier.setListener = reportInitialPress) });

  expect(screen.getByTestId('today-row-block')).toBeSelected();
});

it('clears a filter that hides the block', async () => {
  const { notifier } = await renderApp({ data: DATA });
  await pressControl('radio', 'Leo');

  await pressNotification(notifier);

  expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
});

it('shows tomorrow when the reminder fired before midnight', async () => {
  const timetables = [createTimetableFixture({ dayStartMin: 0 })];
  const blocks = [createBlockFixture({ time: '00:30-01:00', reminderLeadMin: 60 })];
  const { notifier } = await renderApp({
    data: { timetables, blocks, settings: SETTINGS },
    now: '2027-01-11T23:29:00Z',
  });

  await pressNotification(notifier);

  expect(screen.getByRole('heading', { name: 'Tomorrow' })).toBeOnTheScreen();
});

it('shows plain Today when the block has been deleted', async () => {
  const { notifier } = await renderApp({ data: DATA, now: '2027-01-11T12:00:00Z' });
  const notification = notifier.fireNextNotification();
  await pressControl('radio', 'Tuesday, January 12');
  await pressButton(/^Math/);
  await pressButton('Delete');
  await pressButton('Delete');

  await pressNotification(notifier, notification);

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

it("keeps an open form's changes on Keep editing", async () => {
  await pressNotificationWithOpenForm();

  await pressButton('Keep editing');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Unsaved');
});

it('continues to the block on Discard', async () => {
  await pressNotificationWithOpenForm();

  await pressButton('Discard');

  expect(screen.getByTestId('today-row-block')).toBeSelected();
});
