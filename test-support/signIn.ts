import { screen } from 'expo-router/testing-library';

import { ageConfirmed } from '@/features/auth/signInSlice';

import { EMAIL, launchAccountApp, renderAccountRoutes, type AccountApp } from './accountApp';
import { fillField, pressControl } from './interactions';

export const INVALID_CODE = { status: 422, data: { code: 'invalid_code' } };

export async function submitBirthYear(birthYear: number) {
  await fillField('Birth year', String(birthYear));
  await pressControl('Continue');
}

export async function renderAfterAgeGate(app: AccountApp, initialUrl = '/') {
  app.store.dispatch(ageConfirmed(1990));
  await renderAccountRoutes(app, initialUrl);
}

export async function requestEmail(app: AccountApp) {
  await renderAfterAgeGate(app);
  await fillField('E-mail address', EMAIL);
  await pressControl('Send sign-in link');
}

export async function restartApp(initialUrl: string): Promise<AccountApp> {
  screen.unmount();
  const app = await launchAccountApp({ isSignedIn: false });
  await renderAccountRoutes(app, initialUrl);
  return app;
}
