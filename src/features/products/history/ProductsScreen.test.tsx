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
  const items = [buildProductReport(), buildProductReport({ id: '2', productName: 'Crème Riche' })];
  const { store } = await renderProducts('/', {
    responses: { 'GET /product-reports': { data: { items, nextOffset: null } } },
  });
  await flushUpdates(() => store.dispatch(connectivityChanged(false)));

  await fillField('Search your reports', 'CREME');
  await advanceOneSecond();

  expect(screen.getByTestId('product-row')).toHaveTextContent(/Crème Riche/);
});
