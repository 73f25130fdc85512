import { readFileSync } from 'node:fs';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  RepeatFrequency,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { createBerlinNotifier, scheduleRequest } from '@test/support/reminder-native-notifier';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

let notifier;

beforeEach(() => {
  notifier = createBerlinNotifier();
});

describe('schedule', () => {
  it('repeats a weekly trigger from its first firing in the time zone of the device', async () => {
    const { trigger } = await scheduleRequest(notifier);

    expect(trigger).toMatchObject({
      timestamp: Date.parse('2027-01-12T07:50:00Z'),
      repeatFrequency: RepeatFrequency.WEEKLY,
    });
  });

  it('does not repeat a trigger for a later week, so that iOS keeps its date', async () => {
    const { trigger } = await scheduleRequest(notifier, {
      trigger: { date: '2027-03-30', minute: 530, isWeekly: false },
    });

    expect(trigger).toMatchObject({
      timestamp: Date.parse('2027-03-30T06:50:00Z'),
      repeatFrequency: RepeatFrequency.NONE,
    });
  });

  it('starts a weekly trigger next week when its first firing is now', async () => {
    jest.setSystemTime(new Date('2027-01-12T07:50:00Z'));

    const { trigger } = await scheduleRequest(notifier);

    expect(trigger.timestamp).toBe(Date.parse('2027-01-19T07:50:00Z'));
  });

  it.each([
    [true, 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
    [false, 'SET_AND_ALLOW_WHILE_IDLE'],
  ])('with isExact %s uses AlarmManager with %s', async (isExact, alarmType) => {
    const { trigger } = await scheduleRequest(notifier, { isExact });

    expect(trigger.alarmManager).toEqual({ type: AlarmType[alarmType] });
  });

  it('sets the text, the channel, the small icon, the press action and the sound', async () => {
    const { notification } = await scheduleRequest(notifier);

    expect(notification).toMatchObject({
      body: 'Math for Mia at 09:00',
      android: { channelId: 'reminders', smallIcon: 'ic_notification', pressAction: { id: 'default' } },
      ios: { sound: 'default' },
    });
  });
});

describe('createChannel', () => {
  it('creates a high-importance channel with the default sound', async () => {
    await notifier.createChannel('Reminders');

    expect(notifee.createChannel.mock.calls).toEqual([
      [{ id: 'reminders', name: 'Reminders', importance: AndroidImportance.HIGH, sound: 'default' }],
    ]);
  });
});

describe('listScheduled', () => {
  it.each([
    ['android', Date.parse('2027-01-12T07:50:00Z')],
    ['ios', null],
  ])('on %s returns the keys of the request and alarmTimestampMs %s', async (platform, alarmTimestampMs) => {
    jest.replaceProperty(Platform, 'OS', platform);
    notifee.getTriggerNotifications.mockResolvedValueOnce([await scheduleRequest(notifier)]);

    expect(await notifier.listScheduled()).toEqual([
      { id: 'notification', reminderId: 'reminder', requestKey: 'key', alarmTimestampMs },
    ]);
  });

  it('returns empty keys for a notification with data in another format', async () => {
    notifee.getTriggerNotifications.mockResolvedValueOnce([{ notification: { id: 'unknown', data: {} } }]);

    expect(await notifier.listScheduled()).toEqual([
      { id: 'unknown', reminderId: '', requestKey: '', alarmTimestampMs: null },
    ]);
  });
});

describe('canceling', () => {
  it('cancels the trigger and leaves a displayed notification', async () => {
    await notifier.cancel('notification');

    expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith('notification');
    expect(notifee.cancelNotification).not.toHaveBeenCalled();
  });

  it('removes every displayed notification with removeAllDisplayed', async () => {
    await notifier.removeAllDisplayed();

    expect(notifee.cancelDisplayedNotifications).toHaveBeenCalledWith();
  });
});

describe('permissions', () => {
  it.each([
    ['NOT_DETERMINED', 'undetermined'],
    ['DENIED', 'denied'],
    ['AUTHORIZED', 'granted'],
    ['PROVISIONAL', 'granted'],
  ])('maps the status %s to %s', async (status, expectedPermission) => {
    notifee.getNotificationSettings.mockResolvedValueOnce({ authorizationStatus: AuthorizationStatus[status] });

    expect(await notifier.getPermission()).toBe(expectedPermission);
  });

  it('reports denied when only the channel is blocked', async () => {
    notifee.getNotificationSettings.mockResolvedValueOnce({ authorizationStatus: AuthorizationStatus.AUTHORIZED });
    notifee.isChannelBlocked.mockResolvedValueOnce(true);

    expect(await notifier.getPermission()).toBe('denied');
  });

  it('resolves requestPermission to the answer to the prompt', async () => {
    notifee.requestPermission.mockResolvedValueOnce({ authorizationStatus: AuthorizationStatus.DENIED });

    expect(await notifier.requestPermission()).toBe('denied');
  });

  it.each([
    ['DISABLED', false],
    ['ENABLED', true],
    ['NOT_SUPPORTED', true],
  ])('with the alarm setting %s resolves canScheduleExactAlarms to %s', async (setting, expectedResult) => {
    notifee.getNotificationSettings.mockResolvedValueOnce({ android: { alarm: AndroidNotificationSetting[setting] } });

    expect(await notifier.canScheduleExactAlarms()).toBe(expectedResult);
  });
});

describe('system settings', () => {
  it('opens the notification settings through Linking on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await notifier.openNotificationSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('opens the notification settings through Notifee on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await notifier.openNotificationSettings();

    expect(notifee.openNotificationSettings).toHaveBeenCalledTimes(1);
  });

  it('opens the exact alarm settings', async () => {
    // The library's own mock lacks this method.
    notifee.openAlarmPermissionSettings = jest.fn();

    await notifier.openExactAlarmSettings();

    expect(notifee.openAlarmPermissionSettings).toHaveBeenCalledTimes(1);
  });
});

describe('the Android build', () => {
  it("declares the Maven directory of Notifee's core", () => {
    expect(readFileSync('android/build.gradle', 'utf8')).toContain('node_modules/@notifee/react-native/android/libs');
  });
});
