import { screen } from 'expo-router/testing-library';

import type { Plan } from '@/api/generated/api';
import { shelfActions } from '@/features/shelf/shelfSlice';
import { mockRetinoidFilter } from '@test-support/avoidFilters';
import { fillField, flushUpdates, pressControl } from '@test-support/interactions';
import { buildPlan, buildStep, buildSuggestion, renderPlanner } from '@test-support/planner';
import { buildShelfItem } from '@test-support/shelfItems';

test('research progress is shown until the plan is ready', async () => {
  const { responses } = await renderPlanner('/plan/1', {
    plan: { status: 'analysing', steps: [], completedSearchCount: 3, totalSearchCount: 8 },
  });
  expect(screen.getByText('3 of 8 searches done')).toBeOnTheScreen();

  responses['GET /plans/1'] = { data: buildPlan() };
  await flushUpdates(() => jest.advanceTimersByTime(1000));

  expect(screen.getByTestId('plan-total')).toHaveTextContent('$17.30');
});

test('an estimated price is labeled', async () => {
  await renderPlanner('/plan/1');

  expect(screen.getByText('What to look for · $5.10 estimate')).toBeOnTheScreen();
});

test('the evening timeline shows the retinoid with its caution', async () => {
  await renderPlanner('/plan/1');

  await pressControl(/Evening/, 'radio');

  expect(screen.getByTestId('plan-step')).toHaveTextContent(/Retinol serum.*pregnant/);
});

test('an unmet product type is explained', async () => {
  const unmetType = { productType: 'mask', reason: 'You avoid clay.' } as const;

  await renderPlanner('/plan/1', { plan: { unmetTypes: [unmetType] } });

  expect(screen.getByText('Mask was left out')).toBeOnTheScreen();
  expect(screen.getByText(unmetType.reason)).toBeOnTheScreen();
});

test('an owned product lowers what is left to buy', async () => {
  await renderPlanner('/plan/1');

  await pressControl('I already have this: Gel cleanser', 'checkbox');

  expect(screen.getByTestId('remaining-cost')).toHaveTextContent(/\$12\.20$/);
});

test('deleting a plan deletes its ownership marks', async () => {
  const { store } = await renderPlanner('/plan/1');
  await pressControl('I already have this: Gel cleanser', 'checkbox');

  await pressControl('Delete plan');
  await pressControl('Delete');

  expect(store.getState().ownedSteps).toEqual({});
});

test('an alternative shows its exact price difference', async () => {
  const suggestions = [buildSuggestion('First', 5.1, false), buildSuggestion('Second', 2.1, false)];
  await renderPlanner('/plan/1', { plan: { steps: [buildStep('am', 'cleanser', suggestions)] } });

  await pressControl('Compare 2 products');

  expect(screen.getByText('$3 less')).toBeOnTheScreen();
});

test('the Saved button unsaves the plan', async () => {
  const { listRequestBodies } = await renderPlanner('/plan/1');

  await pressControl('Saved');

  expect(listRequestBodies('PATCH /plans/1')).toEqual([{ isSaved: false }]);
});

test('Undo saves an unsaved plan again', async () => {
  const { listRequestBodies } = await renderPlanner('/plan/1');
  await pressControl('Saved');

  await pressControl('Undo');

  expect(listRequestBodies('PATCH /plans/1').at(-1)).toEqual({ isSaved: true });
});

test('failed deeper research can be repeated as a standard plan', async () => {
  const { listRequestBodies } = await renderPlanner('/plan/1', {
    plan: { status: 'failed', errorCode: 'research_busy', depth: 'deep', steps: [] },
  });

  await pressControl('Plan without deeper research');

  expect(listRequestBodies('POST /plans')).toMatchObject([{ budget: 20, depth: 'standard' }]);
});

test('a failed plan is retried with the budget of the new currency after a change', async () => {
  const { listRequestBodies } = await renderPlanner('/plan/1', {
    plan: { status: 'failed', errorCode: 'interrupted', steps: [], budget: 20, currency: 'USD' },
    responses: {
      'GET /profile': { data: { budgetMonthly: 6000, currency: 'JPY', avoidIngredients: [] } },
    },
  });

  await pressControl('Try again');
  await pressControl('Build my plan');

  expect(listRequestBodies('POST /plans')).toMatchObject([{ budget: 6000 }]);
});

test('the shopping list shows the caution of a step in the other slot', async () => {
  await renderPlanner('/plan/1');

  expect(screen.getByText(/pregnant/)).toBeOnTheScreen();
});

test('a comparison of retinoids shows their caution', async () => {
  const suggestions = [buildSuggestion('First', 9, false), buildSuggestion('Second', 8, false)];
  await renderPlanner('/plan/1', { plan: { steps: [buildStep('pm', 'retinoid', suggestions)] } });

  await pressControl('Compare 2 products');

  expect(screen.getByLabelText('Retinoid')).toHaveTextContent(/pregnant/);
});

test('a product that is on the shelf opens its item instead of being added again', async () => {
  const { store } = await renderPlanner('/plan/1');
  const item = buildShelfItem('item-1', { name: 'Gel cleanser' });
  await flushUpdates(() => store.dispatch(shelfActions.itemSaved({ item, placement: 'am' })));

  await pressControl('On your shelf: Gel cleanser');

  expect(screen.getByRole('button', { name: 'Edit product' })).toBeOnTheScreen();
});

test('a plan is listed offline although the Routine tab was never opened', async () => {
  await renderPlanner('/plan/1');
  screen.unmount();

  await renderPlanner('/', { responses: { 'GET /plans': 'unreachable' } });

  expect(screen.getByTestId('plan-card')).toBeOnTheScreen();
});

