import { screen } from 'expo-router/testing-library';

import { buildEntitlement } from '@test-support/entitlements';
import { flushUpdates, pressControl } from '@test-support/interactions';
import { buildPlan, renderPlanner } from '@test-support/planner';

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
