import { screen } from 'expo-router/testing-library';

import { flushUpdates, pressControl } from '@test-support/interactions';
import { buildPlan, buildStep, buildSuggestion, renderPlanner } from '@test-support/planner';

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

test('failed deeper research can be repeated as a standard plan', async () => {
  const { listRequestBodies } = await renderPlanner('/plan/1', {
    plan: { status: 'failed', errorCode: 'research_busy', depth: 'deep', steps: [] },
  });

  await pressControl('Plan without deeper research');

  expect(listRequestBodies('POST /plans')).toMatchObject([{ budget: 20, depth: 'standard' }]);
});
