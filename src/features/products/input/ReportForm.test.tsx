import { fireEvent, screen } from 'expo-router/testing-library';

import { fillField, flushUpdates, pressControl } from '@test-support/interactions';
import { renderProducts } from '@test-support/products';

test('a blank name is not sent', async () => {
  const { listRequests } = await renderProducts('/product-scan/name');

  await fillField('Brand and product name', '  ');
  await pressControl('Check product');

  expect(screen.getByText('Enter the name on the pack.')).toBeOnTheScreen();
  expect(listRequests('POST /product-reports')).toEqual([]);
});

test('a list over the limit names the limit', async () => {
  await renderProducts('/product-scan/paste');

  await fillField('Ingredients', 'a'.repeat(20_001));
  await pressControl('Check product');

  expect(screen.getByText(/more than 20,000 characters/)).toBeOnTheScreen();
});

test('a refused list stays in the field', async () => {
  await renderProducts('/product-scan/paste', {
    responses: { 'POST /product-reports': { status: 422, data: { code: 'no_ingredients' } } },
  });

  await fillField('Ingredients', 'Apply daily');
  await pressControl('Check product');

  expect(screen.getByText(/don't recognise any ingredients/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Apply daily')).toBeOnTheScreen();
});

test('a double tap sends one request', async () => {
  const { listRequests } = await renderProducts('/product-scan/name?name=Serum');
  const button = screen.getByRole('button', { name: 'Check product' });

  await flushUpdates(() => [fireEvent.press(button), fireEvent.press(button)]);

  expect(listRequests('POST /product-reports')).toHaveLength(1);
});

test('leaving with typed text asks first', async () => {
  await renderProducts('/product-scan');
  await pressControl('Paste ingredients');
  await fillField('Ingredients', 'Aqua');

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
