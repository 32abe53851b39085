import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from 'expo-router/testing-library';

import { api } from '@/api/generated/api';
import { ageConfirmed } from '@/features/auth/signInSlice';
import { ownershipToggled } from '@/features/planner/ownedStepsSlice';
import { selectCaptures } from '@/features/scan/captureQueueSlice';
import { queueCapture } from '@/features/scan/queue/captureFiles';
import { selectShelfItemCount, shelfActions } from '@/features/shelf/shelfSlice';
import { selectAppearance } from '@/state/appearance';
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

/** Presses a row, and then the button of the same name in its sheet. */
async function confirmAction(name: string) {
  await pressControl(name);
  const button = screen.getByLabelText(name);
  await flushUpdates(() => void fireEvent.press(button));
}

describe('profile', () => {
  test('shows changed goals after saving', async () => {
    await pressControl(/Goals/);
    await pressControl('Dark spots', 'checkbox');
    await pressControl('Save');

    expect(screen.getByText('Pores, Dark spots')).toBeOnTheScreen();
  });

  test('saves a budget typed with a decimal comma', async () => {
    await pressControl(/Budget/);
    await fillField('Budget per month', '20,50');
    await pressControl('£ GBP', 'radio');
    await pressControl('Save');

    expect(app.profile).toMatchObject({ budgetMonthly: 20.5, currency: 'GBP' });
  });

  test('saves an ingredient that was typed but not added', async () => {
    await pressControl(/Avoid list/);
    await fillField('Ingredients to avoid', 'Talc');
    await pressControl('Save');

    expect(app.profile.avoidIngredients).toEqual(['Lanolin', 'Talc']);
  });

  test('keeps the input and says why if the save fails', async () => {
    app.responses['patch /profile'] = 'unreachable';
    await pressControl(/Budget/);
    await fillField('Budget per month', '35');
    await pressControl('Save');

    expect(screen.getByText(/Can't connect/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('35')).toBeOnTheScreen();
  });

  test('asks before discarding a change', async () => {
    await pressControl(/Avoid list/);
    await pressControl('Remove Lanolin');
    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a 401 signs out although the form has a change', async () => {
    app.responses['patch /profile'] = { status: 401, data: { code: 'unauthorized' } };
    await flushUpdates(() => app.store.dispatch(ageConfirmed(1990)));
    await pressControl(/Avoid list/);
    await pressControl('Remove Lanolin');
    await pressControl('Save');

    expect(screen.getByText(/You were signed out/)).toBeOnTheScreen();
  });
});

describe('consents', () => {
  test('saves a consent at once', async () => {
    await pressControl('AI skincare guidance', 'switch');

    expect(app.listRequestBodies('patch /profile')).toEqual([{ consentAiGuidance: true }]);
  });

  test('reverts a consent that could not be saved', async () => {
    app.responses['patch /profile'] = app.responses['get /profile'] = 'unreachable';

    await pressControl('AI skincare guidance', 'switch');

    expect(screen.getByRole('switch', { name: 'AI skincare guidance' })).not.toBeChecked();
    expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
  });
});

test('changes the appearance', async () => {
  await pressControl(/Dark/, 'radio');

  expect(selectAppearance(app.store.getState())).toBe('dark');
});

test.each([
  [/Privacy/, 'Your face stays yours'],
  [/Disclaimer/, 'Not medical advice'],
])('opens the page %s', async (name, title) => {
  await pressControl(name);

  expect(screen.getByText(title)).toBeOnTheScreen();
});

describe('export', () => {
  test("shares the server's data together with the shelf", async () => {
    app.responses['get /account/export'] = { data: { scans: [{ id: 'scan-1' }] } };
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

  test('shares nothing while the server is unreachable', async () => {
    app.responses['get /account/export'] = 'unreachable';

    await pressControl(/Export my data/);

    expect(app.fileSharer.shareJson).not.toHaveBeenCalled();
    expect(screen.getByText(/Can't connect/)).toBeOnTheScreen();
  });
});

test('deleting the history empties the offline cache and the queue, but not the shelf', async () => {
  await storeDeviceData();
  await flushUpdates(() =>
    app.store.dispatch(api.endpoints.getScan.initiate({ scanId: 'scan-1' }, { subscribe: false })),
  );
  expect(await listUserKeys()).toContainEqual(expect.stringContaining('scan-1'));

  await confirmAction('Delete history');

  expect(await listUserKeys()).not.toContainEqual(expect.stringContaining('scan-1'));
  expect(selectCaptures(app.store.getState())).toEqual([]);
  expect(selectShelfItemCount(app.store.getState())).toBe(1);
});

test('deleting the history keeps the profile available offline', async () => {
  await confirmAction('Delete history');

  expect(await listUserKeys()).toContainEqual(expect.stringContaining('/profile'));
});

describe('sign-out', () => {
  test('revokes the session', async () => {
    await confirmAction('Sign out');

    const [request] = app.requestSpy.mock.calls.find(([{ url }]) => url === '/auth/session')!;
    expect(request.headers.Authorization).toBe(`Bearer token-of-${TEST_USER_ID}`);
  });

  test('works while the server is unreachable', async () => {
    app.responses['delete /auth/session'] = 'unreachable';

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

    expect(app.listRequestBodies('delete /account')).toEqual([]);
  });

  test.each([
    ['succeeds', { status: 204 }],
    ['finds the account already deleted', { status: 401, data: { code: 'account_deleted' } }],
  ])("erases the device's data if the request %s", async (_, response) => {
    app.responses['delete /account'] = response;
    const { photoPath, capturePath } = await storeDeviceData();
    expect(app.notifications.pending).toHaveLength(1);

    await submitDeletion('Delete ');

    expect(await listUserKeys()).toEqual([]);
    expect(await app.services.fileStore.getFileUri('shelf', photoPath)).toBeNull();
    expect(await app.services.fileStore.getFileUri('captures', capturePath)).toBeNull();
    expect(app.fileSharer.deleteSharedFiles).toHaveBeenCalled();
    expect(app.notifications.pending).toEqual([]);
    expect(screen.getByText('Your account and its data are deleted.')).toBeOnTheScreen();
  });

  test('erases nothing while the server is unreachable', async () => {
    app.responses['delete /account'] = 'unreachable';
    await storeDeviceData();

    await submitDeletion('DELETE');

    expect(screen.getByText(/Can't connect/)).toBeOnTheScreen();
    expect(selectShelfItemCount(app.store.getState())).toBe(1);
  });
});
