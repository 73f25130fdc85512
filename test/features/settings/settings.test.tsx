import { screen } from '@testing-library/react-native';
import { createBlockFixture, createSettingsFixture } from '@dev/fixtures/builders';
import { enterText, openTab, pressButton, pressControl, readStored, renderApp } from '@test/support/render-app';
import { version } from '../../../package.json';

async function renderSettings() {
  const blocks = [createBlockFixture({ time: '15:30-16:30', reminderLeadMin: 10 })];
  const services = await renderApp({ data: { blocks, settings: createSettingsFixture({ remindersEnabled: true }) } });
  await openTab('Settings');
  return services;
}

it('shows 12-hour times on Today after they are chosen', async () => {
  await renderSettings();

  await pressControl('radio', '12-hour');

  await openTab('Today');
  expect(screen.getByText('3:30 PM')).toBeOnTheScreen();
});

it('stores the chosen first day of the week', async () => {
  const { storage } = await renderSettings();

  await pressControl('radio', 'Sat');

  expect(readStored(storage, 'settings').weekStart).toBe(6);
});

it('keeps the previous choice and shows an error when the write fails', async () => {
  const { storage } = await renderSettings();
  storage.shouldFailWrites = true;

  await pressControl('radio', '12-hour');

  expect(screen.getByRole('radio', { name: '24-hour' })).toBeChecked();
  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
});

describe('Delete all data', () => {
  async function deleteAllData() {
    await pressButton('Delete all data');
    enterText('Type DELETE to confirm', 'delete ');
    await pressButton('Delete');
  }

  it('is disabled until the word is typed', async () => {
    await renderSettings();
    await pressButton('Delete all data');

    enterText('Type DELETE to confirm', 'DELET');

    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  });

  it('empties every collection', async () => {
    const { storage } = await renderSettings();

    await deleteAllData();

    expect(['children', 'subjects', 'timetables', 'blocks'].flatMap((key) => readStored(storage, key))).toEqual([]);
  });

  it('cancels every notification', async () => {
    const { notifier } = await renderSettings();

    await deleteAllData();

    expect(notifier.scheduledNotifications).toEqual([]);
  });

  it('deletes a cached backup', async () => {
    const { fileSharing } = await renderSettings();
    await pressButton('Save a backup');

    await deleteAllData();

    expect(fileSharing.cachedFiles).toEqual([]);
  });
});

describe('About', () => {
  it('shows the version in package.json', async () => {
    await renderSettings();

    await pressButton('About Weeknest');

    expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
  });

  it("shows Pretendard's license", async () => {
    await renderSettings();
    await pressButton('About Weeknest');
    await pressButton('Open-source licenses');

    await pressButton('Pretendard');

    expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
  });
});
