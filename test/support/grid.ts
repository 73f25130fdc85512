import { act, fireEvent, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { MINUTE_HEIGHT } from '@/features/grid/grid-geometry';
import { parseTime } from '@dev/fixtures/builders';
import { advanceTime, dispatchEvent, openGrid, renderApp } from './render-app';

export async function renderGrid(data, options) {
  const services = await renderApp({ data, ...options });
  await openGrid();
  // Taller than the content, so that no drag auto-scrolls. The browser flows cover that.
  fireEvent(screen.getByTestId('grid-scroll-view'), 'layout', { nativeEvent: { layout: { height: 2000 } } });
  return services;
}

/** Taps `time` in the column of `weekday`, in a grid whose day starts at 08:00. */
export function pressSlot(weekday, time) {
  const column = screen.getByTestId(`day-column-${weekday}`);
  fireEvent(column, 'pressIn', { nativeEvent: { locationY: (parseTime(time) - parseTime('08:00')) * MINUTE_HEIGHT } });
  return dispatchEvent(column, 'press');
}

export function pressBlock(blockId = 'block') {
  return dispatchEvent(screen.getByTestId(`block-${blockId}`), 'press');
}

export async function openBlockEditor(blockId) {
  await pressBlock(blockId);
  await pressBlock(blockId);
}

/** Activates a drag gesture at `point` and moves it through each of `offsetsMin`. Returns its controller. */
export async function startDrag(gestureTestId, offsetsMin, point = { x: 0, y: 0 }) {
  const gesture = createGestureController(gestureTestId);
  act(() => {
    gesture.begin({ ...point, absoluteY: 0 });
    gesture.activate({ absoluteY: 0 });
    offsetsMin.forEach((offsetMin) => gesture.update({ absoluteY: offsetMin * MINUTE_HEIGHT }));
  });
  await advanceTime(100);
  return gesture;
}

export async function performDrag(gestureTestId, offsetsMin, point) {
  const gesture = await startDrag(gestureTestId, offsetsMin, point);
  act(() => gesture.end());
  await advanceTime(100);
}
