import { router } from 'expo-router';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import type { ProductReport } from '@/api/generated/api';
import { fillField, flushUpdates, pressControl } from '@test-support/interactions';
import { buildProductReport, renderProducts } from '@test-support/products';
import { storeVersion1Response } from '@test-support/responseStore';

const REPORT_URL = '/product/1';
const PARTIAL_REPORT: Partial<ProductReport> = {
  verdict: 'incomplete',
  incompleteCauses: ['partial_label', 'uncertain_names'],
  ingredientDetails: buildProductReport().ingredientDetails.map((detail) => ({
    ...detail,
    isUncertain: true,
  })),
};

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
        {
          ingredient: 'Kaolin',
          reason: 'Absorbs oil.',
          trait: null,
          zone: 'nose',
          zones: ['nose', 'forehead'],
        },
        {
          ingredient: 'Zinc PCA',
          reason: 'Cuts shine.',
          trait: null,
          zone: 'forehead',
          zones: ['forehead', 'nose'],
        },
      ],
    },
  });

  expect(screen.getAllByText('Your T-\u2060zone')).toHaveLength(1);
});

test('a source opens its URL', async () => {
  const source = { title: 'Fernhill shop', url: 'https://shop.example/serum' };
  const openUrlSpy = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderProducts(REPORT_URL, { report: { sources: [source] } });

  await pressControl(/Fernhill shop/);

  expect(openUrlSpy).toHaveBeenCalledWith(source.url);
});

test('the verdict names the conflicting ingredients', async () => {
  const conflict = { kind: 'avoid_list' as const, zone: null, zones: [], trait: null, url: null };
  const conflicts = [
    { ...conflict, ingredient: 'Parfum', reason: 'Matches fragrance.', avoidTerm: 'fragrance' },
    { ...conflict, ingredient: 'Talc', reason: 'Matches talc.', avoidTerm: 'talc' },
  ];
  await renderProducts(REPORT_URL, {
    report: { verdict: 'conflicts', conflictCount: 2, conflicts },
  });

  expect(screen.getByText('Parfum, Talc')).toBeOnTheScreen();
});

test.each([
  { avoidIngredients: ['Talc', 'Lanolin'] },
  { avoidIngredients: ['Talc'], hasSensitiveSkin: true },
])('a clear verdict is outdated by the profile %j', async (fields) => {
  await renderProducts(REPORT_URL, {
    report: { appliedAvoidTerms: ['Talc'] },
    responses: { 'GET /profile': { data: fields } },
  });

  expect(screen.getByText('Needs a new check')).toBeOnTheScreen();
});

test('a report that version 1.1.0 stored opens while the server is unavailable', async () => {
  const storedReport = {
    ...buildProductReport(),
    incompleteCauses: undefined,
    unreadTexts: undefined,
  };
  await storeVersion1Response('/product-reports/1', storedReport);

  await renderProducts(REPORT_URL, { responses: { 'GET /product-reports/1': { status: 503 } } });

  expect(screen.getByText('No conflicts found')).toBeOnTheScreen();
});

test('a related ingredient is named with its avoid term', async () => {
  await renderProducts(REPORT_URL, {
    report: {
      verdict: 'incomplete',
      incompleteCauses: ['related_ingredients'],
      relatedIngredients: [{ ingredient: 'Lecithin', avoidTerm: 'Soy' }],
    },
  });

  expect(screen.getByText(/^Lecithin \(you avoid Soy\) may contain it/)).toBeOnTheScreen();
});

test('an unchecked term is matched as typed from the report', async () => {
  const resolution = { term: 'zyxwort', status: 'unknown', meaning: '', examples: [] };
  const { listRequestBodies } = await renderProducts(REPORT_URL, {
    report: {
      verdict: 'incomplete',
      incompleteCauses: ['unchecked_terms'],
      appliedAvoidTerms: ['Talc', 'zyxwort'],
      uncheckedTerms: ['zyxwort'],
    },
    responses: {
      'POST /avoid-terms/resolve': { data: [resolution] },
      'PATCH /profile': { data: { avoidIngredients: [] } },
    },
  });

  await pressControl(/Match as typed/);

  expect(listRequestBodies('PATCH /profile')).toMatchObject([
    { avoidIngredients: ['Talc', '"zyxwort"'] },
  ]);
});

test('a correction confirms nothing that the user did not tick', async () => {
  const { listRequestBodies } = await renderProducts(REPORT_URL, { report: PARTIAL_REPORT });

  await pressControl(/Correct the list/);
  await fillField('Ingredients', 'Aqua, Parfum');
  await pressControl('Save list');

  expect(listRequestBodies('PUT /product-reports/1/ingredients')).toEqual([
    { ingredientsText: 'Aqua, Parfum', confirmedNames: [], isComplete: false },
  ]);
  expect(screen.getByRole('heading', { name: 'Clear Serum' })).toBeOnTheScreen();
});

test('a correction sends what the user confirmed', async () => {
  const { listRequestBodies } = await renderProducts(`${REPORT_URL}/ingredients`, {
    report: PARTIAL_REPORT,
  });

  await flushUpdates(() => fireEvent.press(screen.getByRole('checkbox', { name: 'Glycerin' })));
  await flushUpdates(() => fireEvent.press(screen.getByRole('switch')));
  await pressControl('Save list');

  expect(listRequestBodies('PUT /product-reports/1/ingredients')).toMatchObject([
    { confirmedNames: ['Glycerin'], isComplete: true },
  ]);
});

test('a report says when its corrections are used up', async () => {
  await renderProducts(REPORT_URL, { report: { ...PARTIAL_REPORT, remainingCorrections: 0 } });

  expect(screen.getByText(/used this report's three corrections/)).toBeOnTheScreen();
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

test('a single candidate is offered for confirmation', async () => {
  const candidates = [{ name: 'Rose Cream', brand: null, fullName: 'Rose Cream' }];

  await renderProducts(REPORT_URL, { report: { status: 'failed', checkedAt: null, candidates } });

  expect(screen.getByRole('heading', { name: 'Is this the one?' })).toBeOnTheScreen();
});
