import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useSafeAreaWidth } from '@/shared/hooks/use-safe-area-width';
import { MAX_CONTENT_WIDTH, MOTION_DURATION_MS } from '@/shared/theme/metrics';

const ACTIVATION_DISTANCE = 10;
const PAGE_CHANGE_DISTANCE = 40;

interface PageProps {
  index: number;
  /** The fractional index of the page in the viewport. */
  position: SharedValue<number>;
  width: number;
  isCurrent: boolean;
  children: ReactNode;
}

function Page({ index, position, width, isCurrent, children }: PageProps): ReactNode {
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (index - position.get()) * width }] }));
  return (
    <Animated.View aria-hidden={!isCurrent} style={[!isCurrent && StyleSheet.absoluteFill, slideStyle]}>
      {children}
    </Animated.View>
  );
}

interface SwipePagerProps {
  /** Any integer; the pages have no end in either direction. */
  pageIndex: number;
  renderPage: (pageIndex: number) => ReactNode;
  onChange: (pageIndex: number) => void;
}

export function SwipePager({ pageIndex, renderPage, onChange }: SwipePagerProps): ReactNode {
  const width = Math.min(useSafeAreaWidth(), MAX_CONTENT_WIDTH);
  // The adjacent pages are mounted only while they can be seen.
  const [isSwiping, setIsSwiping] = useState(false);
  const position = useSharedValue(pageIndex);

  useEffect(() => {
    if (!isSwiping) position.set(pageIndex);
  }, [isSwiping, pageIndex, position]);

  const swipeGesture = usePanGesture({
    testID: 'page-swipe',
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => {
      'worklet';
      scheduleOnRN(setIsSwiping, true);
    },
    onUpdate: (event) => {
      'worklet';
      position.set(pageIndex - event.translationX / width);
    },
    onDeactivate: (event) => {
      'worklet';
      const changesPage = !event.canceled && Math.abs(event.translationX) > PAGE_CHANGE_DISTANCE;
      const nextIndex = changesPage ? pageIndex - Math.sign(event.translationX) : pageIndex;
      if (changesPage) scheduleOnRN(onChange, nextIndex);
      position.set(
        withTiming(nextIndex, { duration: MOTION_DURATION_MS }, (isFinished) => {
          if (isFinished) scheduleOnRN(setIsSwiping, false);
        }),
      );
    },
  });

  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false} style={[styles.viewport, { width }]}>
        {(isSwiping ? [pageIndex - 1, pageIndex, pageIndex + 1] : [pageIndex]).map((index) => (
          <Page key={index} index={index} position={position} width={width} isCurrent={index === pageIndex}>
            {renderPage(index)}
          </Page>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { alignSelf: 'center', overflow: 'hidden' },
});
