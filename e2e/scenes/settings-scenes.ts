import { createAppDataFixture, createSettingsFixture } from '@dev/fixtures/builders';
import { createFamilyFixture } from '@dev/fixtures/family';
import { tapButton, tapControl } from '../support/app';
import { appendTaps, fillField, openTab } from './steps';

const BACKUP_JSON = JSON.stringify({
  app: 'weeknest',
  schemaVersion: 1,
  exportedAt: '2027-01-03T10:00:00Z',
  ...createFamilyFixture(),
});

const openChildren = (page) => openTab(page, 'family');
const openSettings = (page) => openTab(page, 'settings');

async function openSubjects(page) {
  await openChildren(page);
  await tapControl(page, 'radio', 'Subjects');
}

async function submitName(page, addButtonName, name) {
  await tapButton(page, addButtonName);
  await fillField(page, 'Name', name);
  await tapButton(page, 'Save');
}

async function pickBackup(page, content) {
  await openSettings(page);
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), tapButton(page, 'Restore from a backup')]);
  await fileChooser.setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(content) });
  await page.getByRole('alertdialog').waitFor();
}

export const SETTINGS_SCENES = {
  children: { reach: openChildren },
  'children-empty': { fixture: null, reach: openChildren },
  'children-longest': { fixture: 'extreme', reach: openChildren },
  'child-form': { reach: appendTaps(openChildren, /^Leo/) },
  'child-duplicate-dialog': { reach: (page) => openChildren(page).then(() => submitName(page, 'Add child', 'Mia')) },
  subjects: { reach: openSubjects },
  'subjects-empty': { fixture: null, reach: openSubjects },
  'subjects-longest': { fixture: 'extreme', reach: openSubjects },
  'subject-form-duplicate': { reach: (page) => openSubjects(page).then(() => submitName(page, 'Add subject', 'math')) },
  'subject-delete-dialog': { reach: appendTaps(openSubjects, /^Piano/, 'Delete') },
  settings: { isPrimary: true, reach: openSettings },
  'settings-permission-denied': { fakeSwitch: ['notifier', 'isPermissionDenied'], reach: openSettings },
  'settings-alarms-and-limit': {
    fixture: 'large',
    fakeSwitch: ['notifier', 'areExactAlarmsDenied'],
    reach: openSettings,
  },
  'settings-scheduling-failed': {
    fakeSwitch: ['notifier', 'shouldFailScheduling'],
    reach: (page) => openSettings(page).then(() => tapControl(page, 'radio', '12-hour')),
  },
  'settings-delete-all-dialog': { reach: appendTaps(openSettings, 'Delete all data') },
  'restore-dialog': { reach: (page) => pickBackup(page, BACKUP_JSON) },
  'restore-damaged-dialog': { reach: (page) => pickBackup(page, BACKUP_JSON.slice(0, 500)) },
  'restore-not-backup-dialog': { reach: (page) => pickBackup(page, 'milk, eggs') },
  about: { reach: appendTaps(openSettings, /^About/) },
  licenses: { reach: appendTaps(openSettings, /^About/, 'Open-source licenses', /^Pretendard/) },
  'render-error': {
    data: createAppDataFixture({ settings: createSettingsFixture({ lastBackupAt: '2027-01-03T10:00:00Z' }) }),
    async reach(page) {
      await page.evaluate(() => {
        // Settings then fails to format lastBackupAt, and React logs the error that the boundary catches.
        window.devServices.deviceLocale.timeZone = 'Invalid/Zone';
        console.error = () => {};
      });
      await openSettings(page);
      await page.getByText('Something went wrong').waitFor();
      await page.evaluate(() => (window.devServices.deviceLocale.timeZone = 'UTC'));
    },
  },
  recovery: { data: { children: 'invalid' } },
  'recovery-newer-version': { data: { schemaVersion: 2 } },
};
