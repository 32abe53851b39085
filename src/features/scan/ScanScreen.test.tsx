import { act, fireEvent, screen } from '@testing-library/react-native';
import { Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { AppState, Text } from 'react-native';

import { Button } from '@/components/ui';
import type { Photo } from '@/services/photoPicker';
import { launchTestApp } from '@test-support/app';
import { createFace, createFakeCapture, setAppState } from '@test-support/capture';
import { buildEntitlement } from '@test-support/entitlements';
import type { MockResponse } from '@test-support/server';

import { selectCaptures } from './captureQueueSlice';
import { CaptureQueueSync } from './CaptureQueueSync';
import { PendingCaptures } from './PendingCaptures';
import { ScanScreen } from './ScanScreen';
import { CaptureStatusScreen } from './status/CaptureStatusScreen';
import { useStartScan } from './useStartScan';

const DISTANT_FACE = createFace({ eyeDistance: 70 });

let capture: ReturnType<typeof createFakeCapture>;
let libraryPhoto: Photo;
let scanResponse: MockResponse;

beforeEach(() => {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockClear();
  capture = createFakeCapture();
  libraryPhoto = { uri: 'library.jpg', width: 3024, height: 4032 };
  scanResponse = { data: { id: 'scan-1', status: 'ready' } };
});

const advanceTime = (durationMs = 50) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

function Home() {
  return (
    <>
      <Button label="Scan" onPress={useStartScan()} />
      <PendingCaptures />
    </>
  );
}

async function openScan() {
  const profile = { voicePrompts: true };
  const app = await launchTestApp({
    services: {
      ...capture,
      photoPicker: { pickPhoto: async () => ({ status: 'picked', photo: libraryPhoto }) },
    },
    handleRequest({ url, data }) {
      if (url === '/entitlement') return { data: buildEntitlement('free') };
      if (url !== '/profile') return scanResponse;
      if (data) Object.assign(profile, JSON.parse(data));
      return { data: { ...profile } };
    },
  });
  const routes = {
    _layout: () => (
      <>
        <Stack />
        <CaptureQueueSync />
      </>
    ),
    index: Home,
    'scan/index': ScanScreen,
    'scan/[captureId]': CaptureStatusScreen,
    'report/[id]': () => <Text>Report</Text>,
  };
  renderRouter(routes, { wrapper: app.wrapper });
  await advanceTime();
  await pressButton('Scan');
  return app;
}

async function openCamera() {
  const app = await openScan();
  await pressButton('Start scan');
  await advanceTime();
  await advanceTime();
  return app;
}

describe('camera', () => {
  it('captions and speaks the instruction', async () => {
    capture.faceDetector.detectFaces.mockResolvedValue([DISTANT_FACE]);

    await openCamera();

    expect(screen.getByText('Move closer')).toBeOnTheScreen();
    expect(capture.speech.speak.mock.calls).toEqual([['Move closer.']]);
  });

  it('keeps the caption and stops the voice when muted', async () => {
    await openCamera();
    await pressButton('Mute voice prompts');
    capture.speech.speak.mockClear();

    capture.faceDetector.detectFaces.mockResolvedValue([DISTANT_FACE]);
    await advanceTime(500);
    await advanceTime();

    expect(screen.getByText('Move closer')).toBeOnTheScreen();
    expect(capture.speech.speak).not.toHaveBeenCalled();
  });

  it('announces through a screen reader instead of speaking', async () => {
    capture.screenReader.watchStatus.mockImplementation((onStatus) => {
      onStatus(true);
      return () => undefined;
    });

    await openCamera();

    expect(capture.screenReader.announce).toHaveBeenCalledWith('Bring your face into the oval.');
    expect(capture.speech.speak).not.toHaveBeenCalled();
  });

  it('takes one photo after the hold and opens its report', async () => {
    capture.faceDetector.detectFaces.mockResolvedValue([createFace()]);
    await openCamera();
    expect(capture.session.takePhoto).not.toHaveBeenCalled();

    await advanceTime(1100);
    await advanceTime();

    expect(screen.getByText('Report')).toBeOnTheScreen();
    expect(capture.session.takePhoto).toHaveBeenCalledTimes(1);
  });

  it('falls back to the shutter when the detector fails', async () => {
    capture.faceDetector.detectFaces.mockRejectedValue(new Error());
    await openCamera();
    await advanceTime(3000);
    expect(screen.getByText('Tap the shutter')).toBeOnTheScreen();

    await pressButton('Take photo');

    expect(await screen.findByText('Report')).toBeOnTheScreen();
  });

  it('resumes guidance when a photo fails', async () => {
    capture.session.takePhoto.mockRejectedValueOnce(new Error());
    await openCamera();

    await pressButton('Take photo');

    expect(screen.getByText("That photo didn't work. Please try again.")).toBeOnTheScreen();
    expect(screen.getByText('Look into the oval')).toBeOnTheScreen();
  });

  it('offers a restart when the camera never answers', async () => {
    capture.session.takePhoto.mockReturnValue(new Promise(() => undefined));
    await openCamera();

    await pressButton('Take photo');
    await advanceTime(20_000);

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('speaks no instruction from before the tips were opened', async () => {
    await openCamera();
    await pressButton('Scan tips');
    await advanceTime(3000);
    capture.session.sampleFrame.mockReturnValue(new Promise(() => undefined));
    capture.speech.speak.mockClear();

    await pressButton('Done');

    expect(capture.speech.speak).not.toHaveBeenCalled();
  });

  it('deletes a photo that arrives after the user has left', async () => {
    capture.session.takePhoto.mockImplementation(
      () => new Promise((resolve) => setTimeout(resolve, 500, 'late.jpg')),
    );
    const { services } = await openCamera();

    await pressButton('Take photo');
    await pressButton('Close');
    await advanceTime(500);

    expect(services.fileStore.deleteTemporaryFile).toHaveBeenCalledWith('late.jpg');
  });

  it.each([
    ['in the background', () => setAppState('background')],
    ['on leaving', () => pressButton('Close')],
  ])('stops the camera, loop, voice and fill light %s', async (_, interruptScan) => {
    await openCamera();
    capture.speech.stop.mockClear();

    await interruptScan();
    capture.session.sampleFrame.mockClear();
    await advanceTime(1000);

    expect(screen.queryByTestId('camera-preview', { includeHiddenElements: true })).toBeNull();
    expect(capture.session.sampleFrame).not.toHaveBeenCalled();
    expect(capture.speech.stop).toHaveBeenCalled();
    expect(capture.fillLight.turnOff).toHaveBeenCalledTimes(1);
  });

  it('restarts on return from the background', async () => {
    await openCamera();
    await setAppState('background');

    await setAppState('active');

    expect(screen.getByText('Look into the oval')).toBeOnTheScreen();
    expect(capture.fillLight.turnOn).toHaveBeenCalledTimes(2);
  });
});

describe('permission', () => {
  beforeEach(() => {
    capture.faceCamera.getPermission.mockResolvedValue('blocked');
    capture.faceCamera.requestPermission.mockResolvedValue('blocked');
  });

  it('is requested again after a one-time grant has expired', async () => {
    capture.faceCamera.getPermission.mockResolvedValue('denied');
    capture.faceCamera.requestPermission.mockResolvedValue('granted');

    await openScan();

    expect(screen.getByRole('button', { name: 'Start scan' })).toBeOnTheScreen();
  });

  it('is not requested again on return from the system dialog', async () => {
    await openScan();

    await setAppState('background');
    await setAppState('active');

    expect(capture.faceCamera.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('explains a denial and opens the system settings', async () => {
    const { services } = await openScan();
    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();

    await pressButton('Open Settings');

    expect(services.openSystemSettings).toHaveBeenCalled();
  });

  it('continues once it is granted in the system settings', async () => {
    await openScan();
    await setAppState('background');

    capture.faceCamera.getPermission.mockResolvedValue('granted');
    await setAppState('active');

    expect(screen.getByRole('button', { name: 'Start scan' })).toBeOnTheScreen();
  });
});

describe('library photo', () => {
  it('is queued with its flip', async () => {
    scanResponse = 'unreachable';
    const { store } = await openScan();
    await pressButton('Choose a photo');

    fireEvent.press(screen.getByRole('switch', { name: 'Flip a mirrored selfie' }));
    await pressButton('Use this photo');

    expect(selectCaptures(store.getState())).toMatchObject([{ isMirrored: true }]);
  });

  it('warns when the face is too small for pores', async () => {
    capture.faceDetector.detectFaces.mockResolvedValue([createFace({ eyeDistance: 300 })]);
    await openScan();

    await pressButton('Choose a photo');

    expect(await screen.findByText('Too small to show pores well')).toBeOnTheScreen();
  });

  it('is refused before the upload if it exceeds 25 MB', async () => {
    libraryPhoto.fileSize = 30_000_000;
    await openScan();

    await pressButton('Choose a photo');

    expect(screen.getByText(/larger than 25 MB/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Use this photo' })).toBeDisabled();
  });

  it('is deleted when the user goes back', async () => {
    const { services } = await openScan();
    await pressButton('Choose a photo');

    await pressButton('Back');

    expect(services.fileStore.deleteTemporaryFile).toHaveBeenCalledWith('library.jpg');
  });
});

describe('after the photo', () => {
  async function takePhoto(response: MockResponse) {
    scanResponse = response;
    const app = await openCamera();
    await pressButton('Take photo');
    await advanceTime();
    return app;
  }

  it('leads from a retake reason straight to the camera', async () => {
    await takePhoto({ data: { id: 'scan-1', status: 'failed', errorCode: 'too_dark' } });
    expect(screen.getByText('A little too dark')).toBeOnTheScreen();

    await pressButton('Retake photo');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });

  it('uploads again at once when the user asks', async () => {
    await takePhoto('unreachable');

    scanResponse = { data: { id: 'scan-1', status: 'ready' } };
    await pressButton('Try again');

    expect(screen.getByText('Report')).toBeOnTheScreen();
  });

  it('says when the server becomes unreachable during the analysis', async () => {
    await takePhoto({ data: { id: 'scan-1', status: 'analysing' } });

    scanResponse = 'unreachable';
    await advanceTime(500);

    expect(screen.getByText("Can't connect")).toBeOnTheScreen();
  });

  it('lists a report on Home from leaving Analysing until it is opened', async () => {
    const { store } = await takePhoto({ data: { id: 'scan-1', status: 'analysing' } });
    await pressButton('Close');
    scanResponse = { data: { id: 'scan-1', status: 'ready' } };
    await advanceTime(500);

    fireEvent.press(screen.getByText('Your report is ready'));
    await advanceTime();

    expect(screen.getByText('Report')).toBeOnTheScreen();
    expect(selectCaptures(store.getState())).toEqual([]);
  });

  it('lets a free user queue only one capture a day', async () => {
    const { store } = await takePhoto('unreachable');
    await pressButton('Done');

    await pressButton('Scan');

    expect(store.getState().upgrade.exhaustedAllowance).toMatchObject({ resource: 'scan' });
    expect(screen.queryByText('Face scan')).toBeNull();
  });
});
