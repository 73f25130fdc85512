import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { advanceTime, dispatchEvent, enterText, pressButton, renderApp } from '@test/support/render-app';

let backHandlers;

beforeEach(async () => {
  backHandlers = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_type, handler) => {
    backHandlers.unshift(handler);
    return { remove: () => (backHandlers = backHandlers.filter((other) => other !== handler)) };
  });
  await renderApp({ data: null });
  await pressButton('Add child');
});

const DISMISSALS = {
  backdrop: () => dispatchEvent(screen.getByTestId('backdrop', { includeHiddenElements: true }), 'press'),
  async swipe() {
    act(() => fireGestureHandler(getByGestureTestId('sheet-swipe'), [{ translationY: 20 }, { translationY: 120 }]));
    await advanceTime(300);
  },
  async back() {
    await act(async () => backHandlers.some((handler) => handler()));
    await advanceTime(300);
  },
};

describe.each(Object.entries(DISMISSALS))('dismissal by %s', (_name, dismissSheet) => {
  it('closes an unchanged form', async () => {
    await dismissSheet();

    expect(screen.getByText('Welcome to Weeknest')).toBeOnTheScreen();
  });

  it('asks before discarding changes', async () => {
    enterText('Name', 'Mia');

    await dismissSheet();

    expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
  });
});

it('discards changes at once on Cancel', async () => {
  enterText('Name', 'Mia');

  await pressButton('Cancel');

  expect(screen.getByText('Welcome to Weeknest')).toBeOnTheScreen();
});

it("closes only the dialog on Android's Back", async () => {
  const platformOverride = jest.replaceProperty(Platform, 'OS', 'android');
  enterText('Name', 'Mia');
  await DISMISSALS.backdrop();

  await DISMISSALS.back();

  platformOverride.restore();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mia');
});

it('moves screen reader focus to its heading', async () => {
  await advanceTime(300);

  const [heading, eventType] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
  expect([heading.props.children, eventType]).toEqual(['Add child', 'focus']);
});

it('announces a field error', async () => {
  await pressButton('Save');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name');
});
