import { fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput, type HostInstance } from 'react-native';

import { KeyboardAwareScrollView } from './KeyboardAwareScrollView';

test.each([
  ['a visible input stays where it is', { top: 100, height: 50 }, []],
  ['a covered input moves above the keyboard', { top: 500, height: 50 }, [{ y: 282 }]],
  ['an input taller than the viewport keeps its top', { top: 80, height: 400 }, [{ y: 80 }]],
])('%s', (_, { top, height }, expectedTargets) => {
  const input: Partial<HostInstance> = {
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, top, 280, height),
  };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input as HostInstance);
  const scrollSpy = jest.mocked(ScrollView.prototype.scrollTo).mockClear();
  render(<KeyboardAwareScrollView />);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { height: 300 } } });

  DeviceEventEmitter.emit('keyboardDidShow', {});

  expect(scrollSpy.mock.calls.flat()).toEqual(expectedTargets);
});
