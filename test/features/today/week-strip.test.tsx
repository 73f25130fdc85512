import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createBlockFixture, createSettingsFixture } from '@dev/fixtures/builders';
import { advanceTime, dispatchEvent, pressControl, renderApp, setAppState } from '@test/support/render-app';

it("shows tomorrow's title and classes when tomorrow is pressed", async () => {
  await renderApp({ data: { blocks: [createBlockFixture({ weekday: 3 })] } });

  await pressControl('radio', 'Wednesday, January 13');

  expect(screen.getByRole('heading', { name: 'Tomorrow' })).toBeOnTheScreen();
  expect(screen.getByTestId('today-row-block')).toBeOnTheScreen();
});

it('returns to today with one press', async () => {
  await renderApp();
  await pressControl('radio', 'Friday, January 15');

  await dispatchEvent(screen.getAllByRole('button', { name: 'Today' })[0], 'press');

  expect(screen.getByRole('radio', { name: 'Tuesday, January 12' })).toBeChecked();
});

it.each([
  [5_000, 'Friday'],
  [60_000, 'Today'],
])('after %i ms in the background, shows %s', async (absenceMs, expectedTitle) => {
  await renderApp();
  await pressControl('radio', 'Friday, January 15');

  await setAppState('background');
  await advanceTime(absenceMs);
  await setAppState('active');

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

it('selects the first day of the next week after a swipe to the left', async () => {
  await renderApp();

  act(() => fireGestureHandler(getByGestureTestId('page-swipe'), [{ translationX: -20 }, { translationX: -120 }]));
  await advanceTime(300);

  expect(screen.getByRole('radio', { name: 'Monday, January 18' })).toBeChecked();
});

it('selects the previous week through a screen reader action', async () => {
  await renderApp();

  await dispatchEvent(screen.getByRole('radio', { name: 'Monday, January 11' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'previousWeek' },
  });

  expect(screen.getByRole('radio', { name: 'Monday, January 4' })).toBeChecked();
});

it('starts the strip on Sunday when weekStart is 7', async () => {
  await renderApp({ data: { settings: createSettingsFixture({ weekStart: 7 }) } });

  expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('Sunday, January 10');
});
