import { useCallback, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/sizes';
import { RevealViewContext } from '@/contexts/LayoutContexts';

/** A padded, width-bounded column that scrolls a focused field or a new error into sight. */
export function ScrollArea({ contentStyle, children, ...scrollViewProps }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const viewportRef = useRef({ top: 0, height: 0 });
  const targetsRef = useRef([]);

  // Several errors can appear in one frame. The topmost is the one to show.
  const scrollToTopmostTarget = useCallback(() => {
    const [target] = targetsRef.current.splice(0).sort((first, second) => first.top - second.top);
    if (!target) return;
    const { top, height } = viewportRef.current;
    const y = Math.min(Math.max(top, target.bottom - height), target.top);
    if (y !== top) scrollViewRef.current?.scrollTo({ y: Math.max(0, y) });
  }, []);

  const revealView = useCallback(
    (view) => {
      view.measureLayout(contentRef.current, (left, top, width, height) => {
        targetsRef.current.push({ top: top - SPACING.lg, bottom: top + height + SPACING.lg });
        requestAnimationFrame(scrollToTopmostTarget);
      });
    },
    [scrollToTopmostTarget],
  );

  function handleLayout({ nativeEvent }) {
    viewportRef.current.height = nativeEvent.layout.height;
  }

  function handleScroll({ nativeEvent }) {
    viewportRef.current.top = nativeEvent.contentOffset.y;
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onLayout={handleLayout}
      onScroll={handleScroll}
      contentContainerStyle={styles.container}
      {...scrollViewProps}
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, contentStyle]}>
        <RevealViewContext value={revealView}>{children}</RevealViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center' },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: SPACING.md,
    padding: SPACING.lg,
  },
});
