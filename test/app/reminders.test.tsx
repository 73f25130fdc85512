import { screen } from '@testing-library/react-native';
import { createBlockFixture, createSettingsFixture } from '@dev/fixtures/builders';
import { generateAppData } from '@dev/fixtures/generated';
import {
  advanceTime,
  openGrid,
  openTab,
  pressButton,
  pressControl,
  readStored,
  renderApp,
  setAppState,
} from '@test/support/render-app';

const ENABLED_SETTINGS = createSettingsFixture({ remindersEnabled: true, notificationPermissionRequested: true });
const WITH_REMINDER = { blocks: [createBlockFixture({ reminderLeadMin: 10 })], settings: ENABLED_SETTINGS };
const WITHOUT_REMINDER = { blocks: [createBlockFixture()] };

async function chooseReminder() {
  await pressButton('Reminder');
  await pressControl('radio', '10 min');
}

async function renderSettings(data, notifierSwitches) {
  const services = await renderApp({ data, configure: ({ notifier }) => Object.assign(notifier, notifierSwitches) });
  await openTab('Settings');
  return services;
}

describe('the editor', () => {
  async function renderEditor(data, notifierSwitches) {
    const services = await renderApp({ data, now: '2027-01-12T08:40:00Z' });
    Object.assign(services.notifier, notifierSwitches);
    await pressButton(/^Math/);
    return services;
  }

  it('acceptance 9: a 10-minute reminder fires 10 minutes before the block', async () => {
    const { notifier } = await renderEditor(WITHOUT_REMINDER);
    await chooseReminder();
    await pressButton('Save');

    await advanceTime(10 * 60_000);

    expect(notifier.listFiredNotifications()).toEqual([
      { date: '2027-01-12', minute: 530, text: 'Math for Mia at 09:00' },
    ]);
  });

  it("acceptance 10: a deleted block's reminder does not fire", async () => {
    const { notifier } = await renderEditor(WITH_REMINDER);
    await pressButton('Delete');
    await pressButton('Delete');

    await advanceTime(20 * 60_000);

    expect(notifier.listFiredNotifications()).toEqual([]);
  });

  it('schedules a pickup reminder before the end of the block', async () => {
    const { notifier } = await renderEditor(WITHOUT_REMINDER);
    await pressButton('Pickup');
    await pressControl('radio', '15 min');

    await pressButton('Save');

    expect(notifier.scheduledNotifications).toMatchObject([{ minute: 585, text: 'Pick up Mia from Math at 10:00' }]);
  });

  it('disables the reminder row and shows the banner when permission is refused', async () => {
    await renderEditor(WITHOUT_REMINDER, { isPermissionDenied: true });

    await chooseReminder();

    expect(screen.getByRole('button', { name: 'Reminder' })).toBeDisabled();
    expect(screen.getByText('Notifications are turned off for Weeknest.')).toBeOnTheScreen();
  });

  it('leaves a master switch off that the user turned off, and says so', async () => {
    await renderEditor({ ...WITH_REMINDER, settings: { ...ENABLED_SETTINGS, remindersEnabled: false } });

    await chooseReminder();

    expect(screen.getByText('Reminders are switched off.')).toBeOnTheScreen();
  });

  it('saves the block with empty ids and shows a notice when scheduling fails', async () => {
    const { storage } = await renderEditor(WITHOUT_REMINDER, { shouldFailScheduling: true });
    await chooseReminder();

    await pressButton('Save');

    expect(readStored(storage, 'blocks')[0]).toMatchObject({ reminderLeadMin: 10, notificationIds: [] });
    expect(screen.getByText("Couldn't schedule some reminders")).toBeOnTheScreen();
  });

  it('warns with the counts while the 61st reminder is being chosen', async () => {
    await renderApp({ data: generateAppData(180), now: '2027-01-17T08:00:00Z' });
    await openGrid();
    await pressButton('Add class');

    await chooseReminder();

    expect(screen.getByText(/59 of your 61 reminders/)).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  it('shows the next reminder', async () => {
    await renderSettings(WITH_REMINDER);

    expect(screen.getByText('Next reminder: Today, 08:50')).toBeOnTheScreen();
  });

  it.each([
    [true, 0],
    [false, 1],
  ])('pressing the master switch while it is %s leaves %i notifications', async (remindersEnabled, expectedCount) => {
    const { notifier } = await renderSettings({
      ...WITH_REMINDER,
      settings: { ...ENABLED_SETTINGS, remindersEnabled },
    });

    await pressControl('switch', 'Reminders');

    expect(notifier.scheduledNotifications).toHaveLength(expectedCount);
  });

  it.each([
    ['isPermissionDenied', 'notifications'],
    ['areExactAlarmsDenied', 'exactAlarms'],
  ])('with %s, the banner opens the system settings for %s', async (switchName, expectedSettings) => {
    const { notifier } = await renderSettings(WITH_REMINDER, { [switchName]: true });

    await pressButton('Open settings');

    expect(notifier.openedSettings).toEqual([expectedSettings]);
  });

  it('enables the switch again when the user returns with permission granted', async () => {
    const { notifier } = await renderSettings(WITH_REMINDER, { isPermissionDenied: true });
    expect(screen.getByRole('switch', { name: 'Reminders' })).toBeDisabled();
    notifier.isPermissionDenied = false;

    await setAppState('active');

    expect(screen.getByRole('switch', { name: 'Reminders' })).toBeChecked();
  });

  it('warns with the counts when 101 reminders are requested', async () => {
    await renderSettings(generateAppData(303));

    expect(screen.getByText(/59 of your 101 reminders/)).toBeOnTheScreen();
  });
});

it('marks a Today row that has a reminder', async () => {
  await renderApp({ data: WITH_REMINDER });

  expect(screen.getByTestId('today-row-block')).toHaveAccessibleName(/Reminder on$/);
});
