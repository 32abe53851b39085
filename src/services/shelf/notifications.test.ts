import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceNotifications, type LocalNotification } from './notifications';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications');

const expoMock = jest.mocked(ExpoNotifications);
const notifications = createDeviceNotifications();

const NOTIFICATION: LocalNotification = {
  id: 'item-1',
  title: 'Serum expires soon',
  body: 'Use it by 9 Jul 2027.',
  localTime: '2027-06-25T09:00',
  timeZone: 'Europe/London',
};

async function captureRequest(overrides: Partial<LocalNotification> = {}) {
  await notifications.scheduleNotification({ ...NOTIFICATION, ...overrides });
  return expoMock.scheduleNotificationAsync.mock.lastCall![0];
}

function mockPermission(status: string, channel: { importance: number } | null) {
  const permission = { status, granted: status === 'granted' };
  expoMock.getPermissionsAsync.mockResolvedValue(permission as never);
  expoMock.getNotificationChannelAsync.mockResolvedValue(channel as never);
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
});

test('iOS gets a calendar trigger for 09:00 without a fixed time zone', async () => {
  const { trigger } = await captureRequest();

  expect(trigger).toEqual({ type: 'calendar', year: 2027, month: 6, day: 25, hour: 9, minute: 0 });
});

test('a repeating notification gets a daily trigger at its time of day', async () => {
  const { trigger } = await captureRequest({ localTime: '2027-01-09T21:30', repeatsDaily: true });

  expect(trigger).toMatchObject({ type: 'daily', hour: 21, minute: 30 });
});

test('a scheduled notification is listed by its id', async () => {
  expoMock.getAllScheduledNotificationsAsync.mockResolvedValue([(await captureRequest()) as never]);

  expect(await notifications.listPendingIds()).toEqual([NOTIFICATION.id]);
});

test('the tap that launched the app is reported and then cleared', () => {
  const response = { notification: { request: { identifier: 'item-1' } } };
  expoMock.getLastNotificationResponse.mockReturnValue(response as never);
  const onTap = jest.fn();

  notifications.subscribeToTaps(onTap);

  expect(onTap).toHaveBeenCalledWith('item-1');
  expect(expoMock.clearLastNotificationResponse).toHaveBeenCalled();
});

describe('on Android', () => {
  const { DEFAULT, NONE } = ExpoNotifications.AndroidImportance;

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  });

  test.each([
    ['2027-06-25T09:00', 'Europe/London', '+01:00'],
    ['2027-06-25T09:00', 'Asia/Kolkata', '+05:30'],
    ['2027-01-25T09:00', 'America/Anchorage', '-09:00'],
    ['2027-03-14T09:00', 'America/Los_Angeles', '-07:00'],
    ['2027-11-07T09:00', 'America/Anchorage', '-09:00'],
  ])('%s in %s gets a date trigger at offset %s', async (localTime, timeZone, offset) => {
    const { trigger } = await captureRequest({ localTime, timeZone });

    const date = new Date(localTime + offset);
    expect(trigger).toEqual({ type: 'date', date, channelId: 'shelf-reminders' });
  });

  test('permission needs no channel on Android 7', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(25);
    mockPermission('granted', null);

    expect(await notifications.getPermission()).toBe('granted');
  });

  test('the channel is created before permission is requested', async () => {
    mockPermission('granted', { importance: DEFAULT });

    await notifications.requestPermission();

    expect(expoMock.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
      expoMock.requestPermissionsAsync.mock.invocationCallOrder[0]!,
    );
  });

  test.each([
    ['denied', null, 'undetermined'],
    ['denied', { importance: DEFAULT }, 'denied'],
    ['granted', { importance: NONE }, 'denied'],
    ['granted', { importance: DEFAULT }, 'granted'],
  ])('the status "%s" with the channel %j means %s', async (status, channel, expected) => {
    mockPermission(status, channel);

    expect(await notifications.getPermission()).toBe(expected);
  });
});
