import AsyncStorage from '@react-native-async-storage/async-storage';

import { ownershipToggled } from '@/features/planner/ownedStepsSlice';
import { historyErased } from '@/features/settings/historyErasureSlice';
import { selectShelfItems, shelfActions } from '@/features/shelf/shelfSlice';
import { launchAccountApp, renderAccountRoutes, type AccountApp } from '@test-support/accountApp';
import { fillField, flushUpdates, pressControl } from '@test-support/interactions';
import { buildPlan } from '@test-support/planner';
import { buildShelfItem } from '@test-support/shelfItems';

import { copyPlan, routineActions, routineSlice, selectFollowedPlan } from './routineSlice';

let app: AccountApp;

beforeEach(async () => {
  app = await launchAccountApp();
  app.notifications.permission = 'granted';
  await renderAccountRoutes(app, '/settings');
  await flushUpdates(() => {
    const { dispatch } = app.store;
    dispatch(routineActions.followedPlanChanged(copyPlan(buildPlan(), '2027-01-02')));
    dispatch(routineActions.stepToggled({ date: '2027-01-09', slot: 'pm', stepId: 'retinoid' }));
    dispatch(routineActions.reminderTimeChanged({ slot: 'pm', time: '21:30' }));
  });
});

async function deleteAccount() {
  app.responses['DELETE /account'] = { status: 204 };
  await pressControl(/Delete account/);
  await fillField('Type DELETE to confirm', 'DELETE');
  await pressControl('Delete my account');
}

async function readStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

test('the export has the followed plan, the ticks and the reminder times', async () => {
  await pressControl(/Export my data/);

  expect(JSON.parse(app.fileSharer.shareJson.mock.lastCall[1]).routine).toMatchObject({
    followedPlan: { id: '1', startedAt: '2027-01-02' },
    ticks: { '2027-01-09': { pm: ['retinoid'] } },
    reminderTimes: { pm: '21:30' },
  });
});

test('account deletion erases the routine from storage and memory', async () => {
  expect(await readStorage()).toContain('Retinol serum');

  await deleteAccount();

  expect(await readStorage()).not.toMatch(/Retinol serum|retinoid|21:30/);
  expect(app.store.getState().routine).toEqual(routineSlice.getInitialState());
});

test('account deletion cancels the routine reminders', async () => {
  expect(app.notifications.pending).toMatchObject([{ id: 'routine-pm' }]);

  await deleteAccount();

  expect(app.notifications.pending).toEqual([]);
});

describe('after another phone deletes the history', () => {
  const receiveDeletion = (deletedAt = '2027-01-10T09:00:00Z') =>
    flushUpdates(() => app.store.dispatch(historyErased(deletedAt)));

  test('an earlier plan is no longer followed', async () => {
    await receiveDeletion();

    expect(selectFollowedPlan(app.store.getState())).toBeNull();
  });

  test('a later plan stays followed', async () => {
    await receiveDeletion('2027-01-08T09:00:00Z');

    expect(selectFollowedPlan(app.store.getState())?.id).toBe('1');
  });

  test('no plan step stays marked as owned', async () => {
    await flushUpdates(() =>
      app.store.dispatch(ownershipToggled({ planId: '1', productId: 'retinoid' })),
    );

    await receiveDeletion();

    expect(app.store.getState().ownedSteps).toEqual({});
  });

  test('a shelf item loses the link to its report', async () => {
    const item = buildShelfItem('Serum', { productReportId: 'report-1' });
    await flushUpdates(() => app.store.dispatch(shelfActions.itemSaved({ item, placement: 'pm' })));

    await receiveDeletion();

    expect(selectShelfItems(app.store.getState())).toMatchObject([{ productReportId: null }]);
  });
});
