import {createContext, useCallback, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {spacing} from '../theme/tokens';

const REVEAL_MARGIN = 48;

/** Provides `revealView(view, requestId)`, which scrolls to the topmost of the views that share `requestId`. */
export const RevealContext = createContext(null);

export function ScrollContent({refreshControl, children}) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const targetRef = useRef(null);

  const revealView = useCallback((view, requestId) => {
    view.measureLayout(contentRef.current, (x, y) => {
      if (targetRef.current?.requestId !== requestId || y < targetRef.current.y) {
        targetRef.current = {requestId, y};
        scrollViewRef.current?.scrollTo({y: Math.max(y - REVEAL_MARGIN, 0)});
      }
    });
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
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
