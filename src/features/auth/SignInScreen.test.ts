import { screen } from 'expo-router/testing-library';

import { EMAIL, launchAccountApp, type AccountApp } from '@test-support/accountApp';
import { pressBackButton } from '@test-support/backButton';
import { fillField, pressControl } from '@test-support/interactions';
import { INVALID_CODE, requestEmail, restartApp } from '@test-support/signIn';

let app: AccountApp;

beforeEach(async () => {
  app = await launchAccountApp({ isSignedIn: false });
});

test('signs in as soon as six digits are entered', async () => {
  await requestEmail(app);

  await fillField('Six-digit code', '123 456');

  expect(app.listRequestBodies('POST /auth/email/verify')).toEqual([
    { email: EMAIL, code: '123456', birthYear: 1990, hasTurned18: true },
  ]);
  expect(screen.getByText('Home')).toBeOnTheScreen();
});

test('explains a wrong code', async () => {
  app.responses['POST /auth/email/verify'] = INVALID_CODE;
  await requestEmail(app);

  await fillField('Six-digit code', '123456');

  expect(screen.getByText(/That code isn't right/)).toBeOnTheScreen();
});

test('every attempt with one code has the same idempotency key', async () => {
  app.responses['POST /auth/email/verify'] = 'timeout';
  await requestEmail(app);

  await fillField('Six-digit code', '123456');
  await pressControl('Sign in');

  const keys = app
    .listRequests('POST /auth/email/verify')
    .map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toHaveLength(4);
  expect([...new Set(keys)]).toEqual([expect.any(String)]);
});

test("Android's back button goes back one step at a time", async () => {
  await requestEmail(app);

  await pressBackButton();
  expect(screen.getByDisplayValue(EMAIL)).toBeOnTheScreen();

  await pressBackButton();
  expect(screen.getByText('Birth year')).toBeOnTheScreen();
});

test("Android's back button returns from the privacy page to the same step", async () => {
  await requestEmail(app);
  await pressControl('How we look after your data');

  await pressBackButton();

  expect(screen.getByText('Check your inbox')).toBeOnTheScreen();
});

test('sends a new code on request', async () => {
  await requestEmail(app);

  await pressControl('Send a new code');

  expect(app.listRequestBodies('POST /auth/email/start')).toHaveLength(2);
  expect(screen.getByText(/A new code is on its way/)).toBeOnTheScreen();
});

test('the code is still awaited after a restart', async () => {
  await requestEmail(app);

  await restartApp('/');

  expect(screen.getByText('Check your inbox')).toBeOnTheScreen();
});

test.each([
  ['unreachable', 1],
  ['timeout', 2],
] as const)(
  'keeps the address and reports "%s" after %d request(s)',
  async (response, requestCount) => {
    app.responses['POST /auth/email/start'] = response;

    await requestEmail(app);

    expect(app.listRequestBodies('POST /auth/email/start')).toHaveLength(requestCount);
    expect(screen.getByText(/Can't connect/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(EMAIL)).toBeOnTheScreen();
  },
);
