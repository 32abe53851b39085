import type { PropsWithChildren } from 'react';
import { KeyboardAwareScrollView as ScrollView } from 'react-native-keyboard-controller';

/** Measured from the caret. Leaves room for the rest of the input, and its hint or error. */
const CARET_MARGIN = 56;

interface KeyboardAwareScrollViewProps extends PropsWithChildren {
  /** The height of what is drawn on top of the keyboard. */
  footerHeight: number;
}

export function KeyboardAwareScrollView({ footerHeight, children }: KeyboardAwareScrollViewProps) {
  return (
    <ScrollView
      bottomOffset={footerHeight + CARET_MARGIN}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
    >
      {children}
    </ScrollView>
  );
}
