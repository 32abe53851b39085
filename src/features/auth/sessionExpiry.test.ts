import { screen } from 'expo-router/testing-library';

import { endSession } from '@/state/session';
import { launchAccountApp, type AccountApp } from '@test-support/accountApp';
import { fillField, flushUpdates, pressControl } from '@test-support/interactions';
import { renderAfterAgeGate, submitBirthYear } from '@test-support/signIn';

const VERIFY_ROUTE = 'POST /auth/email/verify';
const BIRTH_YEAR_REQUIRED = { status: 422, data: { code: 'birth_year_required' } };

let app: AccountApp;

beforeEach(async () => {
  app = await launchAccountApp();
  app.responses['GET /auth/platform/clients'] = {
    data: [{ provider: 'google', operatingSystem: 'ios' }],
  };
  await renderAfterAgeGate(app);
  await flushUpdates(() => app.store.dispatch(endSession({ hasExpired: true })));
});

async function submitCode() {
  await fillField('E-mail address', 'kim@example.com');
  await pressControl('Send sign-in link');
  await fillField('Six-digit code', '123456');
}

async function submitCodeOfNewAddress() {
  const issuedSession = app.responses[VERIFY_ROUTE]!;
  app.responses[VERIFY_ROUTE] = BIRTH_YEAR_REQUIRED;
  await submitCode();
  app.responses[VERIFY_ROUTE] = issuedSession;
}

test("the next sign-in does not send the previous user's birth year", async () => {
  await submitCode();

  expect(app.listRequestBodies(VERIFY_ROUTE)).toEqual([
    { email: 'kim@example.com', code: '123456' },
  ]);
  expect(screen.getByText('Home')).toBeOnTheScreen();
});

test('a new address gives its own birth year and keeps its code', async () => {
  await submitCodeOfNewAddress();

  await submitBirthYear(1975);

  expect(app.listRequestBodies(VERIFY_ROUTE).at(-1)).toMatchObject({
    code: '123456',
    birthYear: 1975,
  });
  expect(screen.getByText('Home')).toBeOnTheScreen();
});

test("a minor's new address gets no account", async () => {
  await submitCodeOfNewAddress();

  await submitBirthYear(new Date().getFullYear() - 15);

  expect(screen.getByText('Stipple is for adults')).toBeOnTheScreen();
  expect(app.listRequests(VERIFY_ROUTE)).toHaveLength(1);
});

test('a new platform identity opens the age gate', async () => {
  app.responses['POST /auth/platform'] = BIRTH_YEAR_REQUIRED;
  app.platformAuth.requestCredential.mockResolvedValue({ provider: 'google' });

  await pressControl('Continue with Google');

  expect(screen.getByText('Birth year')).toBeOnTheScreen();
});
