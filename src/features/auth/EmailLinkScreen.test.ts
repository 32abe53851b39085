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

const buildLink = (email: string) =>
  `/email-link?account=${Buffer.from(email).toString('base64url')}&code=link-code`;

const LINK = buildLink(EMAIL);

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

test('leads a new account to onboarding', async () => {
  await renderAfterAgeGate(await launchAccountApp({ isSignedIn: false, isOnboarded: false }), LINK);

  await pressControl('Sign in');

  expect(screen.getByText('What would you like to work on?')).toBeOnTheScreen();
});

describe('while signed in', () => {
  beforeEach(async () => {
    app = await launchAccountApp();
  });

  test("the account's own link opens Home", async () => {
    await renderAccountRoutes(app, LINK);

    expect(screen.getByText('Home')).toBeOnTheScreen();
  });

  test("another account's link names both accounts and uses no code", async () => {
    await renderAccountRoutes(app, buildLink('kim@example.com'));

    expect(screen.getByText('kim@example.com')).toBeOnTheScreen();
    expect(screen.getByText(`signed in as ${EMAIL}`, { exact: false })).toBeOnTheScreen();
    expect(app.listRequests('POST /auth/email/verify')).toEqual([]);
  });

  test('the user can stay signed in', async () => {
    await renderAccountRoutes(app, buildLink('kim@example.com'));

    await pressControl('Stay signed in');

    expect(screen.getByText('Home')).toBeOnTheScreen();
  });

  test("the user can switch to the link's account", async () => {
    await renderAccountRoutes(app, buildLink('kim@example.com'));

    await pressControl('Sign out and switch');
    await submitBirthYear(1985);
    await pressControl('Sign in');

    expect(app.listRequestBodies('POST /auth/email/verify')).toMatchObject([
      { email: 'kim@example.com' },
    ]);
    expect(screen.getByText('Home')).toBeOnTheScreen();
  });
});
