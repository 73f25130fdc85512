import type { PanGestureConfig } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { useRequiredContext } from '@/services/use-required-context';
import { DragControlsContext, type DragTarget } from './use-block-drag';

/** A worklet that maps a point in the gesture's view to what a drag from there would change. */
type FindTarget = (x: number, y: number) => DragTarget | null;

/** Adds the callbacks that make a pan gesture drive the enclosing `DragLayer` to `config`. */
export function useDragConfig(config: PanGestureConfig, findTarget: FindTarget): PanGestureConfig {
  const { startDrag, updateDrag, finishDrag } = useRequiredContext(DragControlsContext, 'DragLayer');
  // translationY omits the movement before activation, so the travel is measured from the touch-down point.
  const touchDown = useSharedValue({ x: 0, y: 0, absoluteY: 0 });
  const ownsDrag = useSharedValue(false);

  return {
    ...config,
    maxPointers: 1,
    onBegin: ({ x, y, absoluteY }) => {
      'worklet';
      touchDown.set({ x, y, absoluteY });
    },
    onActivate: (event) => {
      'worklet';
      const { x, y, absoluteY } = touchDown.get();
      const target = findTarget(x, y);
      ownsDrag.set(target !== null && startDrag(target));
      if (ownsDrag.get()) updateDrag({ travelY: event.absoluteY - absoluteY });
    },
    onUpdate: (event) => {
      'worklet';
      if (ownsDrag.get()) updateDrag({ travelY: event.absoluteY - touchDown.get().absoluteY });
    },
    onDeactivate: (event) => {
      'worklet';
      if (ownsDrag.get()) finishDrag(event.canceled);
    },
  };
}
