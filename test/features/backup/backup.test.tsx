import { screen } from '@testing-library/react-native';
import { createSettingsFixture } from '@dev/fixtures/builders';
import { generateAppData } from '@dev/fixtures/generated';
import { BACKUP_JSON, pickBackupFile } from '@test/support/pick-backup';
import { openTab, pressButton, readStored, renderApp } from '@test/support/render-app';

async function renderSettings(options) {
  const services = await renderApp(options);
  await openTab('Settings');
  return services;
}

describe('saving', () => {
  it('names the file after the local date', async () => {
    const { fileSharing } = await renderSettings({
      now: '2027-01-12T20:00:00Z',
      configure: ({ deviceLocale }) => (deviceLocale.timeZone = 'Asia/Seoul'),
    });

    await pressButton('Save a backup');

    expect(fileSharing.cachedFiles[0].name).toBe('weeknest-backup-2027-01-13.json');
  });

  it('shows the date of a shared backup', async () => {
    await renderSettings();

    await pressButton('Save a backup');

    expect(screen.getByRole('button', { name: 'Save a backup' })).toHaveTextContent(/January 12/);
  });

  it('records no date when the share sheet is dismissed', async () => {
    const { fileSharing, storage } = await renderSettings();
    fileSharing.shouldDismiss = true;

    await pressButton('Save a backup');

    expect(readStored(storage, 'settings').lastBackupAt).toBeNull();
  });

  it.each([
    [9, null, 0],
    [10, null, 1],
    [10, '2027-01-03T10:00:00Z', 0],
  ])(
    'with %i blocks and lastBackupAt %s, Timetables has %i offers',
    async (blockCount, lastBackupAt, expectedCount) => {
      await renderApp({ data: { ...generateAppData(blockCount), settings: createSettingsFixture({ lastBackupAt }) } });

      await openTab('Timetables');

      expect(screen.queryAllByText('Save a backup')).toHaveLength(expectedCount);
    },
  );
});

describe('restoring', () => {
  it('shows what the file holds and what it replaces before it writes', async () => {
    const { filePicker, storage } = await renderSettings();

    await pickBackupFile(filePicker);

    expect(screen.getByText('Mia, Leo · 2 timetables · 47 classes')).toBeOnTheScreen();
    expect(screen.getByText('Mia, Leo · 1 timetable · 0 classes')).toBeOnTheScreen();
    expect(storage.writeCount).toBe(0);
  });

  it("shows the file's classes on Today after a restore from the welcome card", async () => {
    const { filePicker } = await renderApp({ data: null });
    await pickBackupFile(filePicker);

    await pressButton('Restore');
    await pressButton('Not now');

    expect(screen.getAllByTestId(/^today-row-/)).toHaveLength(6);
  });

  it("schedules the file's reminders when the offer is accepted", async () => {
    const { filePicker, notifier } = await renderApp({ data: null });
    await pickBackupFile(filePicker);
    await pressButton('Restore');

    await pressButton('Turn on');

    expect(notifier.scheduledNotifications.map(({ weekday }) => weekday)).toEqual([2, 4]);
  });

  it.each([
    ['This file is not a Weeknest backup', 'milk, eggs'],
    ['This backup is damaged', BACKUP_JSON.slice(0, 500)],
    ['This backup was made by a newer version', JSON.stringify({ app: 'weeknest', schemaVersion: 2 })],
  ])('says "%s" and writes nothing', async (expectedTitle, content) => {
    const { filePicker, storage } = await renderSettings();

    await pickBackupFile(filePicker, content);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
    expect(storage.writeCount).toBe(0);
  });

  it('refuses a file over 4 MB without reading it', async () => {
    const { filePicker } = await renderSettings();
    const readBytes = jest.fn();
    filePicker.pickFile = async () => ({ sizeBytes: 4_000_001, readBytes });

    await pressButton('Restore from a backup');

    expect(screen.getByRole('heading', { name: 'This file is too large' })).toBeOnTheScreen();
    expect(readBytes).not.toHaveBeenCalled();
  });

  it('reports a failed write', async () => {
    const { filePicker, storage } = await renderSettings();
    await pickBackupFile(filePicker);
    storage.shouldFailWrites = true;

    await pressButton('Restore');

    expect(screen.getByRole('heading', { name: "Couldn't restore this file" })).toBeOnTheScreen();
  });
});
