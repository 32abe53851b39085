import AsyncStorage from '@react-native-async-storage/async-storage';

import { memoryResponseStore } from '@test-support/responseStore';

import { AppStorage } from './AppStorage';
import type { SliceStates } from './SliceStorage';

const NOTES_KEY = 'stipple/users/first/slices/notes';

async function openStorage(userId = 'first') {
  const states: SliceStates = {};
  const storage = new AppStorage({
    deviceStates: {},
    userStates: { notes: [] },
    restorers: {},
    responseStore: memoryResponseStore,
    responseMigrations: [],
    getStates: () => states,
    replaceStates: (replacements) => Object.assign(states, replacements),
    onSaveFinished: jest.fn(),
  });
  await storage.openUser(userId);
  return { storage, states };
}

async function storeNotes(version = 1) {
  await AsyncStorage.setItem(NOTES_KEY, JSON.stringify({ version, value: ['stored'] }));
}

test('a version 1 record is loaded', async () => {
  await storeNotes();

  expect((await openStorage()).states.notes).toEqual(['stored']);
});

test('a record of a newer version is refused', async () => {
  await storeNotes(99);

  await expect(openStorage()).rejects.toThrow('version 99');
});

test('another user starts from the initial state', async () => {
  await storeNotes();

  expect((await openStorage('second')).states.notes).toEqual([]);
});

test('the reset state of a closed user does not overwrite the records', async () => {
  await storeNotes();
  const { storage } = await openStorage();

  await storage.closeUser();
  await storage.saveChanges();

  expect((await openStorage()).states.notes).toEqual(['stored']);
});

test('a change whose write failed is written by the next save', async () => {
  const { storage, states } = await openStorage();
  states.notes = ['changed'];
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));

  const results = [await storage.saveChanges(), await storage.saveChanges()];

  expect(results).toEqual([false, true]);
  expect((await openStorage()).states.notes).toEqual(['changed']);
});

test('a change that does not fit is written in place of the stored responses', async () => {
  const { storage, states } = await openStorage();
  await storage.user?.responses.saveResponse('/plans', []);
  states.notes = ['changed'];
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));

  const isSaved = await storage.saveChanges();

  expect(isSaved).toBe(true);
  expect(await memoryResponseStore.listUrls('first')).toEqual([]);
});

test("deleting a user deletes only that user's responses", async () => {
  await memoryResponseStore.writeResponse('first', '/plans', '[]');
  await memoryResponseStore.writeResponse('second', '/plans', '[]');
  const { storage } = await openStorage('second');

  await storage.deleteUser('first');

  expect(await memoryResponseStore.listUrls('first')).toEqual([]);
  expect(await memoryResponseStore.listUrls('second')).toEqual(['/plans']);
});

test("freeing space keeps another user's slices", async () => {
  await storeNotes();
  const { storage, states } = await openStorage('second');
  await storage.user?.responses.saveResponse('/plans', []);
  states.notes = ['changed'];
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));

  await storage.saveChanges();

  expect((await openStorage('first')).states.notes).toEqual(['stored']);
});

describe('a change whose write fails at sign-out', () => {
  async function closeUserWithUnsavedChange() {
    const { storage, states } = await openStorage();
    states.notes = ['changed'];
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));
    await storage.closeUser();
    return { storage, states };
  }

  test("is written to its own user's record by a later save", async () => {
    const { storage } = await closeUserWithUnsavedChange();
    await storage.openUser('second');

    await storage.saveChanges();

    expect((await openStorage('first')).states.notes).toEqual(['changed']);
    expect((await openStorage('second')).states.notes).toEqual([]);
  });

  test('is restored at the next sign-in', async () => {
    const { storage, states } = await closeUserWithUnsavedChange();

    await storage.openUser('first');

    expect(states.notes).toEqual(['changed']);
  });

  test('is not written after its user is deleted', async () => {
    const { storage } = await closeUserWithUnsavedChange();
    await storage.deleteUser('first');

    await storage.saveChanges();

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});
