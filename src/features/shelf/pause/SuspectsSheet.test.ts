import { screen } from 'expo-router/testing-library';

import { pressControl } from '@test-support/interactions';
import { launchShelfApp, type ShelfApp } from '@test-support/shelfApp';
import { renderShelf } from '@test-support/shelfRouter';

import { selectActiveItems } from '../shelfSlice';

let app: ShelfApp;

beforeEach(async () => {
  app = await launchShelfApp();
  app.saveItem('Cream', { activeIngredients: ['Retinol'], irritantNames: ['Parfum'] });
  await renderShelf(app, '/shelf-item/Cream');
  await pressControl("This didn't suit me");
});

test('the product is paused at once', () => {
  expect(selectActiveItems(app.store.getState())).toEqual([]);
});

test('no ingredient is preselected', () => {
  expect(screen.getByRole('checkbox', { name: 'Parfum' })).not.toBeChecked();
  expect(screen.getByRole('button', { name: 'Add to my avoid list' })).toBeDisabled();
});

test('the request holds the chosen ingredient and nothing else of the shelf', async () => {
  await pressControl('Parfum', 'checkbox');
  await pressControl('Add to my avoid list');

  expect(app.listRequestBodies('PATCH /profile')).toEqual([
    { avoidIngredients: ['Parfum'], baseLists: { avoidIngredients: [] } },
  ]);
});

test('a paused product can be used again', async () => {
  await pressControl('Not now');
  await pressControl('Use it again');

  expect(selectActiveItems(app.store.getState())).toMatchObject([{ id: 'Cream' }]);
});
