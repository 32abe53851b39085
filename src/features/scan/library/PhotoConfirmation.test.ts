import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { createFace } from '@test-support/capture';
import { flushUpdates, pressControl } from '@test-support/interactions';
import {
  createScanFixture,
  launchScanApp,
  openScan,
  type ScanFixture,
} from '@test-support/scanApp';

import { selectBlurCount } from '../camera/cameraSlice';
import { selectCaptures } from '../captureQueueSlice';

let fixture: ScanFixture;

beforeEach(() => {
  fixture = createScanFixture();
});

test('the photo is queued with its flip', async () => {
  fixture.scanResponse = 'unreachable';
  const { store } = await openScan(fixture);
  await pressControl('Choose a photo');

  fireEvent.press(screen.getByRole('switch', { name: 'Flip a mirrored selfie' }));
  await pressControl('Use this photo');

  expect(selectCaptures(store.getState())).toMatchObject([{ isMirrored: true }]);
});

test('warns when the face is too small for pores', async () => {
  fixture.capture.faceDetector.detectFaces.mockResolvedValue([createFace({ eyeDistance: 300 })]);
  await openScan(fixture);

  await pressControl('Choose a photo');

  expect(await screen.findByText('Too small to show pores well')).toBeOnTheScreen();
});

test('the photo is refused before the upload if it exceeds 25 MB', async () => {
  fixture.libraryPhoto.fileSize = 30_000_000;
  await openScan(fixture);

  await pressControl('Choose a photo');

  expect(screen.getByText(/larger than 25 MB/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Use this photo' })).toBeDisabled();
});

test('the photo is deleted when the user goes back', async () => {
  const { services } = await openScan(fixture);
  await pressControl('Choose a photo');

  await pressControl('Back');

  expect(services.fileStore.deleteTemporaryFile).toHaveBeenCalledWith('library.jpg');
});

test("Android's back button returns to the scan", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openScan(fixture);
  await pressControl('Choose a photo');

  await flushUpdates(addListener.mock.lastCall![1] as () => boolean);

  expect(screen.getByRole('button', { name: 'Start scan' })).toBeOnTheScreen();
});

test.each([
  ['a small landscape', { width: 800, height: 600 }, "We can't see a face"],
  ['a text file', { width: -1, height: -1 }, "This file isn't a photo we can open"],
])('names the fault of %s', async (_, size, expectedWarning) => {
  Object.assign(fixture.libraryPhoto, size);
  await openScan(fixture);

  await pressControl('Choose a photo');

  expect(await screen.findByText(expectedWarning)).toBeOnTheScreen();
});

test('a file that is sent anyway gets the cause from the server', async () => {
  Object.assign(fixture.libraryPhoto, { width: 0, height: 0 });
  fixture.scanResponse = { data: { id: 'scan-1', status: 'failed', errorCode: 'unreadable_file' } };
  await openScan(fixture);
  await pressControl('Choose a photo');

  await pressControl('Send it anyway');

  expect(await screen.findByText(/isn't really a JPEG/)).toBeOnTheScreen();
});

test("a blurred library photo does not change the camera's distance", async () => {
  fixture.scanResponse = { data: { id: 'scan-1', status: 'failed', errorCode: 'blur' } };
  const { store } = await openScan(fixture);
  await pressControl('Choose a photo');

  await pressControl('Use this photo');

  expect(await screen.findByText('A little blurry')).toBeOnTheScreen();
  expect(selectBlurCount(store.getState())).toBe(0);
});

test('a refused photo is replaced by another from the library', async () => {
  fixture.scanResponse = { data: { id: 'scan-1', status: 'failed', errorCode: 'blur' } };
  await openScan(fixture);
  await pressControl('Choose a photo');
  await pressControl('Use this photo');

  await pressControl('Choose another photo');

  expect(await screen.findByRole('button', { name: 'Use this photo' })).toBeOnTheScreen();
});

test('a photo that was picked while Android destroyed the activity is shown at launch', async () => {
  await openScan(fixture);
  screen.unmount();
  fixture.capture.readPendingPhoto.mockResolvedValueOnce(fixture.libraryPhoto);

  await launchScanApp(fixture);

  expect(await screen.findByRole('button', { name: 'Use this photo' })).toBeOnTheScreen();
});
