import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Dimensions, Platform } from 'react-native';
import { setUpTests } from 'react-native-reanimated';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '@/app/App';
import { createAppRuntime } from '@/app/app-runtime';
import { createFakeServices } from '@dev/fakes/fake-services';
import { createAppDataFixture } from '@dev/fixtures/builders';

jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
setUpTests();

/** A Tuesday. */
const DEFAULT_NOW = '2027-01-12T08:00:00Z';
/** Longer than an animation and than a double tap. */
const EVENT_INTERVAL_MS = 400;
const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const SAFE_AREA_METRICS = { frame: { x: 0, y: 0, ...WINDOW }, insets: { top: 47, right: 0, bottom: 34, left: 0 } };

const appStateListeners = new Set();

beforeEach(() => {
  jest.clearAllMocks();
  AppState.addEventListener.mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Launches the whole app on fake services and returns them.
 * `data` overrides `createAppDataFixture()`; `null` is a first launch. `configure` receives the services before launch.
 */
export async function renderApp({ data = {}, now = DEFAULT_NOW, window = {}, configure } = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  Dimensions.set({ window: { ...WINDOW, ...window }, screen: WINDOW });
  const services = createFakeServices();
  if (data) services.storage.seedAppData(createAppDataFixture(data));
  configure?.(services);
  render(
    <SafeAreaProvider initialMetrics={{ ...SAFE_AREA_METRICS, frame: { ...SAFE_AREA_METRICS.frame, ...window } }}>
      <App runtime={createAppRuntime(services)} />
    </SafeAreaProvider>,
  );
  await advanceTime(0);
  return services;
}

export function readStored(storage, key) {
  return JSON.parse(storage.backend.getItem(key));
}

/** Fires an event, and then lets the resulting write and sheet animation finish. */
export async function dispatchEvent(element, eventName, ...eventData) {
  // The handler's promise is not awaited, since it may be waiting for a dialog.
  await act(async () => void fireEvent(element, eventName, ...eventData));
  await advanceTime(EVENT_INTERVAL_MS);
}

export function pressControl(role, name) {
  return dispatchEvent(screen.getByRole(role, { name }), 'press');
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function setAppState(state) {
  await act(async () => appStateListeners.forEach((listener) => listener(state)));
  await advanceTime(0);
}

export function openTab(name) {
  return pressControl(Platform.OS === 'ios' ? 'button' : 'tab', name);
}

export async function openGrid(timetableName = 'Spring term') {
  await openTab('Timetables');
  await pressButton(timetableName);
}
