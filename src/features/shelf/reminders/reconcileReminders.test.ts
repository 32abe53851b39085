import { addDays } from 'date-fns/addDays';

import { getTimeZone } from '@/api/timeZone';
import { routineActions } from '@/features/routine/routineSlice';
import { endSession, startSession } from '@/state/session';
import { TEST_USER_ID } from '@test-support/app';
import { launchShelfApp, type ShelfApp } from '@test-support/shelfApp';

import { reconcileReminders } from './reconcileReminders';
import { formatIsoDate } from '../expiry';
import { selectReminderStatus, selectShelfItems, shelfActions } from '../shelfSlice';

jest.mock('@/api/timeZone');

const OPENED_TODAY = { openedAt: '2027-01-09', paoMonths: 6 };

let app: ShelfApp;

const runReconciliation = () => app.store.dispatch(reconcileReminders());
const signIn = (userId: string) => app.store.dispatch(startSession({ token: 'token', userId }));
const listPendingTimes = () => app.notifications.pending.map(({ localTime }) => localTime);

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-09T15:00') });
  jest.mocked(getTimeZone).mockReturnValue('Europe/London');
  app = await launchShelfApp();
});

test('an item in both routines has one reminder', async () => {
  app.saveItem('Serum', OPENED_TODAY, 'both');
  await runReconciliation();

  expect(app.notifications.pending).toHaveLength(1);
});

test("an item's own lead days override the default", async () => {
  app.saveItem('Serum', { ...OPENED_TODAY, remindLeadDays: 7 });
  app.store.dispatch(shelfActions.defaultLeadDaysChanged(30));
  await runReconciliation();

  expect(listPendingTimes()).toEqual(['2027-07-02T09:00']);
});

test('permission is not requested while no reminder is needed', async () => {
  app.saveItem('Unopened', { paoMonths: 6 });
  app.saveItem('Expired', { openedAt: '2020-01-01', paoMonths: 6 });
  await runReconciliation();

  expect(app.notifications.requestPermission).not.toHaveBeenCalled();
});

test('a denied permission is not requested again', async () => {
  app.notifications.requestResult = 'denied';
  app.saveItem('Serum', OPENED_TODAY);
  await Promise.all([runReconciliation(), runReconciliation()]);

  expect(app.notifications.requestPermission).toHaveBeenCalledTimes(1);
  expect(selectReminderStatus(app.store.getState())).toBe('permissionDenied');
});

describe('with 100 items', () => {
  const listPendingIndexes = () => app.notifications.pending.map(({ id }) => Number(id));
  const createRange = (start: number, length: number) =>
    Array.from({ length }, (_, index) => start + index);

  beforeEach(async () => {
    for (const index of createRange(0, 100).reverse()) {
      const openedAt = formatIsoDate(addDays(new Date('2026-09-01T12:00'), index));
      app.saveItem(String(index), { openedAt, paoMonths: 12 });
    }
    await runReconciliation();
  });

  test('only the earliest 60 are pending, within the iOS limit of 64', () => {
    expect(listPendingIndexes()).toEqual(createRange(0, 60));
  });

  test('routine reminders count toward the same limit', async () => {
    app.store.dispatch(routineActions.reminderTimeChanged({ slot: 'pm', time: '21:30' }));
    await runReconciliation();

    expect(app.notifications.pending).toHaveLength(60);
    expect(app.notifications.pending.at(-1)).toMatchObject({
      id: 'routine-pm',
      localTime: '2027-01-09T21:30',
      repeatsDaily: true,
    });
  });

  test('later reminders are scheduled as earlier ones are delivered', async () => {
    jest.setSystemTime(new Date('2027-08-27T10:00'));
    await runReconciliation();

    expect(listPendingIndexes()).toEqual(createRange(10, 60));
  });
});

describe('with an item opened today that keeps 6 months', () => {
  beforeEach(async () => {
    app.saveItem('Serum', OPENED_TODAY);
    await runReconciliation();
  });

  test('a notification is pending for 09:00, 14 days before expiry', () => {
    expect(app.notifications.pending).toEqual([
      {
        id: 'Serum',
        title: 'Serum expires soon',
        body: 'Use it by 9 Jul 2027, when its period after opening ends.',
        localTime: '2027-06-25T09:00',
        timeZone: 'Europe/London',
      },
    ]);
  });

  test('a reminder that is still listed after a force stop canceled it is restored', async () => {
    await app.notifications.cancelNotification('Serum');
    app.notifications.listPendingIds.mockResolvedValueOnce(['Serum']);
    await runReconciliation();

    expect(listPendingTimes()).toEqual(['2027-06-25T09:00']);
  });

  test('renaming the item updates the notification', async () => {
    app.saveItem('Serum', { ...OPENED_TODAY, name: 'Night oil' });
    await runReconciliation();

    expect(app.notifications.pending).toMatchObject([{ title: 'Night oil expires soon' }]);
  });

  test('a time-zone change reschedules it for 09:00 in the new zone', async () => {
    jest.mocked(getTimeZone).mockReturnValue('Asia/Tokyo');
    await runReconciliation();

    expect(app.notifications.pending).toMatchObject([
      { localTime: '2027-06-25T09:00', timeZone: 'Asia/Tokyo' },
    ]);
  });

  test('a delivered reminder is not repeated', async () => {
    jest.setSystemTime(new Date('2027-06-25T10:00'));
    await runReconciliation();
    await runReconciliation();

    expect(listPendingTimes()).toEqual([]);
  });

  test('changing the lead days after delivery schedules a new reminder', async () => {
    jest.setSystemTime(new Date('2027-06-25T10:00'));
    app.saveItem('Serum', { ...OPENED_TODAY, remindLeadDays: 3 });
    await runReconciliation();

    expect(listPendingTimes()).toEqual(['2027-07-06T09:00']);
  });

  test('an overdue reminder that the system still holds moves to the next 09:00', async () => {
    app.notifications.listPendingIds.mockResolvedValueOnce(['Serum']);
    jest.setSystemTime(new Date('2027-06-25T09:05'));
    await runReconciliation();

    expect(listPendingTimes()).toEqual(['2027-06-26T09:00']);
  });

  describe('after sign-out', () => {
    beforeEach(async () => {
      await app.store.dispatch(endSession());
      await runReconciliation();
    });

    test('delivered notifications are dismissed', () => {
      expect(app.notifications.dismissDelivered).toHaveBeenCalled();
    });

    test("a second account gets neither the first one's items nor its reminders", async () => {
      await signIn('user-2');
      await runReconciliation();

      expect(selectShelfItems(app.store.getState())).toEqual([]);
      expect(listPendingTimes()).toEqual([]);
    });

    test('a reminder that became due meanwhile is scheduled after the next sign-in', async () => {
      jest.setSystemTime(new Date('2027-06-28T10:00'));
      await signIn(TEST_USER_ID);
      await runReconciliation();

      expect(listPendingTimes()).toEqual(['2027-06-29T09:00']);
    });
  });
});
