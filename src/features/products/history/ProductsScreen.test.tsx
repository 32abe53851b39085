import { router } from 'expo-router';
import { fireEvent, screen } from 'expo-router/testing-library';

import { connectivityChanged } from '@/state/device';
import { fillField, flushUpdates } from '@test-support/interactions';
import { buildProductReport, renderProducts } from '@test-support/products';

const advanceOneSecond = () => flushUpdates(() => jest.advanceTimersByTime(1000));

test('an unfinished report is polled until it is ready', async () => {
  const { responses } = await renderProducts('/', { report: { status: 'analysing' } });
  expect(screen.getByText('Checking')).toBeOnTheScreen();

  responses['GET /product-reports'] = { data: { items: [buildProductReport()], nextOffset: null } };
  await advanceOneSecond();

  expect(screen.getByText('No conflicts')).toBeOnTheScreen();
});

test('a screen reader deletes a report without a swipe', async () => {
  const { listRequests } = await renderProducts('/');

  fireEvent(screen.getByTestId('product-row'), 'accessibilityAction');
  await flushUpdates(() => fireEvent.press(screen.getByLabelText('Delete')));

  expect(listRequests('DELETE /product-reports/1')).toHaveLength(1);
});

test('an offline search filters the stored history by name', async () => {
  const items = [buildProductReport(), buildProductReport({ id: '2', productName: "Crème d'Été" })];
  const { store } = await renderProducts('/', {
    responses: { 'GET /product-reports': { data: { items, nextOffset: null } } },
  });
  await flushUpdates(() => store.dispatch(connectivityChanged(false)));

  await fillField('Search your reports', 'CREME dete');
  await advanceOneSecond();

  expect(screen.getByTestId('product-row')).toHaveTextContent(/Crème d'Été/);
});

test('a product with a safety notice has no green badge', async () => {
  await renderProducts('/', { report: { verdict: 'safety_notice', safetyStatus: 'found' } });

  expect(screen.getByText('Safety notice')).toBeOnTheScreen();
  expect(screen.queryByText('No conflicts')).toBeNull();
});

describe('a report on a page that was never shown', () => {
  async function renderAndDisconnect() {
    const oldReport = buildProductReport({ id: '2', productName: 'Old Balm' });
    const { responses } = await renderProducts('/', {
      responses: {
        'GET /product-reports': { data: { items: [buildProductReport()], nextOffset: 1 } },
        'GET /product-reports?offset=1': { data: { items: [oldReport], nextOffset: null } },
        'GET /product-reports/2': { data: oldReport },
      },
    });
    for (const routeKey of Object.keys(responses)) responses[routeKey] = { status: 503 };
  }

  test('is listed without the server', async () => {
    await renderAndDisconnect();

    await flushUpdates(() => fireEvent(screen.getByTestId('product-row'), 'endReached'));
    await advanceOneSecond();

    expect(screen.getByText('Old Balm')).toBeOnTheScreen();
  });

  test('opens without the server', async () => {
    await renderAndDisconnect();

    await flushUpdates(() => router.push('/product/2'));

    expect(screen.getByRole('heading', { name: 'Old Balm' })).toBeOnTheScreen();
  });
});
