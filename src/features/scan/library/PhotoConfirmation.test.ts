import { fireEvent, screen } from '@testing-library/react-native';

import { createFace } from '@test-support/capture';
import { pressControl } from '@test-support/interactions';
import { createScanFixture, openScan, type ScanFixture } from '@test-support/scanApp';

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
