import { screen } from 'expo-router/testing-library';

import { shelfActions } from '@/features/shelf/shelfSlice';
import { buildAvoidFilter, mockRetinoidFilter } from '@test-support/avoidFilters';
import { flushUpdates, pressControl } from '@test-support/interactions';
import { renderPlanner } from '@test-support/planner';
import type { MockResponse } from '@test-support/server';
import { buildShelfItem } from '@test-support/shelfItems';

const SATURDAY_EVENING = new Date('2027-01-09T20:00');
const FILTERS_ROUTE = 'GET /avoid-terms/filters';
const NOTICE_TITLE = 'Avoid list not fully checked';

const serum = buildShelfItem('Night serum', {
  activeIngredients: ['Retinol'],
  ingredientNames: ['Aqua', 'Retinol', 'Parfum', '香料'],
});

beforeEach(() => jest.useFakeTimers({ now: SATURDAY_EVENING }));

async function renderWithAvoidTerm(term: string, filters: MockResponse, url = '/routine') {
  const app = await renderPlanner(url, {
    responses: { 'GET /profile': { data: { avoidIngredients: [term] } }, [FILTERS_ROUTE]: filters },
  });
  await flushUpdates(() =>
    app.store.dispatch(shelfActions.itemSaved({ item: serum, placement: 'pm' })),
  );
  return app;
}

test('a served filter warns for a term that the device cannot resolve', async () => {
  const filter = buildAvoidFilter('fragrence', { nameKeys: ['parfum'] });

  await renderWithAvoidTerm('fragrence', { data: [filter] });

  expect(screen.getByText('Check first: you avoid fragrence')).toBeOnTheScreen();
});

describe.each<[string, MockResponse]>([
  ['cannot be loaded', 'unreachable'],
  ['predate the avoid list', { data: [] }],
])('while the filters %s', (_, filters) => {
  test.each([
    ['pregnant', 'Retinoids'],
    ['retinal', 'retinal'],
    ['Fragrance', 'Fragrance'],
  ])('the avoid term %s warns as %s', async (term, expectedLabel) => {
    await renderWithAvoidTerm(term, filters);

    expect(screen.getByText(`Check first: you avoid ${expectedLabel}`)).toBeOnTheScreen();
  });

  test('a followed plan omits its retinoid in pregnancy', async () => {
    await renderWithAvoidTerm('pregnant', filters, '/plan/1');

    await pressControl('Follow this plan');

    expect(screen.getByText(/because you avoid Retinoids/)).toBeOnTheScreen();
  });

  test.each(['/routine', `/shelf-item/${serum.id}`])('%s names the unchecked term', async (url) => {
    await renderWithAvoidTerm('Tree nuts', filters, url);

    expect(screen.getByText(/check the label for: Tree nuts\./)).toBeOnTheScreen();
  });
});

test('a term without Latin letters does not match another such name', async () => {
  await renderWithAvoidTerm('ラノリン', 'unreachable');

  expect(screen.queryByText(/Check first/)).toBeNull();
});

test('a stored filter of a removed term does not warn', async () => {
  await renderWithAvoidTerm('Tree nuts', mockRetinoidFilter('Retinoids')[FILTERS_ROUTE]);

  expect(screen.queryByText(/Check first/)).toBeNull();
});

test('a retry that loads the filters removes the notice', async () => {
  const { responses } = await renderWithAvoidTerm('Retinoids', { status: 503 });
  Object.assign(responses, mockRetinoidFilter('Retinoids'));

  await pressControl('Try again');

  expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
});
