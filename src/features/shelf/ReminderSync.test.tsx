import { screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { endSession, startSession } from '@/state/session';
import { TEST_USER_ID } from '@test-support/app';
import { flushUpdates, pressControl, setAppState } from '@test-support/interactions';
import { launchShelfApp, type ShelfApp } from '@test-support/shelfApp';
import { renderShelf } from '@test-support/shelfRouter';

import { ReminderLeadRow } from './ReminderLeadRow';

let app: ShelfApp;

beforeEach(async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  jest.useFakeTimers({ now: new Date('2027-01-09T15:00') });
  app = await launchShelfApp();
  app.saveItem('Serum', { openedAt: '2027-01-09', paoMonths: 6 });
});

test('editing an item reschedules its reminder', async () => {
  await renderShelf(app, '/shelf-item/Serum/edit');
  await pressControl('12M', 'radio');
  await pressControl('Save changes');

  expect(app.notifications.pending).toMatchObject([{ localTime: '2027-12-26T09:00' }]);
});

test('deleting an item cancels its reminder', async () => {
  await renderShelf(app, '/shelf-item/Serum');
  expect(app.notifications.pending).toHaveLength(1);

  await pressControl('Remove from shelf');

  expect(app.notifications.pending).toEqual([]);
});

test('changing the default lead days reschedules the reminder', async () => {
  await renderShelf(app, '/', ReminderLeadRow);
  await pressControl(/Expiry reminder/);
  await pressControl('30 days', 'radio');

  expect(app.notifications.pending).toMatchObject([{ localTime: '2027-06-09T09:00' }]);
});

test('reminders are pending only while their user is signed in', async () => {
  await renderShelf(app, '/');

  await flushUpdates(() => app.store.dispatch(endSession()));
  expect(app.notifications.pending).toEqual([]);

  await flushUpdates(() =>
    app.store.dispatch(startSession({ token: 'token', userId: TEST_USER_ID })),
  );
  expect(app.notifications.pending).toHaveLength(1);
});

test('tapping a reminder opens its item', async () => {
  await renderShelf(app, '/');
  await flushUpdates(() => app.notifications.tapListener?.('Serum'));

  expect(screen.getByRole('heading', { name: 'Serum' })).toBeOnTheScreen();
});

test('a scheduling failure shows a banner that retries', async () => {
  app.notifications.scheduleNotification.mockRejectedValueOnce(new Error('Scheduling failed.'));
  await renderShelf(app);
  expect(screen.getByText("Reminders couldn't be set")).toBeOnTheScreen();

  await pressControl('Try again');

  expect(app.notifications.pending).toHaveLength(1);
});

describe('after permission is denied', () => {
  beforeEach(async () => {
    app.notifications.requestResult = 'denied';
    await renderShelf(app);
  });

  test('a banner opens the system settings', async () => {
    await pressControl('Open Settings');

    expect(app.services.openSystemSettings).toHaveBeenCalled();
  });

  test('granting it in the system settings takes effect on return to the app', async () => {
    app.notifications.permission = 'granted';
    await setAppState('active');

    expect(app.notifications.pending).toHaveLength(1);
    expect(screen.queryByText('Reminders are off')).toBeNull();
  });
});
