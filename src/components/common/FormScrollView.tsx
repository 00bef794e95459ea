import { useCallback, useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { spacing } from '../../theme';

/** Keeps the label above an input, and the error below it, in view. */
const INPUT_MARGIN = spacing.xxl;

/**
 * Scrolls the focused input into view when the keyboard shrinks the viewport, which
 * `KeyboardAvoidingView` does not do.
 */
export function FormScrollView({ children }: PropsWithChildren): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const scrollToFocusedInput = useCallback(() => {
    if (!Keyboard.isVisible() || contentRef.current === null) {
      return;
    }
    const input = TextInput.State.currentlyFocusedInput();
    input?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const bottomAlignedOffset = top + height + INPUT_MARGIN - viewportRef.current.height;
      // An input that is taller than the viewport shows its top.
      const offset = Math.min(bottomAlignedOffset, top - INPUT_MARGIN);
      if (offset > viewportRef.current.offset) {
        scrollRef.current?.scrollTo({ y: offset });
      }
    });
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToFocusedInput);
    return () => subscription.remove();
  }, [scrollToFocusedInput]);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={event => {
        viewportRef.current.offset = event.nativeEvent.contentOffset.y;
      }}
      onLayout={event => {
        viewportRef.current.height = event.nativeEvent.layout.height;
        scrollToFocusedInput();
      }}
      contentContainerStyle={styles.container}
    >
      <View ref={contentRef} onFocus={scrollToFocusedInput} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxl + spacing.xl,
  },
});
