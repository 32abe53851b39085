import { screen } from 'expo-router/testing-library';

import { api } from '@/api/generated/api';
import { launchAccountApp, renderAccountRoutes, type AccountApp } from '@test-support/accountApp';
import { fillField, flushUpdates, pressControl } from '@test-support/interactions';

let app: AccountApp;

beforeEach(async () => {
  app = await launchAccountApp();
  await renderAccountRoutes(app, '/settings');
});

test('shows changed goals after saving', async () => {
  await pressControl(/Goals/);
  await pressControl('Dark spots', 'checkbox');
  await pressControl('Save');

  expect(screen.getByText('Pores, Dark spots')).toBeOnTheScreen();
});

test('saves a budget typed with a decimal comma', async () => {
  await pressControl(/Budget/);
  await fillField('Budget per month', '20,50');
  await pressControl('£ GBP', 'radio');
  await pressControl('Save');

  expect(app.profile).toMatchObject({ budgetMonthly: 20.5, currency: 'GBP' });
});

test('saves an ingredient that was typed but not added', async () => {
  await pressControl(/Avoid list/);
  await fillField('Ingredients to avoid', 'Talc');
  await pressControl('Save');

  expect(app.profile.avoidIngredients).toEqual(['Lanolin', 'Talc']);
});

test('names the list that the form started from, although a newer one has arrived', async () => {
  await pressControl(/Avoid list/);
  app.profile.avoidIngredients = ['Lanolin', 'Peanut'];
  await flushUpdates(() => app.store.dispatch(api.util.invalidateTags(['profile'])));
  await fillField('Ingredients to avoid', 'Talc');
  await pressControl('Save');

  expect(app.listRequestBodies('PATCH /profile')).toEqual([
    { avoidIngredients: ['Lanolin', 'Talc'], baseLists: { avoidIngredients: ['Lanolin'] } },
  ]);
});

test('saving an unchanged form sends nothing', async () => {
  await pressControl(/Budget/);
  await pressControl('Save');

  expect(app.listRequests('PATCH /profile')).toEqual([]);
});

test('keeps the input and says why if the save fails', async () => {
  app.responses['PATCH /profile'] = 'unreachable';
  await pressControl(/Budget/);
  await fillField('Budget per month', '35');
  await pressControl('Save');

  expect(screen.getByText(/Can't connect/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('35')).toBeOnTheScreen();
});

test('asks before discarding a change', async () => {
  await pressControl(/Avoid list/);
  await pressControl('Remove Lanolin');
  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a 401 signs out although the form has a change', async () => {
  app.responses['PATCH /profile'] = { status: 401, data: { code: 'unauthorized' } };
  await pressControl(/Avoid list/);
  await pressControl('Remove Lanolin');
  await pressControl('Save');

  expect(screen.getByText(/You were signed out/)).toBeOnTheScreen();
});
