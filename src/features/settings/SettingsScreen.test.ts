import { openURL } from 'expo-linking';
import { screen } from 'expo-router/testing-library';

import { selectAppearance } from '@/state/appearance';
import { launchAccountApp, renderAccountRoutes, type AccountApp } from '@test-support/accountApp';
import { pressControl } from '@test-support/interactions';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

let app: AccountApp;

beforeEach(async () => {
  app = await launchAccountApp();
  await renderAccountRoutes(app, '/settings');
});

describe('consents', () => {
  test('saves a consent at once', async () => {
    await pressControl('AI skincare guidance', 'switch');

    expect(app.listRequestBodies('PATCH /profile')).toEqual([{ consentAiGuidance: true }]);
  });

  test('reverts a consent that could not be saved', async () => {
    app.responses['PATCH /profile'] = app.responses['GET /profile'] = 'unreachable';

    await pressControl('AI skincare guidance', 'switch');

    expect(screen.getByRole('switch', { name: 'AI skincare guidance' })).not.toBeChecked();
    expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
  });
});

test('changes the appearance', async () => {
  await pressControl(/Dark/, 'radio');

  expect(selectAppearance(app.store.getState())).toBe('dark');
});

test.each([
  ['Privacy', 'Your face stays yours'],
  ['Disclaimer', 'Not medical advice'],
])('opens the page %s', async (name, title) => {
  await pressControl(name);

  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('links the privacy policy', async () => {
  await pressControl(/Privacy policy/);

  expect(openURL).toHaveBeenCalledWith('https://example.com/privacy');
});

test("the privacy page discloses ML Kit's usage metrics", async () => {
  await pressControl('Privacy');

  expect(screen.getByText(/ML Kit.*usage metrics/)).toBeOnTheScreen();
});
