import { createContext, useContext, useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { clampValue } from '@/domain/time';
import { SCREEN_PADDING } from '@/shared/theme/metrics';

/** Space kept above a scroll target, so that the field that it belongs to stays visible. */
const TARGET_TOP_MARGIN = 88;
const KEYBOARD_MARGIN = 32;

const ScrollIntoViewContext = createContext<((view: View) => void) | null>(null);

/** A sheet's scrolling body. It grows by the keyboard's height and keeps the focused field above the keyboard. */
export function SheetScrollView({ contentKey, children }: { contentKey: string; children: ReactNode }): ReactNode {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offsetY: 0, height: 0 });

  useEffect(() => {
    if (viewportRef.current.offsetY > 0) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [contentKey]);

  function scrollIntoView(view: View): void {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const y = clampValue(viewport.offsetY, top + height - viewport.height, top - TARGET_TOP_MARGIN);
      scrollViewRef.current?.scrollTo({ y: Math.max(0, y), animated: false });
    });
  }

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      mode="layout"
      bottomOffset={KEYBOARD_MARGIN}
      keyboardShouldPersistTaps="handled"
      onLayout={(event) => (viewportRef.current.height = event.nativeEvent.layout.height)}
      onScroll={(event) => (viewportRef.current.offsetY = event.nativeEvent.contentOffset.y)}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

/** Content that appears after a tap, such as an error or a picker. The enclosing sheet scrolls to it once. */
export function ScrollTarget({ children, style }: { children: ReactNode; style?: StyleProp<ViewStyle> }): ReactNode {
  const scrollIntoView = useContext(ScrollIntoViewContext);
  const viewRef = useRef<View>(null);
  const hasScrolledRef = useRef(false);

  function handleLayout(): void {
    if (hasScrolledRef.current || !viewRef.current) return;
    hasScrolledRef.current = true;
    scrollIntoView?.(viewRef.current);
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
