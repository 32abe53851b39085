import { screen } from 'expo-router/testing-library';

import { api } from '@/api/generated/api';
import { launchAccountApp, renderAccountRoutes, type AccountApp } from '@test-support/accountApp';
import { fillField, flushUpdates } from '@test-support/interactions';
import { requestEmail } from '@test-support/signIn';

let app: AccountApp;

beforeEach(async () => {
  app = await launchAccountApp({ isSignedIn: false });
});

test('a signed-out launch opens no signed-in route', async () => {
  await renderAccountRoutes(app, '/settings');

  expect(screen.getByText('Birth year')).toBeOnTheScreen();
});

test('a signed-in launch keeps its path while the server is unreachable', async () => {
  app = await launchAccountApp();
  app.responses['GET /profile'] = 'unreachable';

  await renderAccountRoutes(app, '/settings/privacy');

  expect(screen.getByText('Your face stays yours')).toBeOnTheScreen();
});

test('a 401 returns to Sign-in and says why', async () => {
  await requestEmail(app);
  await fillField('Six-digit code', '123456');
  app.responses['GET /profile'] = { status: 401, data: { code: 'unauthorized' } };

  await flushUpdates(() => app.store.dispatch(api.util.invalidateTags(['profile'])));

  expect(screen.getByText('Sign in or join')).toBeOnTheScreen();
  expect(screen.getByText(/You were signed out/)).toBeOnTheScreen();
});
