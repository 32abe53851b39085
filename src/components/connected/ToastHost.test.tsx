import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { appearanceChanged, selectAppearance } from '@/state/appearance';
import { showToast } from '@/state/toast';
import { launchTestApp } from '@test-support/app';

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
