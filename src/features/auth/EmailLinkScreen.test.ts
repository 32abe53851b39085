import { screen } from 'expo-router/testing-library';

import {
  EMAIL,
  launchAccountApp,
  renderAccountRoutes,
  type AccountApp,
} from '@test-support/accountApp';
import { pressControl } from '@test-support/interactions';
import {
  INVALID_CODE,
  renderAfterAgeGate,
  requestEmail,
  restartApp,
  submitBirthYear,
} from '@test-support/signIn';

const LINK = `/email-link?account=${Buffer.from(EMAIL).toString('base64url')}&code=link-code`;

let app: AccountApp;

beforeEach(async () => {
  app = await launchAccountApp({ isSignedIn: false });
});

test('signs in at once on the device that requested the link', async () => {
  await requestEmail(app);

  app = await restartApp(LINK);

  expect(app.listRequestBodies('POST /auth/email/verify')).toMatchObject([
    { email: EMAIL, code: 'link-code' },
  ]);
  expect(screen.getByText('Home')).toBeOnTheScreen();
});

test('waits for a tap on a device that did not request the link', async () => {
  await renderAfterAgeGate(app, LINK);

  expect(screen.getByText(EMAIL)).toBeOnTheScreen();
  expect(app.listRequestBodies('POST /auth/email/verify')).toEqual([]);
});

test('continues after the age gate on a new device', async () => {
  await renderAccountRoutes(app, LINK);

  await submitBirthYear(1990);
  await pressControl('Sign in');

  expect(screen.getByText('Home')).toBeOnTheScreen();
});

test('leads to Sign-in if the link has expired', async () => {
  app.responses['POST /auth/email/verify'] = INVALID_CODE;
  await renderAfterAgeGate(app, LINK);

  await pressControl('Sign in');
  await pressControl('Get a new link');

  expect(screen.getByText('Sign in or join')).toBeOnTheScreen();
});
