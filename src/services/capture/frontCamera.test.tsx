import { act, render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  FULL_SIZE,
  nativeCamera,
  resetNativeCamera,
  type CameraFault,
} from '@test-support/nativeCamera';

import { createFrontCamera } from './frontCamera';
import type { CameraProfile, CameraSession } from './types';

jest.mock('expo-camera', () => jest.requireActual('@test-support/nativeCamera'));
jest.mock('expo-image-manipulator', () => jest.requireActual('@test-support/nativeCamera'));
jest.useFakeTimers();

const KNOWN_PROFILE = { optics: { photoWidth: 3024, focalLengthMm: 25 }, canChangeSize: true };
const NEW_PROFILE = { optics: null, canChangeSize: true };
/** The time after which the screen gives up on the camera. */
const SCREEN_TIMEOUT_MS = 20_000;
const STEP_MS = 50;

beforeEach(resetNativeCamera);
afterEach(() => jest.restoreAllMocks());

/** Advances in steps, so that React renders between the session's timers. */
async function waitForResult<Result>(startTask: () => Promise<Result>): Promise<Result> {
  let task!: Promise<Result>;
  let isSettled = false;
  await act(async () => {
    task = startTask();
    void Promise.allSettled([task]).then(() => (isSettled = true));
  });
  for (let timeMs = 0; !isSettled; timeMs += STEP_MS) {
    if (timeMs > SCREEN_TIMEOUT_MS) throw new Error('The task did not settle.');
    await act(() => jest.advanceTimersByTimeAsync(STEP_MS));
  }
  return task;
}

async function openCamera(profile: CameraProfile = KNOWN_PROFILE) {
  const deleteTemporaryFile = jest.fn(async (_uri: string) => undefined);
  const { Preview } = createFrontCamera({ deleteTemporaryFile });
  const handlers = { onProfileChange: jest.fn(), onReady: jest.fn(), onError: jest.fn() };
  const { unmount } = render(<Preview profile={profile} {...handlers} />);
  const session = await waitForResult(
    () => new Promise<CameraSession>((resolve) => handlers.onReady.mockImplementation(resolve)),
  );

  async function sampleFrame() {
    await waitForResult(() => session.sampleFrame());
    return nativeCamera.captures.at(-1)!;
  }

  async function takePhoto(isFlashEnabled = true) {
    const photo = await waitForResult(() => session.takePhoto(isFlashEnabled));
    return { ...photo, ...nativeCamera.captures.find(({ uri }) => uri === photo.uri)! };
  }

  return { ...handlers, session, deleteTemporaryFile, sampleFrame, takePhoto, unmount };
}

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', platform));

  it('samples without a flash or a sound', async () => {
    const camera = await openCamera();

    expect(await camera.sampleFrame()).toMatchObject({
      flash: 'off',
      options: { shutterSound: false },
    });
  });

  it('takes a full-size photo with the screen flash', async () => {
    const camera = await openCamera();

    expect(await camera.takePhoto()).toMatchObject({
      size: FULL_SIZE,
      flash: 'screen',
      isFlashUsed: true,
    });
  });

  it('takes a photo without the flash if it is disabled', async () => {
    const camera = await openCamera();

    expect(await camera.takePhoto(false)).toMatchObject({ flash: 'off', isFlashUsed: false });
  });

  it('turns the flash off for a sample that follows a photo', async () => {
    const camera = await openCamera();
    await camera.takePhoto();

    expect((await camera.sampleFrame()).flash).toBe('off');
  });

  it.each([true, false])(
    'lets the exposure settle before a photo with flash %s',
    async (isFlashEnabled) => {
      const camera = await openCamera();
      await camera.sampleFrame();

      expect((await camera.takePhoto(isFlashEnabled)).idleDurationMs).toBeGreaterThanOrEqual(700);
    },
  );

  it('takes a photo that is requested during a sample', async () => {
    const camera = await openCamera();

    void camera.session.sampleFrame();

    expect((await camera.takePhoto()).size).toBe(FULL_SIZE);
  });

  it('releases every native object of a sample', async () => {
    await (await openCamera()).sampleFrame();

    expect(nativeCamera.liveObjects.size).toBe(0);
  });

  it.each<CameraFault>(['hangsWithFlash', 'rejectsFlash'])(
    'takes a full-size photo without the flash from a camera that %s',
    async (fault) => {
      nativeCamera.faults = [fault];
      const camera = await openCamera();

      expect(await camera.takePhoto()).toMatchObject({
        size: FULL_SIZE,
        flash: 'off',
        isFlashUsed: false,
      });
    },
  );

  it('samples again after a sample that never ends', async () => {
    const camera = await openCamera();
    nativeCamera.faults = ['hangsOnce'];
    await expect(camera.sampleFrame()).rejects.toThrow('did not settle');

    expect(await camera.sampleFrame()).toMatchObject({ flash: 'off' });
  });

  it('takes a second photo after one without the flash that never ends', async () => {
    const camera = await openCamera();
    nativeCamera.faults = ['hangsOnce'];
    await expect(camera.takePhoto(false)).rejects.toThrow('did not settle');

    expect((await camera.takePhoto(false)).size).toBe(FULL_SIZE);
  });

  it('samples after a measuring picture that never ends', async () => {
    nativeCamera.faults = ['hangsOnce'];

    const camera = await openCamera(NEW_PROFILE);

    expect((await camera.sampleFrame()).size).toBe(FULL_SIZE);
  });

  it('measures an unknown camera and deletes that picture', async () => {
    const camera = await openCamera(NEW_PROFILE);

    expect(camera.onProfileChange.mock.calls).toEqual([[{ optics: KNOWN_PROFILE.optics }]]);
    expect(camera.deleteTemporaryFile.mock.calls).toEqual([['capture-0.jpg']]);
  });

  it.each([0, 4, 14])('ignores a stated focal length of %d mm', async (focalLengthMm) => {
    nativeCamera.focalLengthMm = focalLengthMm;

    const camera = await openCamera(NEW_PROFILE);

    expect(camera.onProfileChange.mock.lastCall[0].optics.focalLengthMm).toBeNull();
  });
});

