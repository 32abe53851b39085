import { screen } from 'expo-router/testing-library';

import { launchAccountApp, renderAccountRoutes } from '@test-support/accountApp';
import { pressControl } from '@test-support/interactions';
import { submitBirthYear } from '@test-support/signIn';

const CURRENT_YEAR = new Date().getFullYear();

beforeEach(async () => renderAccountRoutes(await launchAccountApp({ isSignedIn: false })));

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
