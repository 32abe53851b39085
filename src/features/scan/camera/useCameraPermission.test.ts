import { screen } from '@testing-library/react-native';

import { pressControl, setAppState } from '@test-support/interactions';
import { createScanFixture, openScan, type ScanFixture } from '@test-support/scanApp';

let fixture: ScanFixture;

beforeEach(() => {
  fixture = createScanFixture();
  fixture.capture.faceCamera.getPermission.mockResolvedValue('blocked');
  fixture.capture.faceCamera.requestPermission.mockResolvedValue('blocked');
});

test('the permission is requested again after a one-time grant has expired', async () => {
  fixture.capture.faceCamera.getPermission.mockResolvedValue('denied');
  fixture.capture.faceCamera.requestPermission.mockResolvedValue('granted');

  await openScan(fixture);

  expect(screen.getByRole('button', { name: 'Start scan' })).toBeOnTheScreen();
});

test('the permission is not requested again on return from the system dialog', async () => {
  await openScan(fixture);

  await setAppState('background');
  await setAppState('active');

  expect(fixture.capture.faceCamera.requestPermission).toHaveBeenCalledTimes(1);
});

test('explains a denial and opens the system settings', async () => {
  const { services } = await openScan(fixture);
  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();

  await pressControl('Open Settings');

  expect(services.openSystemSettings).toHaveBeenCalled();
});

test('continues once the permission is granted in the system settings', async () => {
  await openScan(fixture);
  await setAppState('background');

  fixture.capture.faceCamera.getPermission.mockResolvedValue('granted');
  await setAppState('active');

  expect(screen.getByRole('button', { name: 'Start scan' })).toBeOnTheScreen();
});
