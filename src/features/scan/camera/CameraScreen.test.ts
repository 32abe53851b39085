import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Dimensions } from 'react-native';

import { createFace, createLitFrame } from '@test-support/capture';
import { advanceTime, flushUpdates, pressControl, setAppState } from '@test-support/interactions';
import { createScanFixture, openCamera, type ScanFixture } from '@test-support/scanApp';

import { flashToggled } from '../scanPreferencesSlice';

const DISTANT_FACE = createFace({ eyeDistance: 50 });

let fixture: ScanFixture;

beforeEach(() => {
  fixture = createScanFixture();
});

afterEach(() => jest.spyOn(Dimensions, 'get').mockRestore());

test('captions and speaks the instruction', async () => {
  fixture.capture.faceDetector.detectFaces.mockResolvedValue([DISTANT_FACE]);

  await openCamera(fixture);

  expect(screen.getByText('Move closer')).toBeOnTheScreen();
  expect(fixture.capture.speech.speak.mock.calls).toEqual([['Move closer.']]);
});

test.each([
  [1, 1],
  [1.4, 0],
])('a small phone at a font scale of %d shows %d footnotes', async (fontScale, expectedCount) => {
  const window = { width: 320, height: 568, scale: 2, fontScale };
  jest.spyOn(Dimensions, 'get').mockReturnValue(window);

  await openCamera(fixture);

  expect(screen.queryAllByText(/Our server deletes the photo/)).toHaveLength(expectedCount);
});

test('keeps the caption and stops the voice when muted', async () => {
  await openCamera(fixture);
  await pressControl('Mute voice prompts');
  fixture.capture.speech.speak.mockClear();

  fixture.capture.faceDetector.detectFaces.mockResolvedValue([DISTANT_FACE]);
  await advanceTime(500);
  await flushUpdates();

  expect(screen.getByText('Move closer')).toBeOnTheScreen();
  expect(fixture.capture.speech.speak).not.toHaveBeenCalled();
});

test('announces through a screen reader instead of speaking', async () => {
  fixture.capture.screenReader.watchStatus.mockImplementation((onStatus) => {
    onStatus(true);
    return () => undefined;
  });

  await openCamera(fixture);

  expect(fixture.capture.screenReader.announce).toHaveBeenCalledWith(
    'Bring your face into the oval.',
  );
  expect(fixture.capture.speech.speak).not.toHaveBeenCalled();
});

test('takes one photo after the hold and opens its report', async () => {
  fixture.capture.faceDetector.detectFaces.mockResolvedValue([createFace()]);
  await openCamera(fixture);
  expect(fixture.capture.session.takePhoto).not.toHaveBeenCalled();

  await advanceTime(1100);
  await flushUpdates();

  expect(screen.getByText('Report')).toBeOnTheScreen();
  expect(fixture.capture.session.takePhoto).toHaveBeenCalledTimes(1);
});

test('falls back to the shutter when the detector fails', async () => {
  fixture.capture.faceDetector.detectFaces.mockRejectedValue(new Error());
  await openCamera(fixture);
  await advanceTime(3000);
  expect(screen.getByText('Tap the shutter')).toBeOnTheScreen();

  await pressControl('Take photo');

  expect(await screen.findByText('Report')).toBeOnTheScreen();
});

test('resumes guidance when a photo fails', async () => {
  fixture.capture.session.takePhoto.mockRejectedValueOnce(new Error());
  await openCamera(fixture);

  await pressControl('Take photo');

  expect(screen.getByText("That photo didn't work. Please try again.")).toBeOnTheScreen();
  expect(screen.getByText('Look into the oval')).toBeOnTheScreen();
});

