import { screen } from 'expo-router/testing-library';

import { api } from '@/api/generated/api';
import { launchAccountApp, renderAccountRoutes, type AccountApp } from '@test-support/accountApp';
import { flushUpdates, pressControl } from '@test-support/interactions';

const PREGNANCY_LABEL = 'Pregnant or breastfeeding';

let app: AccountApp;

beforeEach(async () => {
  app = await launchAccountApp();
  await renderAccountRoutes(app, '/settings');
});

const togglePregnancy = () => pressControl(PREGNANCY_LABEL, 'switch');
const getPregnancySwitch = () => screen.getByRole('switch', { name: PREGNANCY_LABEL });

async function changeStoredAvoidList(avoidIngredients: string[]) {
  app.profile.avoidIngredients = avoidIngredients;
  await flushUpdates(() => app.store.dispatch(api.util.invalidateTags(['profile'])));
}

test.each([
  ['Sensitive skin', { hasSensitiveSkin: true }],
  ['Dry skin', { hasDrySkin: true }],
])('saves %j at once', async (label, expectedBody) => {
  await pressControl(label, 'switch');

  expect(app.listRequestBodies('PATCH /profile')).toEqual([expectedBody]);
});

describe('the pregnancy choice', () => {
  test('sends three plain avoid terms and nothing else', async () => {
    await togglePregnancy();

    expect(app.listRequestBodies('PATCH /profile')).toEqual([
      {
        avoidIngredients: ['Lanolin', 'Retinoids', 'Hydroquinone', 'Salicylic acid'],
        baseLists: { avoidIngredients: ['Lanolin'] },
      },
    ]);
  });

  test('says that the terms are incomplete and whom to ask', async () => {
    await togglePregnancy();

    expect(screen.getByText(/aren't a complete list.*doctor or pharmacist/)).toBeOnTheScreen();
  });

  test('removes only the terms that it added', async () => {
    await changeStoredAvoidList(['Lanolin', 'retinoids']);
    await togglePregnancy();

    await togglePregnancy();

    expect(app.profile.avoidIngredients).toEqual(['Lanolin', 'retinoids']);
  });

  test('shows as off after one of its terms is removed', async () => {
    await togglePregnancy();

    await changeStoredAvoidList(['Hydroquinone', 'Salicylic acid']);

    expect(getPregnancySwitch()).not.toBeChecked();
  });

  test('stays on if its terms could not be removed', async () => {
    await togglePregnancy();
    app.responses['PATCH /profile'] = 'unreachable';

    await togglePregnancy();

    expect(getPregnancySwitch()).toBeChecked();
  });
});
