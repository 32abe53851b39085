import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import { connectivityChanged } from '@/state/device';
import { buildEntitlement } from '@test-support/entitlements';
import { advanceTime, fillField, flushUpdates, pressControl } from '@test-support/interactions';
import { buildPlan, renderPlanner } from '@test-support/planner';

test('the budget starts at the monthly budget', async () => {
  await renderPlanner('/planner');

  expect(screen.getByLabelText('Budget')).toHaveDisplayValue('45');
});

test('the request has every choice, including an ingredient that was only typed', async () => {
  const { listRequestBodies } = await renderPlanner('/planner');
  await pressControl(/Pore plan/, 'radio');
  await pressControl('Evening', 'radio');
  await pressControl('Serum', 'checkbox');
  await fillField('Budget', '20,50');
  await fillField("Ingredients that haven't suited you", 'Lanolin');

  await pressControl('Build my plan');

  expect(listRequestBodies('POST /plans')).toEqual([
    {
      kind: 'pore',
      slots: 'pm',
      productTypes: ['serum'],
      budget: 20.5,
      avoid: ['Lanolin'],
      depth: 'standard',
    },
  ]);
});

test('an ingredient that the profile avoids is not suggested', async () => {
  const profile = { budgetMonthly: 45, currency: 'USD', avoidIngredients: ['fragrance'] };

  await renderPlanner('/planner', { responses: { 'GET /profile': { data: profile } } });

  expect(screen.getByRole('button', { name: 'Parabens' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Fragrance' })).toBeNull();
});

test('an unreadable budget is not sent', async () => {
  const { listRequests } = await renderPlanner('/planner');
  await fillField('Budget', 'twenty');

  await pressControl('Build my plan');

  expect(screen.getByText('Check your budget.')).toBeOnTheScreen();
  expect(listRequests('POST /plans')).toEqual([]);
});

test('a retry after a lost response reuses the idempotency key', async () => {
  const { listRequests } = await renderPlanner('/planner', {
    responses: { 'POST /plans': 'unreachable' },
  });

  await pressControl('Build my plan');
  await pressControl('Build my plan');

  const keys = listRequests('POST /plans').map(({ headers }) => headers.get('Idempotency-Key'));
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test('planning is disabled offline', async () => {
  const { store } = await renderPlanner('/planner');

  await flushUpdates(() => store.dispatch(connectivityChanged(false)));

  expect(screen.getByRole('button', { name: 'Build my plan' })).toBeDisabled();
});

test('deeper research is hidden below Max', async () => {
  await renderPlanner('/planner', {
    responses: { 'GET /entitlement': { data: buildEntitlement('pro') } },
  });

  expect(screen.queryByRole('switch')).toBeNull();
});

test('deeper research is disabled on a server that lacks it', async () => {
  await renderPlanner('/planner', {
    responses: { 'GET /capabilities': { data: { deepResearch: false } } },
  });

  await screen.findByText("Deeper research isn't available yet.");
  expect(screen.getByRole('switch')).toBeDisabled();
});

test('deeper research stays off if consent is declined', async () => {
  const { listRequests } = await renderPlanner('/planner');
  await pressControl('Deeper research', 'switch');

  await pressControl('Cancel');

  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(listRequests('PATCH /profile')).toEqual([]);
});

test('a plan that is created behind another screen opens on return', async () => {
  const { requestSpy } = await renderPlanner('/planner');
  requestSpy.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, 1000, { data: buildPlan() })),
  );
  await pressControl('Build my plan');
  await flushUpdates(() => router.push('/shelf-item/item-1'));
  await advanceTime(1000);

  await flushUpdates(() => router.back());

  expect(screen.getByText('Shopping list')).toBeOnTheScreen();
});