it('keeps the photo preset on iOS', async () => {
  const camera = await openCamera();

  expect((await camera.sampleFrame()).size).toBe(FULL_SIZE);
});

describe('size changes on Android', () => {
  const SIZE_FAULTS: CameraFault[] = [
    'ignoresSize',
    'ignoresFullSize',
    'staysSmall',
    'failsRebind',
  ];

  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  it('samples at the smallest sharp size of the same shape', async () => {
    const camera = await openCamera();

    expect((await camera.sampleFrame()).size).toBe('1440x1080');
  });

  it('keeps one session through every rebind', async () => {
    const camera = await openCamera();

    await camera.takePhoto();

    expect(camera.onReady).toHaveBeenCalledTimes(1);
  });

  it.each(SIZE_FAULTS)('gets a full-size photo from a camera that %s', async (fault) => {
    nativeCamera.faults = [fault];
    const camera = await openCamera();

    expect(await camera.takePhoto()).toMatchObject({ size: FULL_SIZE, flash: 'screen' });
    expect(camera.onError).not.toHaveBeenCalled();
  });

  it.each(SIZE_FAULTS)('remembers a camera that %s', async (fault) => {
    nativeCamera.faults = [fault];
    const camera = await openCamera();

    await camera.takePhoto();

    expect(camera.onProfileChange.mock.calls).toEqual([[{ canChangeSize: false }]]);
  });

  it('gets a full-size photo from a camera that answers neither change', async () => {
    nativeCamera.faults = ['ignoresFullSize', 'hangsWithFlash'];
    const camera = await openCamera();

    expect((await camera.takePhoto()).size).toBe(FULL_SIZE);
  });

  it('deletes a photo that came back small', async () => {
    nativeCamera.faults = ['staysSmall'];
    const camera = await openCamera();

    await camera.takePhoto();

    expect(camera.deleteTemporaryFile.mock.calls).toEqual([['capture-0.jpg']]);
  });

  it('samples at full size after a small sample that never ends', async () => {
    nativeCamera.faults = ['hangsWhenSmall'];
    const camera = await openCamera();
    await expect(camera.sampleFrame()).rejects.toThrow('did not settle');

    expect((await camera.sampleFrame()).size).toBe(FULL_SIZE);
  });

  it('samples at full size after a failed change', async () => {
    const camera = await openCamera({ ...KNOWN_PROFILE, canChangeSize: false });

    expect((await camera.sampleFrame()).size).toBe(FULL_SIZE);
  });

  it('does not count closing the screen as a failed change', async () => {
    const camera = await openCamera();

    camera.unmount();

    await expect(camera.takePhoto()).rejects.toThrow('unmounted');
    expect(camera.onProfileChange).not.toHaveBeenCalled();
  });
});
