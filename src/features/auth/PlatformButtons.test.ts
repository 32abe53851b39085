import { AppleAuthenticationButton } from 'expo-apple-authentication';
import { fireEvent, screen } from 'expo-router/testing-library';

import { launchAccountApp, type AccountApp } from '@test-support/accountApp';
import { flushUpdates, pressControl } from '@test-support/interactions';
import { renderAfterAgeGate } from '@test-support/signIn';

const GOOGLE_CLIENT = { provider: 'google', operatingSystem: 'ios' };

let app: AccountApp;

beforeEach(async () => {
  app = await launchAccountApp({ isSignedIn: false });
  app.responses['GET /auth/platform/clients'] = {
    data: [GOOGLE_CLIENT, { provider: 'apple', operatingSystem: 'android' }],
  };
  await renderAfterAgeGate(app);
});

test('shows no button for a provider that is not configured for this device', () => {
  expect(screen.queryByText('Continue with Apple')).toBeNull();
});

test("sends the provider's credential to the server", async () => {
  const credential = { provider: 'google', idToken: 'id-token', nonce: 'nonce' };
  app.platformAuth.requestCredential.mockResolvedValue(credential);

  await pressControl('Continue with Google');

  expect(app.listRequestBodies('POST /auth/platform')).toMatchObject([credential]);
  expect(screen.getByText('Home')).toBeOnTheScreen();
});

test('shows no error if the user cancels', async () => {
  app.platformAuth.requestCredential.mockResolvedValue(null);

  await pressControl('Continue with Google');

  expect(screen.getByText('Sign in or join')).toBeOnTheScreen();
  expect(screen.queryByText(/try again/i)).toBeNull();
});

test("iOS starts Apple's sign-in from the system's own button", async () => {
  const appleClient = { provider: 'apple', operatingSystem: 'ios' };
  screen.unmount();
  app = await launchAccountApp({ isSignedIn: false });
  app.responses['GET /auth/platform/clients'] = { data: [appleClient] };
  await renderAfterAgeGate(app);
  const button = screen.UNSAFE_getByType(AppleAuthenticationButton);

  await flushUpdates(() => void fireEvent.press(button));

  expect(app.platformAuth.requestCredential).toHaveBeenCalledWith(appleClient);
});

test("Google's button has Google's colors", () => {
  expect(screen.getByRole('button', { name: 'Continue with Google' })).toHaveStyle({
    backgroundColor: '#FFFFFF',
    borderColor: '#747775',
  });
});
