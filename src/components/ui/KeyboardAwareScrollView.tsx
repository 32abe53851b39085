import { useEffect, useRef, type PropsWithChildren } from 'react';
import { Keyboard, ScrollView, TextInput, View } from 'react-native';

/** Leaves room for the hint or error below an input. */
const INPUT_MARGIN = 32;

/** Scrolls the focused input above the keyboard, which iOS does not do for a multiline input. */
export function KeyboardAwareScrollView({ children }: PropsWithChildren) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      if (!input || !contentRef.current) return;
      // The callback is not called for an input outside the content.
      input.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const viewport = viewportRef.current;
        const y = Math.min(top, top + height + INPUT_MARGIN - viewport.height);
        if (y > viewport.offset) scrollViewRef.current?.scrollTo({ y });
      });
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => (viewportRef.current.offset = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => (viewportRef.current.height = nativeEvent.layout.height)}
    >
      <View ref={contentRef} className="grow">
        {children}
      </View>
    </ScrollView>
  );
}
