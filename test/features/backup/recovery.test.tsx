import { screen } from '@testing-library/react-native';
import { pickBackupFile } from '@test/support/pick-backup';
import { enterText, pressButton, renderApp } from '@test/support/render-app';

const TRUNCATED_JSON = '[{"id":"mia","na';

function renderWithDamagedData() {
  return renderApp({ configure: ({ storage }) => storage.backend.setItem('children', TRUNCATED_JSON) });
}

it('shows the recovery screen and writes nothing when the stored data is invalid', async () => {
  const { storage } = await renderWithDamagedData();

  expect(screen.getByRole('heading')).toHaveTextContent("Couldn't open your timetables");
  expect(storage.writeCount).toBe(0);
});

it('asks for an update when schemaVersion is newer', async () => {
  await renderApp({ configure: ({ storage }) => storage.backend.setItem('schemaVersion', '2') });

  expect(screen.getByRole('heading')).toHaveTextContent('Update Weeknest to continue');
});

it('opens Today when Retry succeeds', async () => {
  const { storage } = await renderApp({ configure: (services) => (services.storage.shouldFailReads = true) });
  storage.shouldFailReads = false;

  await pressButton('Retry');

  expect(screen.getByText('Nothing scheduled today')).toBeOnTheScreen();
});

it('says so when Retry fails', async () => {
  await renderWithDamagedData();

  await pressButton('Retry');

  expect(screen.getByRole('alert')).toHaveTextContent("Still couldn't open them");
});

it('shares the stored strings unchanged', async () => {
  const { fileSharing } = await renderWithDamagedData();

  await pressButton('Share the raw data');

  expect(JSON.parse(fileSharing.cachedFiles[0].content).children).toBe(TRUNCATED_JSON);
});

it('offers reminders after a backup replaces the damaged data', async () => {
  const { filePicker } = await renderWithDamagedData();
  await pickBackupFile(filePicker);

  await pressButton('Restore');

  expect(screen.getByRole('heading', { name: 'Turn on reminders?' })).toBeOnTheScreen();
});

it('shows the welcome card after Delete all data', async () => {
  await renderWithDamagedData();
  await pressButton('Delete all data');
  enterText('Type DELETE to confirm', 'DELETE');

  await pressButton('Delete');

  expect(screen.getByText('Welcome to Weeknest')).toBeOnTheScreen();
});
