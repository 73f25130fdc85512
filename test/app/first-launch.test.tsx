import { screen } from '@testing-library/react-native';
import { enterText, openTab, pressButton, renderApp } from '@test/support/render-app';

async function addFirstChild() {
  await pressButton('Add child');
  enterText('Name', 'Mia');
  await pressButton('Save');
}

it('acceptance 1: shows the welcome card', async () => {
  await renderApp({ data: null });

  expect(screen.getByText('Welcome to Weeknest')).toBeOnTheScreen();
});

it('does not ask for notification permission', async () => {
  const { notifier } = await renderApp({ data: null });

  expect(notifier.permissionRequestCount).toBe(0);
});

it('keeps the launch screen while the data is loading', async () => {
  const { splashScreen } = await renderApp({
    configure: ({ storage }) => (storage.getMany = () => new Promise(() => {})),
  });

  expect(splashScreen.isVisible).toBe(true);
});

it('hides the launch screen once the data is loaded', async () => {
  const { splashScreen } = await renderApp();

  expect(splashScreen.isVisible).toBe(false);
});

it('leads from the first child to a timetable with its name prefilled', async () => {
  await renderApp({ data: null });

  await addFirstChild();

  expect(screen.getByLabelText('Name')).toHaveDisplayValue("Mia's week");
});

it('returns to Today after adding a child when onboarded is true', async () => {
  await renderApp({ data: { children: [] } });

  await addFirstChild();

  expect(screen.getByText('Nothing scheduled today')).toBeOnTheScreen();
});

it('acceptance 2: a child is selectable in two timetables', async () => {
  await renderApp({ data: { children: [], timetables: [] } });
  await addFirstChild();
  await openTab('Timetables');

  for (const timetableName of ['A', 'B']) {
    await pressButton('Add timetable');
    enterText('Name', timetableName);
    await pressButton('Save');
    await pressButton('Add class');
    expect(screen.getByRole('radio', { name: 'Mia' })).toBeChecked();
    await pressButton('Cancel');
    await pressButton('Back');
  }
});
