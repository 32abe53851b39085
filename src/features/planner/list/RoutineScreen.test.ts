import { screen } from 'expo-router/testing-library';

import { refetchQueries } from '@/api/baseApi';
import { TEST_USER_ID } from '@test-support/app';
import { mockRetinoidFilter } from '@test-support/avoidFilters';
import { buildEntitlement } from '@test-support/entitlements';
import { flushUpdates, pressControl } from '@test-support/interactions';
import { buildPlan, renderPlanner } from '@test-support/planner';
import { memoryResponseStore } from '@test-support/responseStore';

import { ownershipToggled } from '../ownedStepsSlice';

test('an unfinished plan is polled until it is ready', async () => {
  const { responses } = await renderPlanner('/', { plan: { status: 'analysing' } });
  expect(screen.getByText('Planning')).toBeOnTheScreen();

  responses['GET /plans'] = { data: { items: [buildPlan()], nextOffset: null } };
  await flushUpdates(() => jest.advanceTimersByTime(1000));

  expect(screen.getByText('Within budget')).toBeOnTheScreen();
});

test('a used free try opens the upgrade sheet instead of the form', async () => {
  const { store } = await renderPlanner('/', {
    responses: { 'GET /entitlement': { data: buildEntitlement('free', { plan: 0 }) } },
  });

  await pressControl('Plan a routine');

  expect(store.getState().upgrade.exhaustedAllowance).toMatchObject({ resource: 'plan' });
  expect(screen.queryByText('Build your routine')).toBeNull();
});

test('the allowance is read again when a plan ends without steps', async () => {
  const { responses } = await renderPlanner('/', {
    plan: { status: 'analysing', products: [] },
    responses: { 'GET /entitlement': { data: buildEntitlement('max', { plan: 19 }) } },
  });

  responses['GET /plans'] = { data: { items: [buildPlan({ products: [] })], nextOffset: null } };
  responses['GET /entitlement'] = { data: buildEntitlement('max') };
  await flushUpdates(() => jest.advanceTimersByTime(1000));

  expect(await screen.findByText('20 of 20 left')).toBeOnTheScreen();
});

test('a card is within budget once what is left to buy fits', async () => {
  const { store } = await renderPlanner('/', { plan: { budget: 15, overBudgetAmount: 2.3 } });

  await flushUpdates(() =>
    store.dispatch(ownershipToggled({ planId: '1', productId: 'cleanser' })),
  );

  expect(screen.getByTestId('plan-card')).toHaveTextContent(
    /You own 1 of 2 · \$12\.20 left to buy.*Within budget/,
  );
});

test('a card leaves out a treatment that the avoid list now rules out', async () => {
  const summary = { ...buildPlan(), steps: undefined };

  await renderPlanner('/', {
    responses: {
      'GET /plans': { data: { items: [summary], nextOffset: null } },
      'GET /plans/1': 'unreachable',
      'GET /profile': { data: { avoidIngredients: ['Retinol'] } },
      ...mockRetinoidFilter('Retinol'),
    },
  });

  expect(screen.getByTestId('plan-card')).toHaveTextContent(/\$5\.10/);
});

test('a card stored by version 2.1.0 finds an avoided treatment in its full plan', async () => {
  const products = buildPlan().products.map((product) => ({ ...product, ingredients: undefined }));
  const summary = { ...buildPlan(), products, steps: undefined, appliedAvoidTerms: undefined };
  const page = JSON.stringify({ items: [summary], nextOffset: null });
  await memoryResponseStore.writeResponse(TEST_USER_ID, '/plans?offset=0', page);
  await memoryResponseStore.writeResponse(TEST_USER_ID, '/plans/1', JSON.stringify(buildPlan()));

  await renderPlanner('/', {
    responses: {
      'GET /avoid-terms/filters': 'unreachable',
      'GET /plans': 'unreachable',
      'GET /plans/1': 'unreachable',
      'GET /profile': { data: { avoidIngredients: ['Retinol'] } },
    },
  });

  expect(await screen.findByText(/\$5\.10/)).toBeOnTheScreen();
});

test.each([
  { change: 'is unchanged', productCount: 2, expectedRequestCount: 1 },
  { change: 'has other products', productCount: 1, expectedRequestCount: 2 },
])(
  'a listed plan that $change is stored $expectedRequestCount times',
  async ({ productCount, expectedRequestCount }) => {
    const { store, responses, listRequests } = await renderPlanner('/');
    const plan = buildPlan({ budget: 30, products: buildPlan().products.slice(0, productCount) });

    responses['GET /plans'] = { data: { items: [plan], nextOffset: null } };
    await flushUpdates(() => store.dispatch(refetchQueries()));

    expect(listRequests('GET /plans/1')).toHaveLength(expectedRequestCount);
  },
);
