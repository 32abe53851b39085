import { screen } from 'expo-router/testing-library';

import { pressControl } from '@test-support/interactions';
import { renderProducts } from '@test-support/products';

const photo = { uri: 'file:///label.jpg', width: 3000, height: 4000 };
const pickerResult = { status: 'picked', photo } as const;

test('an uploaded photo opens its report and is deleted from the phone', async () => {
  const { services } = await renderProducts('/', { pickerResult });

  await pressControl('Product Scan');
  await pressControl('Photograph label');

  expect(screen.getByRole('heading', { name: 'Clear Serum' })).toBeOnTheScreen();
  expect(services.fileStore.deleteTemporaryFile).toHaveBeenCalledWith(photo.uri);
});

test('a retried upload keeps its idempotency key', async () => {
  const { listRequests } = await renderProducts('/product-scan', {
    pickerResult,
    responses: { 'POST /product-reports': 'unreachable' },
  });

  await pressControl('Photograph label');
  await pressControl(/Try again/);

  const keys = listRequests('POST /product-reports').map(
    ({ headers }) => headers['Idempotency-Key'],
  );
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test('an oversized photo is refused without an upload', async () => {
  const { listRequests } = await renderProducts('/product-scan', {
    pickerResult: { status: 'picked', photo: { ...photo, fileSize: 30_000_000 } },
  });

  await pressControl('Photograph label');

  expect(screen.getByText(/larger than 25 MB/)).toBeOnTheScreen();
  expect(listRequests('POST /product-reports')).toEqual([]);
});

test('a denied camera permission offers the system settings', async () => {
  const { services } = await renderProducts('/product-scan', {
    pickerResult: { status: 'permissionDenied' },
  });

  await pressControl('Photograph label');
  await pressControl(/Open Settings/);

  expect(services.openSystemSettings).toHaveBeenCalled();
});

test('a server without name lookup says so before the form opens', async () => {
  await renderProducts('/product-scan', {
    responses: { 'GET /capabilities': { data: { nameLookup: false } } },
  });

  expect(screen.getByRole('button', { name: 'Type name' })).toBeDisabled();
  expect(screen.getByText(/isn't available yet/)).toBeOnTheScreen();
});
