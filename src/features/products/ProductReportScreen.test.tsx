import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { fillField, flushUpdates, pressControl } from '@test-support/interactions';
import { buildProductReport, renderProducts } from '@test-support/products';

const REPORT_URL = '/product/1';

test('progress is replaced by the report when its job ends', async () => {
  const { responses } = await renderProducts(REPORT_URL, {
    report: { status: 'analysing', checkedAt: null },
  });
  expect(screen.getByText('Reading the label')).toBeOnTheScreen();

  responses['GET /product-reports/1'] = { data: buildProductReport() };
  await flushUpdates(() => jest.advanceTimersByTime(1000));

  expect(screen.getByText('No conflicts found')).toBeOnTheScreen();
});

test('an opened report is in the history while the server is unavailable', async () => {
  const { responses } = await renderProducts(REPORT_URL);

  responses['GET /product-reports'] = { status: 503, data: {} };
  await flushUpdates(() => router.replace('/'));

  expect(screen.getByTestId('product-row')).toHaveTextContent(/Clear Serum/);
});

test('a report shows the disclaimer', async () => {
  await renderProducts(REPORT_URL);

  expect(screen.getByText(/Not medical advice/)).toBeOnTheScreen();
});

test('matches for the same zones share one heading', async () => {
  await renderProducts(REPORT_URL, {
    report: {
      matches: [
        { ingredient: 'Kaolin', reason: 'Absorbs oil.', zone: 'nose', zones: ['nose', 'forehead'] },
        {
          ingredient: 'Zinc PCA',
          reason: 'Cuts shine.',
          zone: 'forehead',
          zones: ['forehead', 'nose'],
        },
      ],
    },
  });

  expect(screen.getAllByText('Your T-zone')).toHaveLength(1);
});

test('a source opens its URL', async () => {
  const source = { title: 'Fernhill shop', url: 'https://shop.example/serum' };
  const openUrlSpy = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderProducts(REPORT_URL, { report: { sources: [source] } });

  await pressControl(/Fernhill shop/);

  expect(openUrlSpy).toHaveBeenCalledWith(source.url);
});

test('a partly read list can be corrected', async () => {
  const { listRequests } = await renderProducts(REPORT_URL, { report: { isPartial: true } });

  await pressControl(/Correct the list/);
  await fillField('Ingredients', 'Aqua, Parfum');
  await pressControl('Save list');

  const [request] = listRequests('PUT /product-reports/1/ingredients');
  expect(JSON.parse(request?.data)).toEqual({ ingredientsText: 'Aqua, Parfum' });
  expect(screen.getByRole('heading', { name: 'Clear Serum' })).toBeOnTheScreen();
});

test('no correction is offered after the last free one', async () => {
  await renderProducts(REPORT_URL, { report: { isPartial: true, remainingCorrections: 0 } });

  expect(screen.getByText('Check the list against the pack')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Correct the list|Edit list/ })).toBeNull();
});

test('an unnamed product can be named', async () => {
  const { listRequests } = await renderProducts(REPORT_URL, { report: { productName: null } });

  await pressControl(/Name this product/);
  await fillField('Product name', 'Night Cream');
  await pressControl('Save name');

  const [request] = listRequests('PUT /product-reports/1/identity');
  expect(JSON.parse(request?.data)).toEqual({ productName: 'Night Cream', brand: 'Fernhill' });
});

test('Refresh states its cost before it sends a request', async () => {
  const { listRequests } = await renderProducts(REPORT_URL);

  await pressControl('Refresh');
  expect(screen.getByText('Uses one Product Scan')).toBeOnTheScreen();
  expect(listRequests('POST /product-reports/1/refresh')).toHaveLength(0);

  await pressControl('Refresh now');
  expect(listRequests('POST /product-reports/1/refresh')).toHaveLength(1);
});

test('Saved removes the report from the history', async () => {
  const { listRequests } = await renderProducts(REPORT_URL);

  await pressControl('Saved');

  expect(JSON.parse(listRequests('PATCH /product-reports/1')[0]?.data)).toEqual({ isSaved: false });
});

test('Undo saves a removed report again, also after its screen was left', async () => {
  const { listRequestBodies } = await renderProducts(REPORT_URL);
  await pressControl('Saved');
  await flushUpdates(() => router.replace('/'));

  await pressControl('Undo');

  expect(listRequestBodies('PATCH /product-reports/1').at(-1)).toEqual({ isSaved: true });
});

test('an Undo that fails is offered again', async () => {
  const { responses } = await renderProducts(REPORT_URL);
  await pressControl('Saved');
  responses['PATCH /product-reports/1'] = 'unreachable';

  await pressControl('Undo');

  expect(screen.getByText(/Can't connect/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

test('a name that was not found returns to the form', async () => {
  await renderProducts(REPORT_URL, {
    report: {
      status: 'failed',
      errorCode: 'product_not_found',
      checkedAt: null,
      input: 'name',
      query: 'Zinc & Clay 10%',
    },
  });

  await pressControl('Change the name');

  expect(screen.getByDisplayValue('Zinc & Clay 10%')).toBeOnTheScreen();
});
