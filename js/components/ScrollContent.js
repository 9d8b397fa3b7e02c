import {createContext, useCallback, useEffect, useRef} from 'react';
import {Keyboard, ScrollView, StyleSheet, TextInput, View} from 'react-native';
import {spacing} from '../theme/tokens';

const REVEAL_MARGIN = 48;

/** Provides `revealView(view, requestId)`, which scrolls to the topmost of the views that share `requestId`. */
export const RevealContext = createContext(null);

export function ScrollContent({refreshControl, children}) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const targetRef = useRef(null);
  const viewportRef = useRef({offset: 0, height: 0});

  const revealView = useCallback((view, requestId) => {
    view.measureLayout(contentRef.current, (x, y) => {
      if (targetRef.current?.requestId !== requestId || y < targetRef.current.y) {
        targetRef.current = {requestId, y};
        scrollViewRef.current?.scrollTo({y: Math.max(y - REVEAL_MARGIN, 0)});
      }
    });
  }, []);

  // The keyboard shrinks the scroll view, and iOS then leaves a focused multiline input out of sight.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (x, y, width, height) => {
        const minimumOffset = y + height + REVEAL_MARGIN - viewportRef.current.height;
        if (viewportRef.current.offset < minimumOffset) {
          scrollViewRef.current?.scrollTo({y: minimumOffset});
        }
      });
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({nativeEvent}) => (viewportRef.current.offset = nativeEvent.contentOffset.y)}
      onLayout={({nativeEvent}) => (viewportRef.current.height = nativeEvent.layout.height)}
      contentContainerStyle={styles.container}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <RevealContext value={revealView}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1},
  content: {flexGrow: 1, padding: spacing.screen, paddingTop: spacing.tiny, gap: spacing.gap},
});
