/** User actions on a screen that `renderRouter` has rendered, which enables fake timers. */
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState, type AppStateStatus, type Role } from 'react-native';

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action`, and then the promises and short timers that it starts. */
export async function flushUpdates(action?: () => unknown) {
  await act(async () => void (await action?.()));
  await advanceTime(50);
}

export async function pressControl(name: string | RegExp, role: Role = 'button') {
  const control = screen.getByRole(role, { name });
  await flushUpdates(() => void fireEvent.press(control));
}

export async function fillField(label: string, text: string) {
  const field = screen.getByLabelText(label);
  await flushUpdates(() => void fireEvent.changeText(field, text));
}

/** Moves the app to the foreground or the background. */
export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  const subscriptions = jest.mocked(AppState.addEventListener).mock.calls;
  await flushUpdates(() => subscriptions.forEach(([, listener]) => listener(state)));
}
