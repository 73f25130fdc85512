import { useEffect, useState, type ReactNode } from 'react';
import { format24HourTime } from '@/domain/time';
import type { FiredNotification } from '@dev/fakes/fake-notifier';
import { FIXTURES } from './fixture-loader';

const POLL_INTERVAL_MS = 500;
const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

const SWITCHES: Record<string, (isOn: boolean) => void> = {
  'Deny notifications': (isOn) => (window.devServices.notifier.isPermissionDenied = isOn),
  'Deny exact alarms': (isOn) => (window.devServices.notifier.areExactAlarmsDenied = isOn),
  'Deny photos': (isOn) => (window.devServices.photoLibrary.isPermissionDenied = isOn),
  'Fail writes': (isOn) => (window.devServices.storage.shouldFailWrites = isOn),
  'Fail scheduling': (isOn) => (window.devServices.notifier.shouldFailScheduling = isOn),
  'Fail capture': (isOn) => (window.devServices.imageCapture.shouldFail = isOn),
  'Dismiss the share sheet': (isOn) => (window.devServices.fileSharing.shouldDismiss = isOn),
};

/** The app re-reads permissions when it returns to the foreground, as it would after the system settings. */
function simulateForeground(): void {
  document.dispatchEvent(new Event('visibilitychange'));
}

function resetStorage(): void {
  localStorage.clear();
  location.reload();
}

function NotificationList(): ReactNode {
  const { notifier } = window.devServices;
  const [notifications, setNotifications] = useState(notifier.scheduledNotifications);
  const [firedNotification, setFiredNotification] = useState<FiredNotification>();
  useEffect(() => {
    const timer = setInterval(
      () => setNotifications(window.devServices.notifier.scheduledNotifications),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  return (
    <section>
      <h2>Scheduled notifications ({notifications.length})</h2>
      <button
        disabled={notifications.length === 0}
        onClick={() => setFiredNotification(notifier.fireNextNotification())}
      >
        Fire the next one
      </button>
      {firedNotification && (
        <button onClick={() => notifier.pressNotification(firedNotification)}>Tap: {firedNotification.text}</button>
      )}
      <ul>
        {notifications.map(({ id, date, weekday, minute, text }) => (
          <li key={id}>
            <b>{`${date ?? WEEKDAY_NAMES[weekday - 1]} ${format24HourTime(minute)}`}</b> {text}
          </li>
        ))}
      </ul>
    </section>
  );
}

export function DevPanel(): ReactNode {
  return (
    <aside className="panel">
      <section>
        <h2>Sample data</h2>
        {Object.keys(FIXTURES).map((fixtureName) => (
          <a key={fixtureName} href={`?fixture=${fixtureName}`}>
            Load {fixtureName}
          </a>
        ))}
        <button onClick={resetStorage}>Reset</button>
        <a href="?gallery">Component gallery</a>
      </section>
      <section onChange={simulateForeground}>
        <h2>Device</h2>
        {Object.entries(SWITCHES).map(([label, setSwitch]) => (
          <label key={label}>
            <input type="checkbox" onChange={(event) => setSwitch(event.target.checked)} /> {label}
          </label>
        ))}
      </section>
      <NotificationList />
    </aside>
  );
}
