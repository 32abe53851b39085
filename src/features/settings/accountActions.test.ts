import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from 'expo-router/testing-library';

import { api } from '@/api/generated/api';
import { ownershipToggled } from '@/features/planner/ownedStepsSlice';
import { photoAdded, selectScanPhotos } from '@/features/report/photos/scanPhotosSlice';
import { captureQueued, selectCaptures } from '@/features/scan/captureQueueSlice';
import { queueCapture } from '@/features/scan/queue/captureFiles';
import { selectShelfItemCount, shelfActions } from '@/features/shelf/shelfSlice';
import { launchAccountApp, renderAccountRoutes, type AccountApp } from '@test-support/accountApp';
import { TEST_USER_ID } from '@test-support/app';
import { fillField, flushUpdates, pressControl } from '@test-support/interactions';
import { buildShelfItem } from '@test-support/shelfItems';

let app: AccountApp;

beforeEach(async () => {
  app = await launchAccountApp();
  await renderAccountRoutes(app, '/settings');
});

/** Stores a shelf item with a photo and a reminder, and a queued capture. */
async function storeDeviceData() {
  app.notifications.permission = 'granted';
  const photoPath = await app.services.fileStore.storeFile('shelf', TEST_USER_ID, 'serum.jpg');
  const item = buildShelfItem('Serum', { photoPath, openedAt: '2099-01-01', paoMonths: 6 });
  await flushUpdates(() => app.store.dispatch(shelfActions.itemSaved({ item, placement: 'pm' })));
  await flushUpdates(() => app.store.dispatch(queueCapture('face.jpg')));
  return { photoPath, capturePath: selectCaptures(app.store.getState())[0]!.filePath };
}

async function listUserKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.includes(TEST_USER_ID));
}

const listCachedUrls = () => app.services.responseStore.listUrls(TEST_USER_ID);

async function cacheScan() {
  const query = api.endpoints.getScan.initiate({ scanId: 'scan-1' }, { subscribe: false });
  await flushUpdates(() => app.store.dispatch(query));
  expect(await listCachedUrls()).toContain('/scans/scan-1');
}

/** Presses a row, and then the button of the same name in its sheet. */
async function confirmAction(name: string) {
  await pressControl(name);
  const button = screen.getByLabelText(name);
  await flushUpdates(() => void fireEvent.press(button));
}

