import { BackHandler } from 'react-native';

import { flushUpdates } from './interactions';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

const listeners = new Set<BackListener>();

// The iOS preset's BackHandler discards its listeners.
beforeEach(() => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  });
});

/** Calls the listeners as Android does: the newest first, until one returns true. */
export async function pressBackButton() {
  const event = { type: 'hardwareBackPress', timeStamp: Date.now() };
  await flushUpdates(() => [...listeners].reverse().some((listener) => listener(event)));
}
