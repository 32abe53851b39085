import AsyncStorage from '@react-native-async-storage/async-storage';

import { hideToast } from '@/state/toast';
import { launchShelfApp, type ShelfApp } from '@test-support/shelfApp';

import { deleteUnusedPhotos, storePhoto } from './photoFiles';
import type { ShelfItem } from '../types';
import { deleteItem } from '../undoableActions';

let app: ShelfApp;
let item: ShelfItem;

async function isPhotoKeptByCleanup() {
  await app.store.dispatch(deleteUnusedPhotos());
  return (await app.services.fileStore.getFileUri('shelf', item.photoPath!)) !== null;
}

beforeEach(async () => {
  app = await launchShelfApp();
  const photoPath = await app.store.dispatch(storePhoto('file:///photo.jpg'));
  item = app.saveItem('Serum', { photoPath });
});

test("an item's photo is kept", async () => {
  expect(await isPhotoKeptByCleanup()).toBe(true);
});

test("a deleted item's photo is kept until Undo is withdrawn", async () => {
  app.store.dispatch(deleteItem(item));
  expect(await isPhotoKeptByCleanup()).toBe(true);

  app.store.dispatch(hideToast());
  expect(await isPhotoKeptByCleanup()).toBe(false);
});

test('a replaced photo is deleted', async () => {
  app.saveItem('Serum', { photoPath: await app.store.dispatch(storePhoto('file:///new.jpg')) });

  expect(await isPhotoKeptByCleanup()).toBe(false);
});

test('a removed photo is kept while the shelf cannot be written', async () => {
  await jest.mocked(AsyncStorage.setItem).withImplementation(
    () => Promise.reject(new Error('Disk full.')),
    async () => {
      app.saveItem('Serum', { photoPath: null });

      expect(await isPhotoKeptByCleanup()).toBe(true);
    },
  );
});