test('a plan that is deleted during its research says so', async () => {
  const { responses } = await renderPlanner('/plan/1', {
    plan: { status: 'analysing', steps: [] },
  });

  responses['GET /plans/1'] = { status: 404, data: { code: 'not_found' } };
  await flushUpdates(() => jest.advanceTimersByTime(1000));

  expect(screen.getByText(/It may have been deleted/)).toBeOnTheScreen();
});

test('choosing again after a plan without steps keeps the earlier input', async () => {
  const request: Partial<Plan> = {
    kind: 'pore',
    slots: 'am',
    productTypes: ['retinoid'],
    budget: 33,
    avoid: ['Lanolin'],
    depth: 'standard',
  };
  const { listRequestBodies } = await renderPlanner('/plan/1', { plan: { ...request, steps: [] } });

  await pressControl('Choose again');
  await pressControl('Build my plan');

  expect(listRequestBodies('POST /plans')).toEqual([request]);
});

test('a warning names the avoid terms that were added after the plan was built', async () => {
  await renderPlanner('/plan/1', {
    plan: { appliedAvoidTerms: ['fragrance'] },
    responses: { 'GET /profile': { data: { avoidIngredients: ['Fragrance', 'Retinol'] } } },
  });

  expect(await screen.findByText(/before you added: Retinol\./)).toBeOnTheScreen();
});

test('a product added from the plan stays owned under another name', async () => {
  await renderPlanner('/plan/1');
  await pressControl('Add to Shelf: Gel cleanser');
  await fillField('Product name', 'The blue one');
  await pressControl('Something else', 'radio');

  await pressControl('Add product');

  expect(screen.getByTestId('remaining-cost')).toHaveTextContent(/\$12\.20$/);
});

test('choosing an alternative updates the total', async () => {
  const suggestions = [buildSuggestion('First', 5.1, false), buildSuggestion('Second', 2.1, false)];
  const steps = [buildStep('am', 'cleanser', suggestions)];
  const { listRequestBodies, responses } = await renderPlanner('/plan/1', { plan: { steps } });
  responses['GET /plans/1'] = responses['PATCH /plans/1'] = {
    data: buildPlan({ totalCost: 14.3 }),
  };
  await pressControl('Compare 2 products');

  await pressControl('Choose this: Second');

  expect(listRequestBodies('PATCH /plans/1')).toEqual([
    { choice: { productId: 'cleanser', suggestionId: 1 } },
  ]);
  expect(screen.getByTestId('plan-total')).toHaveTextContent('$14.30');
});

test('fewer product types are not advised when none was chosen', async () => {
  await renderPlanner('/plan/1', { plan: { budget: 10, overBudgetAmount: 7.3 } });

  expect(screen.getByText('This is the cheapest plan for your choices.')).toBeOnTheScreen();
});

test('a plan is not over budget if what is left to buy fits', async () => {
  await renderPlanner('/plan/1', { plan: { budget: 15, overBudgetAmount: 2.3 } });
  expect(screen.getByText('Over budget by $2.30')).toBeOnTheScreen();

  await pressControl('I already have this: Gel cleanser', 'checkbox');

  expect(screen.queryByText(/Over budget/)).toBeNull();
});

test('a drying step is marked once the profile has dry skin', async () => {
  const step = { ...buildStep('am', 'mask', [buildSuggestion('Clay mask', 8)]), familyId: 'clay' };

  await renderPlanner('/plan/1', {
    plan: { steps: [step] },
    responses: { 'GET /profile': { data: { avoidIngredients: [], hasDrySkin: true } } },
  });

  expect(await screen.findByText('Skip this step, because your skin is dry.')).toBeOnTheScreen();
});

test('a budget note gives the budget that leaves nothing out', async () => {
  const note = { kind: 'budget', message: 'It left out retinol.', requiredBudget: 46 } as const;

  await renderPlanner('/plan/1', { plan: { notes: [note] } });

  expect(
    screen.getByText('It left out retinol. A budget of $46 would cover it all.'),
  ).toBeOnTheScreen();
});

describe('a treatment that the avoid list now rules out', () => {
  const responses = {
    'GET /profile': { data: { avoidIngredients: ['Retinol'] } },
    ...mockRetinoidFilter('Retinol'),
  };

  it('is not left to buy', async () => {
    await renderPlanner('/plan/1', { responses });

    expect(screen.getByTestId('remaining-cost')).toHaveTextContent(/\$5\.10$/);
  });

  it('is among the terms to look for on a label', async () => {
    await renderPlanner('/plan/1', { responses, plan: { appliedAvoidTerms: ['fragrance'] } });

    expect(screen.getByText(/Look out for: fragrance, Retinol\./)).toBeOnTheScreen();
  });

  it('has no instruction', async () => {
    await renderPlanner('/plan/1', { responses });

    await pressControl(/Evening/, 'radio');

    expect(screen.getByTestId('plan-step')).not.toHaveTextContent(/Apply a thin layer/);
  });

  it('cannot be ticked on the shopping list', async () => {
    await renderPlanner('/plan/1', { responses });

    expect(screen.getByText('No need to buy, because you avoid Retinol.')).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox', { name: /Retinol serum/ })).toBeNull();
  });

  it("is not counted on the plan's card", async () => {
    await renderPlanner('/routine', { responses });

    expect(await screen.findByText('1 product · $5.10 left to buy')).toBeOnTheScreen();
  });
});

test('a treatment that the user paused is not left to buy', async () => {
  const { store } = await renderPlanner('/plan/1');
  const item = buildShelfItem('item-1', { activeIngredients: ['Retinol'], pausedAt: '2027-01-09' });

  await flushUpdates(() => store.dispatch(shelfActions.itemSaved({ item, placement: 'pm' })));

  expect(screen.getByTestId('remaining-cost')).toHaveTextContent(/\$5\.10$/);
});
