import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from 'expo-router/testing-library';

import type { PhotoPicker } from '@/services/photoPicker';
import { pressControl } from '@test-support/interactions';
import { launchShelfApp, type ShelfApp } from '@test-support/shelfApp';
import { renderShelf } from '@test-support/shelfRouter';

import { selectShelfItems } from '../shelfSlice';

const PHOTO = { uri: 'file:///original', width: 3000, height: 4000 };

const pickPhoto: jest.MockedFunction<PhotoPicker['pickPhoto']> = jest.fn();
let app: ShelfApp;

const listItems = () => selectShelfItems(app.store.getState());

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-09T15:00') });
  pickPhoto.mockResolvedValue({ status: 'picked', photo: PHOTO });
  app = await launchShelfApp({ services: { photoPicker: { pickPhoto } } });
  await renderShelf(app);
  await pressControl('Add your first product');
  fireEvent.changeText(screen.getByLabelText('Product name'), 'Retinol serum');
});

test('the native picker sets the opened date as a local day', async () => {
  const nativeEvent = { timestamp: new Date('2026-08-31T00:30').getTime() };
  fireEvent(screen.UNSAFE_getByType('RNDateTimePicker' as never), 'change', { nativeEvent });
  await pressControl('Add product');

  expect(listItems()).toMatchObject([{ openedAt: '2026-08-31' }]);
});

test('a chosen lead time is kept although it equals the default', async () => {
  await pressControl('6M', 'radio');
  await pressControl('14 days', 'radio');
  await pressControl('Add product');

  expect(listItems()).toMatchObject([{ remindLeadDays: 14 }]);
});

test('an unopened product has no opened date', async () => {
  await pressControl('Not opened yet', 'radio');
  await pressControl('Add product');

  expect(listItems()).toMatchObject([{ openedAt: null }]);
});

test('a resized photo is stored in place of the original', async () => {
  await pressControl('Take photo');
  await pressControl('Add product');

  const { fileStore } = app.services;
  const storedUri = await fileStore.getFileUri('shelf', listItems()[0]!.photoPath!);
  expect(storedUri).toBe('file:///original.resized');
  expect(fileStore.deleteTemporaryFile).toHaveBeenCalledWith(PHOTO.uri);
});

test('a denied camera offers the system settings', async () => {
  pickPhoto.mockResolvedValue({ status: 'permissionDenied' });
  await pressControl('Take photo');
  await pressControl('Open Settings');

  expect(app.services.openSystemSettings).toHaveBeenCalled();
});

test('an unreadable photo is reported', async () => {
  pickPhoto.mockRejectedValue(new Error('Decoding failed.'));
  await pressControl('Choose photo');

  expect(screen.getByText(/That photo couldn't be opened/)).toBeOnTheScreen();
});

test('a photo that cannot be stored is reported, and the input is kept', async () => {
  jest.spyOn(app.services.fileStore, 'storeFile').mockRejectedValue(new Error('Disk full.'));
  await pressControl('Choose photo');
  await pressControl('Add product');

  expect(screen.getByText(/The photo couldn't be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Product name')).toHaveDisplayValue('Retinol serum');
});

test('a failed storage write is shown, and a retry stores the item', async () => {
  await jest.mocked(AsyncStorage.setItem).withImplementation(
    () => Promise.reject(new Error('Disk full.')),
    () => pressControl('Add product'),
  );
  expect(screen.getByText(/Your latest changes aren't saved yet/)).toBeOnTheScreen();

  await pressControl('Try again');
  app = await launchShelfApp();

  expect(listItems()).toMatchObject([{ name: 'Retinol serum' }]);
});

test('going back with unsaved input asks first', async () => {
  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
