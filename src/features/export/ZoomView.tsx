import { useState, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { LIGHT_THEME } from '@/shared/theme/colors';
import { FLOATING_SHADOW, MOTION_DURATION_MS } from '@/shared/theme/metrics';
import { clampTransform, zoomAroundPoint, type ZoomBounds } from './zoom-geometry';

/** Below the 4096-pixel texture limit of older Android devices. */
const MAX_RASTER_WIDTH_PX = 3600;
const MAX_TAP_DISTANCE = 24;

/** Centers `children` at `bounds.sheetSize`, with pinch, double-tap and pan. */
export function ZoomView({ bounds, children }: { bounds: ZoomBounds; children: ReactNode }): ReactNode {
  const { sheetSize } = bounds;
  const transform = useSharedValue({ x: 0, y: 0, scale: 1 });
  const [settledScale, setSettledScale] = useState(1);

  const pinchGesture = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const current = transform.get();
      transform.set(zoomAroundPoint(current, current.scale * scaleChange, { x: focalX, y: focalY }, bounds));
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(setSettledScale, transform.get().scale);
    },
  });

  const panGesture = usePanGesture({
    enabled: settledScale > 1,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { x, y, scale } = transform.get();
      transform.set(clampTransform({ x: x + changeX, y: y + changeY, scale }, bounds));
    },
  });

  const doubleTapGesture = useTapGesture({
    testID: 'zoom-double-tap',
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      'worklet';
      const current = transform.get();
      const target = zoomAroundPoint(current, current.scale > 1 ? 1 : bounds.doubleTapScale, { x, y }, bounds);
      transform.set(withTiming({ ...target }, { duration: MOTION_DURATION_MS }));
      scheduleOnRN(setSettledScale, target.scale);
    },
  });

  const gesture = useSimultaneousGestures(pinchGesture, panGesture, doubleTapGesture);
  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  // On a phone, an SVG is a bitmap of its layout size, which a transform blurs. After each zoom, the content is laid
  // out at the zoomed size and scaled back to sheetSize.
  const rasterScale = Math.min(settledScale, MAX_RASTER_WIDTH_PX / (sheetSize.width * PixelRatio.get()));
  const rasterStyle = {
    width: sheetSize.width * rasterScale,
    height: sheetSize.height * rasterScale,
    transform: [{ scale: 1 / rasterScale }],
  };

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[styles.centered, bounds.viewportSize]}>
        <Animated.View testID="zoom-content" style={[styles.centered, styles.sheet, sheetSize, zoomStyle]}>
          <View testID="zoom-raster" style={rasterStyle}>
            {children}
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  sheet: { backgroundColor: LIGHT_THEME.colors.background, boxShadow: FLOATING_SHADOW, pointerEvents: 'none' },
});
