import { screen } from 'expo-router/testing-library';

import { signInWithCode } from '@/features/auth/sessionThunks';
import { ageConfirmed } from '@/features/auth/signInSlice';
import {
  EMAIL,
  launchAccountApp,
  renderAccountRoutes,
  type AccountApp,
} from '@test-support/accountApp';
import { fillField, pressControl } from '@test-support/interactions';

import { selectOnboarding } from './onboardingSlice';

let app: AccountApp;

beforeEach(async () => {
  app = await launchAccountApp({ isSignedIn: false, isOnboarded: false });
  app.store.dispatch(ageConfirmed(1990));
  await app.store.dispatch(signInWithCode(EMAIL, '123456'));
  await renderAccountRoutes(app);
});

async function pressButtons(...names: string[]) {
  for (const name of names) await pressControl(name);
}

test('saves the answers with both consents off, and opens Home', async () => {
  await pressControl('Redness', 'checkbox');
  await pressControl('Next');
  await fillField('Budget per month', ' €20,50 ');
  await pressControl('Next');
  await pressControl('Dry skin', 'switch');
  await pressControl('Fragrance');
  await fillField('Ingredients to avoid', 'Shea butter');
  await pressButtons('Next', 'Finish');

  expect(app.listRequestBodies('PATCH /profile')).toEqual([
    {
      goals: ['redness'],
      budgetMonthly: 20.5,
      currency: 'EUR',
      avoidIngredients: ['Fragrance', 'Shea butter'],
      hasSensitiveSkin: false,
      hasDrySkin: true,
      consentAiGuidance: false,
      consentDeepResearch: false,
      isOnboarded: true,
      baseLists: { goals: [], avoidIngredients: [] },
    },
  ]);
  expect(screen.getByText('Home')).toBeOnTheScreen();
});

test('stays on an invalid budget and names the cause', async () => {
  await pressControl('Next');
  await fillField('Budget per month', '-5');

  await pressControl('Next');

  expect(screen.getByText("A budget can't be below zero.")).toBeOnTheScreen();
});

test('keeps an answer after going back', async () => {
  await pressControl('Next');
  await fillField('Budget per month', '35');

  await pressButtons('Back', 'Next');

  expect(screen.getByDisplayValue('35')).toBeOnTheScreen();
});

test('a restart keeps the step and the answers', async () => {
  await pressControl('Redness', 'checkbox');
  await pressControl('Next');
  await fillField('Budget per month', '35 cad');
  await pressButtons('Next', 'Fragrance');
  screen.unmount();

  app = await launchAccountApp({ isOnboarded: false });
  await renderAccountRoutes(app);
  await pressButtons('Next', 'Finish');

  expect(app.profile).toMatchObject({
    goals: ['redness'],
    budgetMonthly: 35,
    currency: 'CAD',
    avoidIngredients: ['Fragrance'],
  });
});

test('the phone forgets the answers once they are saved', async () => {
  await pressControl('Redness', 'checkbox');

  await pressButtons('Next', 'Next', 'Next', 'Finish');

  expect(selectOnboarding(app.store.getState()).answers.goals).toEqual([]);
});

test('the pregnancy choice reaches the server only as avoid terms', async () => {
  await pressButtons('Next', 'Next');
  await pressControl('Pregnant or breastfeeding', 'switch');
  await pressButtons('Next', 'Finish');

  expect(app.profile.avoidIngredients).toEqual(['Retinoids', 'Hydroquinone', 'Salicylic acid']);
  expect(JSON.stringify(app.requestSpy.mock.calls)).not.toMatch(/pregnan/i);
});

test.each([
  ['says so', { budgetMonthly: 25 }, 1],
  ['says nothing', {}, 0],
])('%s if the server kept %j from another phone', async (_, keptAnswers, expectedToastCount) => {
  app.responses['PATCH /profile'] = { data: { ...app.profile, ...keptAnswers, isOnboarded: true } };
  await pressControl('Next');
  await fillField('Budget per month', '60 usd');

  await pressButtons('Next', 'Next', 'Finish');

  expect(screen.queryAllByText(/from your other phone/)).toHaveLength(expectedToastCount);
});

test('stays open and says why if the save fails', async () => {
  app.responses['PATCH /profile'] = 'unreachable';

  await pressButtons('Next', 'Next', 'Next', 'Finish');

  expect(screen.getByText('You decide what is shared')).toBeOnTheScreen();
  expect(screen.getByText(/Can't connect/)).toBeOnTheScreen();
});

test.each([
  [false, 'What would you like to work on?'],
  [true, 'Home'],
])('after a restart with isOnboarded=%s on the server, shows %j', async (isOnboarded, title) => {
  screen.unmount();

  await renderAccountRoutes(await launchAccountApp({ isOnboarded }));

  expect(screen.getByText(title)).toBeOnTheScreen();
});
