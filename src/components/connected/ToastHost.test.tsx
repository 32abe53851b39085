import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';

import { appearanceChanged, selectAppearance } from '@/state/appearance';
import { showToast } from '@/state/toast';
import { launchTestApp } from '@test-support/app';

import { Screen, Text } from '../ui';

test("Undo dispatches the toast's action", async () => {
  const { store, wrapper } = await launchTestApp();
  store.dispatch(showToast({ message: 'Changed', undoAction: appearanceChanged('dark') }));
  render(<></>, { wrapper });

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(selectAppearance(store.getState())).toBe('dark');
});

test('a failed storage write is shown', async () => {
  const { store, wrapper } = await launchTestApp();
  render(<></>, { wrapper });

  await jest.mocked(AsyncStorage.setItem).withImplementation(
    () => Promise.reject(new Error('Disk full')),
    async () => {
      await act(async () => store.dispatch(appearanceChanged('dark')));
      expect(await screen.findByText(/aren't saved yet/)).toBeOnTheScreen();
    },
  );
});

test("a toast is above the screen's footer", async () => {
  const { store, wrapper } = await launchTestApp();
  store.dispatch(showToast({ message: 'Changed' }));
  renderRouter({ index: () => <Screen footer={<Text>Footer</Text>} /> }, { wrapper });

  fireEvent(screen.getByText('Footer'), 'layout', { nativeEvent: { layout: { height: 200 } } });

  expect(StyleSheet.flatten(screen.getByTestId('toast').props.style).bottom).toBeGreaterThan(200);
});