test('offers a restart when the camera never answers', async () => {
  fixture.capture.session.takePhoto.mockReturnValue(new Promise(() => undefined));
  await openCamera(fixture);

  await pressControl('Take photo');
  await advanceTime(20_000);

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('speaks no instruction from before the tips were opened', async () => {
  await openCamera(fixture);
  await pressControl('Scan tips');
  await advanceTime(3000);
  fixture.capture.session.sampleFrame.mockReturnValue(new Promise(() => undefined));
  fixture.capture.speech.speak.mockClear();

  await pressControl('Done');

  expect(fixture.capture.speech.speak).not.toHaveBeenCalled();
});

test('deletes a photo that arrives after the user has left', async () => {
  fixture.capture.session.takePhoto.mockImplementation(
    () =>
      new Promise((resolve) => setTimeout(resolve, 500, { uri: 'late.jpg', isFlashUsed: true })),
  );
  const { services } = await openCamera(fixture);

  await pressControl('Take photo');
  await pressControl('Close');
  await advanceTime(500);

  expect(services.fileStore.deleteTemporaryFile).toHaveBeenCalledWith('late.jpg');
});

test.each([
  ['in the background', () => setAppState('background')],
  ['on leaving', () => pressControl('Close')],
])('stops the camera, loop, voice and fill light %s', async (_, interruptScan) => {
  await openCamera(fixture);
  fixture.capture.speech.stop.mockClear();

  await interruptScan();
  fixture.capture.session.sampleFrame.mockClear();
  await advanceTime(1000);

  expect(screen.queryByTestId('camera-preview', { includeHiddenElements: true })).toBeNull();
  expect(fixture.capture.session.sampleFrame).not.toHaveBeenCalled();
  expect(fixture.capture.speech.stop).toHaveBeenCalled();
  expect(fixture.capture.fillLight.turnOff).toHaveBeenCalledTimes(1);
});

test('restarts on return from the background', async () => {
  await openCamera(fixture);
  await setAppState('background');

  await setAppState('active');

  expect(screen.getByText('Look into the oval')).toBeOnTheScreen();
  expect(fixture.capture.fillLight.turnOn).toHaveBeenCalledTimes(2);
});

test.each([true, false])('uploads that the flash setting was %s', async (isEnabled) => {
  const { store, listRequests } = await openCamera(fixture);
  await flushUpdates(() => store.dispatch(flashToggled(isEnabled)));

  await pressControl('Take photo');

  expect(listRequests('POST /scans')[0]?.data.get('isFlashUsed')).toBe(String(isEnabled));
});

test('offers to scan anyway after 10 s in poor light', async () => {
  fixture.capture.scene.frame = createLitFrame(50);
  fixture.capture.faceDetector.detectFaces.mockResolvedValue([createFace()]);
  await openCamera(fixture);
  await advanceTime(10_100);
  expect(screen.getByText(/A retake may follow/)).toBeOnTheScreen();

  await pressControl('Scan anyway');
  await advanceTime(1100);

  expect(await screen.findByText('Report')).toBeOnTheScreen();
});

test('guides further back after a refusal for blur', async () => {
  fixture.scanResponse = { data: { id: 'scan-1', status: 'failed', errorCode: 'blur' } };
  fixture.capture.faceDetector.detectFaces.mockResolvedValue([createFace()]);
  await openCamera(fixture);
  await pressControl('Take photo');

  await pressControl('Retake photo');

  expect(await screen.findByText('Move back')).toBeOnTheScreen();
});

describe('usual light', () => {
  async function scanAndReopen(nextLevel: number) {
    fixture.capture.faceDetector.detectFaces.mockResolvedValue([DISTANT_FACE]);
    await openCamera(fixture);
    await pressControl('Take photo');
    fixture.capture.scene.frame = createLitFrame(nextLevel);
    await flushUpdates(() => router.replace('/scan'));
    await advanceTime(200);
  }

  test('is confirmed when it matches the last scan', async () => {
    await scanAndReopen(160);

    expect(screen.getByText('Same light as usual')).toBeOnTheScreen();
  });

  test('is not learned from a refused photo', async () => {
    fixture.scanResponse = { data: { id: 'scan-1', status: 'failed', errorCode: 'haze' } };

    await scanAndReopen(160);

    expect(screen.queryByText(/usual/)).toBeNull();
  });

  test('gives advice when it differs, and does not block the scan', async () => {
    await scanAndReopen(120);
    expect(screen.getByText('Darker than usual. Add some light.')).toBeOnTheScreen();

    fixture.capture.faceDetector.detectFaces.mockResolvedValue([createFace()]);
    await advanceTime(1200);

    expect(fixture.capture.session.takePhoto).toHaveBeenCalledTimes(2);
  });
});
