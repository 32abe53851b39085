import { screen } from 'expo-router/testing-library';

import { api } from '@/api/generated/api';
import {
  EMAIL,
  launchAccountApp,
  renderAccountRoutes,
  type AccountApp,
} from '@test-support/accountApp';
import { fillField, flushUpdates, pressControl } from '@test-support/interactions';

import { ageConfirmed } from './signInSlice';

const CURRENT_YEAR = new Date().getFullYear();
const LINK = `/email-link?account=${Buffer.from(EMAIL).toString('base64url')}&code=link-code`;
const GOOGLE_CLIENT = { provider: 'google', operatingSystem: 'ios' };
const INVALID_CODE = { status: 422, data: { code: 'invalid_code' } };

let app: AccountApp;

beforeEach(async () => {
  app = await launchAccountApp({ isSignedIn: false });
});

async function submitBirthYear(birthYear: number) {
  await fillField('Birth year', String(birthYear));
  await pressControl('Continue');
}

async function renderAfterAgeGate(initialUrl = '/') {
  app.store.dispatch(ageConfirmed(1990));
  await renderAccountRoutes(app, initialUrl);
}

async function requestEmail() {
  await renderAfterAgeGate();
  await fillField('E-mail address', EMAIL);
  await pressControl('Send sign-in link');
}

async function restartApp(initialUrl: string) {
  screen.unmount();
  app = await launchAccountApp({ isSignedIn: false });
  await renderAccountRoutes(app, initialUrl);
}

describe('age gate', () => {
  beforeEach(() => renderAccountRoutes(app));

  test('blocks a minor', async () => {
    await submitBirthYear(CURRENT_YEAR - 17);

    expect(screen.getByText('Stipple is for adults')).toBeOnTheScreen();
  });

  test.each([
    ["Yes, I'm 18", 'Sign in or join'],
    ['Not yet', 'Stipple is for adults'],
  ])('follows the answer %j in the year of the 18th birthday', async (answer, expectedTitle) => {
    await submitBirthYear(CURRENT_YEAR - 18);
    await pressControl(answer);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });
});

describe('e-mail code', () => {
  test('signs in as soon as six digits are entered', async () => {
    await requestEmail();

    await fillField('Six-digit code', '123 456');

    expect(app.listRequestBodies('post /auth/email/verify')).toEqual([
      { email: EMAIL, code: '123456', birthYear: 1990, hasTurned18: true },
    ]);
    expect(screen.getByText('Home')).toBeOnTheScreen();
  });

  test('explains a wrong code', async () => {
    app.responses['post /auth/email/verify'] = INVALID_CODE;
    await requestEmail();

    await fillField('Six-digit code', '123456');

    expect(screen.getByText(/That code isn't right/)).toBeOnTheScreen();
  });

  test('sends a new code on request', async () => {
    await requestEmail();

    await pressControl('Send a new code');

    expect(app.listRequestBodies('post /auth/email/start')).toHaveLength(2);
    expect(screen.getByText(/A new code is on its way/)).toBeOnTheScreen();
  });

  test('is still awaited after a restart', async () => {
    await requestEmail();

    await restartApp('/');

    expect(screen.getByText('Check your inbox')).toBeOnTheScreen();
  });

  test.each([
    ['unreachable', 1],
    ['timeout', 2],
  ] as const)(
    'keeps the address and reports "%s" after %d request(s)',
    async (response, requestCount) => {
      app.responses['post /auth/email/start'] = response;

      await requestEmail();

      expect(app.listRequestBodies('post /auth/email/start')).toHaveLength(requestCount);
      expect(screen.getByText(/Can't connect/)).toBeOnTheScreen();
      expect(screen.getByDisplayValue(EMAIL)).toBeOnTheScreen();
    },
  );
});

describe('e-mail link', () => {
  test('launches the app that requested it and signs in', async () => {
    await requestEmail();

    await restartApp(LINK);

    expect(app.listRequestBodies('post /auth/email/verify')).toMatchObject([
      { email: EMAIL, code: 'link-code' },
    ]);
    expect(screen.getByText('Home')).toBeOnTheScreen();
  });

  test('waits for a tap on a device that did not request it', async () => {
    await renderAfterAgeGate(LINK);

    expect(screen.getByText(EMAIL)).toBeOnTheScreen();
    expect(app.listRequestBodies('post /auth/email/verify')).toEqual([]);
  });

  test('continues after the age gate on a new device', async () => {
    await renderAccountRoutes(app, LINK);

    await submitBirthYear(1990);
    await pressControl('Sign in');

    expect(screen.getByText('Home')).toBeOnTheScreen();
  });

  test('leads to Sign-in if it has expired', async () => {
    app.responses['post /auth/email/verify'] = INVALID_CODE;
    await renderAfterAgeGate(LINK);

    await pressControl('Sign in');
    await pressControl('Get a new link');

    expect(screen.getByText('Sign in or join')).toBeOnTheScreen();
  });
});

describe('platform sign-in', () => {
  beforeEach(async () => {
    app.responses['get /auth/platform/clients'] = {
      data: [GOOGLE_CLIENT, { provider: 'apple', operatingSystem: 'android' }],
    };
    await renderAfterAgeGate();
  });

  test('shows no button for a provider that is not configured for this device', () => {
    expect(screen.queryByText('Continue with Apple')).toBeNull();
  });

  test("sends the provider's credential to the server", async () => {
    const credential = { provider: 'google', idToken: 'id-token', nonce: 'nonce' };
    app.platformAuth.requestCredential.mockResolvedValue(credential);

    await pressControl('Continue with Google');

    expect(app.listRequestBodies('post /auth/platform')).toMatchObject([credential]);
    expect(screen.getByText('Home')).toBeOnTheScreen();
  });

  test('shows no error if the user cancels', async () => {
    app.platformAuth.requestCredential.mockResolvedValue(null);

    await pressControl('Continue with Google');

    expect(screen.getByText('Sign in or join')).toBeOnTheScreen();
    expect(screen.queryByText(/try again/i)).toBeNull();
  });
});

describe('session', () => {
  test('a signed-out launch opens no signed-in route', async () => {
    await renderAccountRoutes(app, '/settings');

    expect(screen.getByText('Birth year')).toBeOnTheScreen();
  });

  test('a signed-in launch keeps its path while the server is unreachable', async () => {
    app = await launchAccountApp();
    app.responses['get /profile'] = 'unreachable';

    await renderAccountRoutes(app, '/settings/privacy');

    expect(screen.getByText('Your face stays yours')).toBeOnTheScreen();
  });

  test('a 401 returns to Sign-in and says why', async () => {
    await requestEmail();
    await fillField('Six-digit code', '123456');
    app.responses['get /profile'] = { status: 401, data: { code: 'unauthorized' } };

    await flushUpdates(() => app.store.dispatch(api.util.invalidateTags(['profile'])));

    expect(screen.getByText('Sign in or join')).toBeOnTheScreen();
    expect(screen.getByText(/You were signed out/)).toBeOnTheScreen();
  });
});