describe('export', () => {
  test("shares the server's data together with the shelf", async () => {
    app.responses['GET /account/export'] = { data: { scans: [{ id: 'scan-1' }] } };
    await storeDeviceData();

    await pressControl(/Export my data/);

    const userData = JSON.parse(app.fileSharer.shareJson.mock.lastCall[1]);
    expect(userData.scans).toEqual([{ id: 'scan-1' }]);
    expect(Object.values(userData.shelf.items)).toMatchObject([{ name: 'Serum' }]);
  });

  test('includes the plan steps that the user marked as owned', async () => {
    await flushUpdates(() =>
      app.store.dispatch(ownershipToggled({ planId: 'plan-1', productId: 'cleanser' })),
    );

    await pressControl(/Export my data/);

    const userData = JSON.parse(app.fileSharer.shareJson.mock.lastCall[1]);
    expect(userData.ownedPlanSteps).toEqual({ 'plan-1': ['cleanser'] });
  });

  test('includes the pregnancy choice, the routine and the light records', async () => {
    await pressControl('Pregnant or breastfeeding', 'switch');

    await pressControl(/Export my data/);

    expect(JSON.parse(app.fileSharer.shareJson.mock.lastCall[1])).toMatchObject({
      pregnancyChoice: { isChosen: true },
      routine: expect.any(Object),
      scanLight: [],
    });
  });

  test('shares nothing while the server is unreachable', async () => {
    app.responses['GET /account/export'] = 'unreachable';

    await pressControl(/Export my data/);

    expect(app.fileSharer.shareJson).not.toHaveBeenCalled();
    expect(screen.getByText(/Can't connect/)).toBeOnTheScreen();
  });
});

test('deleting the history empties the offline cache and the queue, but not the shelf', async () => {
  await storeDeviceData();
  await cacheScan();

  await confirmAction('Delete history');

  expect(await listCachedUrls()).not.toContain('/scans/scan-1');
  expect(selectCaptures(app.store.getState())).toEqual([]);
  expect(selectShelfItemCount(app.store.getState())).toBe(1);
});

test('deleting the history keeps the profile available offline', async () => {
  await confirmAction('Delete history');

  expect(await listCachedUrls()).toContain('/profile');
});

describe('after another phone deletes the history', () => {
  async function receiveDeletion() {
    app.profile.historyDeletedAt = '2026-11-01T09:00:00Z';
    await flushUpdates(() => app.store.dispatch(api.util.invalidateTags(['profile'])));
  }

  test('the stored reports are erased', async () => {
    await cacheScan();

    await receiveDeletion();

    expect(await listCachedUrls()).not.toContain('/scans/scan-1');
  });

  test('only the photos of earlier scans are removed', async () => {
    const photo = {
      isMirrored: false,
      area: 'keptScanPhotos',
      imagePath: 'a',
      overlayPath: 'b',
    } as const;
    await flushUpdates(() => {
      app.store.dispatch(photoAdded({ ...photo, scanId: 'earlier', capturedAt: '2026-10-31' }));
      app.store.dispatch(photoAdded({ ...photo, scanId: 'later', capturedAt: '2026-11-02' }));
    });

    await receiveDeletion();

    expect(selectScanPhotos(app.store.getState())).toMatchObject([{ scanId: 'later' }]);
  });

  test('only the notices of earlier ready scans are removed', async () => {
    const capture = {
      filePath: 'face.jpg',
      timeZone: 'UTC',
      isMirrored: false,
      state: { status: 'ready', scanId: 'scan-1' },
    } as const;
    await flushUpdates(() => {
      app.store.dispatch(captureQueued({ ...capture, id: 'earlier', capturedAt: '2026-10-31' }));
      app.store.dispatch(captureQueued({ ...capture, id: 'later', capturedAt: '2026-11-02' }));
    });

    await receiveDeletion();

    expect(selectCaptures(app.store.getState())).toMatchObject([{ id: 'later' }]);
  });

  test('a capture that was never sent is kept', async () => {
    await storeDeviceData();

    await receiveDeletion();

    expect(selectCaptures(app.store.getState())).toHaveLength(1);
  });

  test('a later report survives a restart', async () => {
    await receiveDeletion();
    await cacheScan();
    const { historyDeletedAt } = app.profile;
    screen.unmount();

    app = await launchAccountApp();
    app.profile.historyDeletedAt = historyDeletedAt;
    await renderAccountRoutes(app);

    expect(await listCachedUrls()).toContain('/scans/scan-1');
  });
});

describe('sign-out', () => {
  test('revokes the session', async () => {
    await confirmAction('Sign out');

    const [request] = app.listRequests('DELETE /auth/session');
    expect(request?.headers.Authorization).toBe(`Bearer token-of-${TEST_USER_ID}`);
  });

  test('works while the server is unreachable', async () => {
    app.responses['DELETE /auth/session'] = 'unreachable';

    await confirmAction('Sign out');

    expect(screen.getByText('Birth year')).toBeOnTheScreen();
    expect(await app.services.tokenStore.loadCredentials()).toBeNull();
  });
});

describe('account deletion', () => {
  async function submitDeletion(confirmation: string) {
    await pressControl(/Delete account/);
    await fillField('Type DELETE to confirm', confirmation);
    await pressControl('Delete my account');
  }

  test('needs the typed confirmation', async () => {
    await submitDeletion('DEL');

    expect(app.listRequestBodies('DELETE /account')).toEqual([]);
  });

  test.each([
    ['succeeds', { status: 204 }],
    ['finds the account already deleted', { status: 401, data: { code: 'account_deleted' } }],
  ])("erases the device's data if the request %s", async (_, response) => {
    app.responses['DELETE /account'] = response;
    const { photoPath, capturePath } = await storeDeviceData();
    expect(app.notifications.pending).toHaveLength(1);

    await submitDeletion('Delete ');

    expect(await listUserKeys()).toEqual([]);
    expect(await listCachedUrls()).toEqual([]);
    expect(await app.services.fileStore.getFileUri('shelf', photoPath)).toBeNull();
    expect(await app.services.fileStore.getFileUri('captures', capturePath)).toBeNull();
    expect(app.fileSharer.deleteSharedFiles).toHaveBeenCalled();
    expect(app.notifications.pending).toEqual([]);
    expect(screen.getByText('Your account and its data are deleted.')).toBeOnTheScreen();
  });

  test('erases nothing while the server is unreachable', async () => {
    app.responses['DELETE /account'] = 'unreachable';
    await storeDeviceData();

    await submitDeletion('DELETE');

    expect(screen.getByText(/Can't connect/)).toBeOnTheScreen();
    expect(selectShelfItemCount(app.store.getState())).toBe(1);
  });
});
