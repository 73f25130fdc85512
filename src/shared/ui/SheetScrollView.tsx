import { createContext, useContext, useEffect, useRef, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type HostInstance,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { clampValue } from '@/domain/time';
import { SCREEN_PADDING } from '@/shared/theme/metrics';

/** Space kept above a scroll target where there is room, so that the field that it belongs to stays visible. */
const TARGET_TOP_MARGIN = 88;
const TARGET_BOTTOM_MARGIN = 8;

interface SheetScrollControls {
  scrollIntoView(view: HostInstance): void;
  /** `input` is scrolled into view whenever the keyboard makes the sheet shorter. */
  setFocusedInput(input: HostInstance | null): void;
}

/** `null` outside a sheet. */
export const SheetScrollContext = createContext<SheetScrollControls | null>(null);

export function SheetScrollView({ contentKey, children }: { contentKey: string; children: ReactNode }): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedInputRef = useRef<HostInstance>(null);
  const viewportRef = useRef({ offsetY: 0, height: 0 });

  useEffect(() => {
    if (viewportRef.current.offsetY > 0) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [contentKey]);

  function scrollIntoView(view: HostInstance): void {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const minOffsetY = top + height + TARGET_BOTTOM_MARGIN - viewport.height;
      const y = clampValue(Math.min(viewport.offsetY, top - TARGET_TOP_MARGIN), minOffsetY, top);
      scrollViewRef.current?.scrollTo({ y: Math.max(0, y), animated: false });
    });
  }

  function setFocusedInput(input: HostInstance | null): void {
    focusedInputRef.current = input;
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const hasShrunk = layout.height < viewportRef.current.height;
    viewportRef.current.height = layout.height;
    if (hasShrunk && focusedInputRef.current) scrollIntoView(focusedInputRef.current);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={handleLayout}
      onScroll={(event) => (viewportRef.current.offsetY = event.nativeEvent.contentOffset.y)}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <SheetScrollContext value={{ scrollIntoView, setFocusedInput }}>{children}</SheetScrollContext>
      </View>
    </ScrollView>
  );
}

/** Content that appears after a tap, such as an error or a picker. The sheet scrolls to it as it appears or grows. */
export function ScrollTarget({ children, style }: { children: ReactNode; style?: StyleProp<ViewStyle> }): ReactNode {
  const sheetScroll = useContext(SheetScrollContext);
  const viewRef = useRef<View>(null);
  const heightRef = useRef(0);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height > heightRef.current && viewRef.current) sheetScroll?.scrollIntoView(viewRef.current);
    heightRef.current = layout.height;
  }

  return (
    <View ref={viewRef} onLayout={handleLayout} style={style}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: SCREEN_PADDING, paddingTop: 4, paddingBottom: 8 },
});
