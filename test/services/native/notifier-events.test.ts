import notifee, { EventType } from '@notifee/react-native';
import { createBerlinNotifier, scheduleRequest } from '@test/support/reminder-native-notifier';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const EVENT_SOURCES = ['onForegroundEvent', 'onBackgroundEvent'];

async function startListening({ isInitialNotification = false, ...requestOverrides } = {}) {
  const notifier = createBerlinNotifier();
  const { notification } = await scheduleRequest(notifier, requestOverrides);
  const listener = { onDelivered: jest.fn(), onPressed: jest.fn() };
  notifee.getInitialNotification.mockResolvedValueOnce(isInitialNotification ? { notification } : null);
  jest.setSystemTime(new Date('2027-01-12T07:51:00Z'));
  notifier.setListener(listener);
  await jest.advanceTimersByTimeAsync(0);

  function emitEvent(source, type) {
    const [handleEvent] = notifee[source].mock.lastCall;
    return handleEvent({ type, detail: { notification } });
  }
  return { listener, emitEvent };
}

it.each(EVENT_SOURCES)('reports a delivery from %s', async (source) => {
  const { listener, emitEvent } = await startListening();

  await emitEvent(source, EventType.DELIVERED);

  expect(listener.onDelivered.mock.calls).toEqual([['notification']]);
});

it.each(EVENT_SOURCES)('reports a press from %s', async (source) => {
  const { listener, emitEvent } = await startListening();

  await emitEvent(source, EventType.PRESS);

  expect(listener.onPressed.mock.calls).toEqual([[{ blockId: 'block', date: '2027-01-12' }]]);
});

it('reports the initial notification as a press', async () => {
  const { listener } = await startListening({ isInitialNotification: true });

  expect(listener.onPressed.mock.calls).toEqual([[{ blockId: 'block', date: '2027-01-12' }]]);
});

it('reports a press once when it arrives through all three sources', async () => {
  const { listener, emitEvent } = await startListening({ isInitialNotification: true });

  await emitEvent('onBackgroundEvent', EventType.PRESS);
  await emitEvent('onForegroundEvent', EventType.PRESS);

  expect(listener.onPressed).toHaveBeenCalledTimes(1);
});

it("reports a press on the same weekly notification a week later, with that week's date", async () => {
  const { listener, emitEvent } = await startListening({ isInitialNotification: true });
  jest.setSystemTime(new Date('2027-01-19T07:51:00Z'));

  await emitEvent('onForegroundEvent', EventType.PRESS);

  expect(listener.onPressed).toHaveBeenLastCalledWith({ blockId: 'block', date: '2027-01-19' });
});

it('reports no press for a notification without a target', async () => {
  const { listener, emitEvent } = await startListening({ target: null });

  await emitEvent('onForegroundEvent', EventType.PRESS);

  expect(listener.onPressed).not.toHaveBeenCalled();
});

it('ignores the event for a created trigger', async () => {
  const { listener, emitEvent } = await startListening();

  await emitEvent('onBackgroundEvent', EventType.TRIGGER_NOTIFICATION_CREATED);

  expect(listener.onDelivered).not.toHaveBeenCalled();
  expect(listener.onPressed).not.toHaveBeenCalled();
});
