import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Text } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Screen } from './Screen';

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

function Form() {
  return (
    <SafeAreaInsetsContext value={INSETS}>
      <Screen footer={<Text>Save</Text>} />
    </SafeAreaInsetsContext>
  );
}

test('a focused input clears the part of the footer that stays above the keyboard', () => {
  renderRouter({ index: Form });
  const getBottomOffset = () => screen.UNSAFE_getByType(KeyboardAwareScrollView).props.bottomOffset;
  const offsetWithoutFooter = getBottomOffset();

  fireEvent(screen.getByText('Save'), 'layout', { nativeEvent: { layout: { height: 100 } } });

  // The keyboard covers the home bar's inset, except for a padding of 12.
  expect(getBottomOffset()).toBe(offsetWithoutFooter + 100 - (INSETS.bottom - 12));
});
