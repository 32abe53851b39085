import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { AxiosProgressEvent, InternalAxiosRequestConfig } from 'axios';

import { api } from '@/api/generated/api';
import type { FileStore } from '@/services/fileStore';
import { connectivityChanged } from '@/state/device';
import { startSession } from '@/state/session';
import { launchTestApp } from '@test-support/app';
import { advanceTime, setAppState } from '@test-support/interactions';
import type { MockResponse, RequestHandler } from '@test-support/server';
import { createTestServices } from '@test-support/services';

import { selectCaptures } from './captureQueueSlice';
import { CaptureQueueSync } from './CaptureQueueSync';
import { PendingCaptures } from './PendingCaptures';
import { queueCapture } from './queue/captureFiles';

const ANALYSING = { data: { id: 'scan-1', status: 'analysing' } };
const READY = { data: { id: 'scan-1', status: 'ready' } };

let fileStore: FileStore;
let responses: {
  upload: MockResponse | RequestHandler;
  poll: MockResponse | RequestHandler;
  discard: MockResponse;
};
let uploadedKeys: unknown[];

jest.useFakeTimers();

beforeEach(() => {
  fileStore = createTestServices().fileStore;
  responses = { upload: ANALYSING, poll: READY, discard: { status: 204 } };
  uploadedKeys = [];
});

async function launchApp(userId?: string) {
  const { store, listRequests, wrapper } = await launchTestApp({
    userId,
    services: { fileStore },
    handleRequest(request) {
      if (request.method === 'delete') return responses.discard;
      if (request.method !== 'post') {
        return typeof responses.poll === 'function' ? responses.poll(request) : responses.poll;
      }
      uploadedKeys.push(request.headers['Idempotency-Key']);
      return typeof responses.upload === 'function' ? responses.upload(request) : responses.upload;
    },
  });
  const { unmount } = render(
    <>
      <CaptureQueueSync />
      <PendingCaptures />
    </>,
    { wrapper },
  );
  await advanceTime(0);

  async function takePhoto() {
    await act(() => store.dispatch(queueCapture('photo.jpg')));
    await advanceTime(0);
    return selectCaptures(store.getState()).at(-1)!;
  }

  const setIsOnline = (isOnline: boolean) =>
    act(async () => store.dispatch(connectivityChanged(isOnline)));
  return { store, listRequests, takePhoto, setIsOnline, unmount };
}

const isPhotoStored = async ({ filePath }: { filePath: string }) =>
  (await fileStore.getFileUri('captures', filePath)) !== null;

async function discardPhoto() {
  fireEvent.press(screen.getByRole('button', { name: 'Discard photo' }));
  fireEvent.press(screen.getByRole('button', { name: 'Discard' }));
  await advanceTime(0);
}

/** Simulates a server that never answers. */
function waitForAbort({ signal }: InternalAxiosRequestConfig): Promise<MockResponse> {
  return new Promise((resolve) =>
    signal?.addEventListener?.('abort', () => resolve('unreachable')),
  );
}

it('keeps the photo until its scan ends', async () => {
  const capture = await (await launchApp()).takePhoto();
  expect(await isPhotoStored(capture)).toBe(true);

  await advanceTime(500);

  expect(screen.getByText('Your report is ready')).toBeOnTheScreen();
  expect(await isPhotoStored(capture)).toBe(false);
});

it('opens the report that the last poll returned without another request', async () => {
  const { store, listRequests, takePhoto } = await launchApp();
  await takePhoto();
  await advanceTime(100);

  const { data } = await act(() =>
    store.dispatch(api.endpoints.getScan.initiate({ scanId: 'scan-1' })),
  );

  expect(data).toEqual(READY.data);
  expect(listRequests('GET /scans/scan-1')).toHaveLength(1);
});

it.each([
  { responseDelayMs: 0, expectedPollCount: 5 },
  { responseDelayMs: 500, expectedPollCount: 4 },
])(
  'polls $expectedPollCount times in two seconds if each poll takes $responseDelayMs ms',
  async ({ responseDelayMs, expectedPollCount }) => {
    responses.poll = () =>
      new Promise((resolve) => setTimeout(() => resolve(ANALYSING), responseDelayMs));
    const { listRequests, takePhoto } = await launchApp();

    await takePhoto();
    await advanceTime(2000);

    expect(listRequests('GET /scans/scan-1')).toHaveLength(expectedPollCount);
  },
);

it('removes the notice of an unseen report when a new photo is taken', async () => {
  const { takePhoto } = await launchApp();
  await takePhoto();
  await advanceTime(500);

  await takePhoto();
  await advanceTime(500);

  expect(screen.getAllByText('Your report is ready')).toHaveLength(1);
});

it('shows the retake reason of a failed scan', async () => {
  responses.poll = { data: { id: 'scan-1', status: 'failed', errorCode: 'blur' } };

  await (await launchApp()).takePhoto();
  await advanceTime(500);

  expect(screen.getByText('A little blurry')).toBeOnTheScreen();
});

it('sends a capture after a restart, under the same idempotency key', async () => {
  responses.upload = 'unreachable';
  const app = await launchApp();
  const capture = await app.takePhoto();
  app.unmount();

  responses.upload = READY;
  await launchApp();
  await advanceTime(60_000);

  expect(uploadedKeys).toEqual([capture.id, capture.id]);
});

it('resumes polling after a restart, without another upload', async () => {
  const app = await launchApp();
  await app.takePhoto();
  app.unmount();

  await launchApp();

  expect(screen.getByText('Your report is ready')).toBeOnTheScreen();
  expect(uploadedKeys).toHaveLength(1);
});

it('sends at once when the network returns', async () => {
  responses.upload = 'unreachable';
  const app = await launchApp();
  await app.setIsOnline(false);
  await app.takePhoto();

  responses.upload = READY;
  await app.setIsOnline(true);
  await advanceTime(0);

  expect(screen.getByText('Your report is ready')).toBeOnTheScreen();
});

it('sends at once when the app returns to the foreground', async () => {
  responses.upload = 'unreachable';
  await (await launchApp()).takePhoto();
  await setAppState('background');

  responses.upload = READY;
  await setAppState('active');

  expect(screen.getByText('Your report is ready')).toBeOnTheScreen();
});

it('leaves a capture queued after 20 s without upload progress', async () => {
  responses.upload = waitForAbort;
  await (await launchApp()).takePhoto();

  await advanceTime(20_000);

  expect(screen.getByText('Scan waiting to send')).toBeOnTheScreen();
});

it('completes a slow upload that keeps progressing', async () => {
  responses.upload = async ({ onUploadProgress, timeout }) => {
    for (let percent = 10; percent <= 100; percent += 10) {
      await new Promise((resolve) => setTimeout(resolve, 15_000));
      onUploadProgress?.({ progress: percent / 100 } as AxiosProgressEvent);
    }
    return timeout ? 'timeout' : READY;
  };
  await (await launchApp()).takePhoto();

  await advanceTime(150_000);

  expect(screen.getByText('Your report is ready')).toBeOnTheScreen();
});

it('aborts the upload of a discarded capture', async () => {
  const handleUpload = jest.fn(waitForAbort);
  responses.upload = handleUpload;
  await (await launchApp()).takePhoto();

  await discardPhoto();

  expect(handleUpload.mock.lastCall?.[0].signal?.aborted).toBe(true);
});

it('does not resend an upload as an account that signs in during it', async () => {
  responses.upload = waitForAbort;
  const app = await launchApp();
  await app.takePhoto();

  await act(() => app.store.dispatch(startSession({ token: 'token-2', userId: 'user-2' })));
  await advanceTime(60_000);

  expect(uploadedKeys).toHaveLength(1);
});

it('sends a capture only after the one before it has ended', async () => {
  const app = await launchApp();
  const [first, second] = [await app.takePhoto(), await app.takePhoto()];
  expect(uploadedKeys).toEqual([first.id]);

  await advanceTime(500);

  expect(uploadedKeys).toEqual([first.id, second.id]);
});

it.each<MockResponse>([
  'timeout',
  { status: 400 },
  { status: 409 },
  { status: 429 },
  { status: 503 },
])('leaves a capture queued after %j', async (response) => {
  responses.upload = response;

  const capture = await (await launchApp()).takePhoto();

  expect(screen.getByText('Scan waiting to send')).toBeOnTheScreen();
  expect(await isPhotoStored(capture)).toBe(true);
});

it('keeps a capture through a 401 and the next sign-in', async () => {
  responses.upload = { status: 401 };
  const app = await launchApp();
  await app.takePhoto();
  app.unmount();

  responses.upload = READY;
  await launchApp();

  expect(screen.getByText('Your report is ready')).toBeOnTheScreen();
});

it.each([
  [402, 'quota_exceeded', 'That day already has a scan'],
  [413, 'file_too_large', 'That photo is too large'],
  [422, 'capture_expired', 'That photo waited too long'],
])('fails a capture and deletes its photo after %d %s', async (status, code, expectedReason) => {
  responses.upload = { status, data: { code } };

  const capture = await (await launchApp()).takePhoto();

  expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  expect(await isPhotoStored(capture)).toBe(false);
});

it('retries no sooner than Retry-After', async () => {
  responses.upload = { status: 429, headers: { 'retry-after': '30' } };
  await (await launchApp()).takePhoto();

  await advanceTime(29_000);
  expect(uploadedKeys).toHaveLength(1);
  await advanceTime(1000);
  expect(uploadedKeys).toHaveLength(2);
});

it('tells the user if the system purged a queued photo', async () => {
  responses.upload = 'unreachable';
  const capture = await (await launchApp()).takePhoto();

  await fileStore.deleteFile('captures', capture.filePath);
  await advanceTime(2000);

  expect(screen.getByText('That photo is no longer here')).toBeOnTheScreen();
});

it('deletes a discarded capture and never sends it again', async () => {
  responses.upload = 'unreachable';
  const capture = await (await launchApp()).takePhoto();

  await discardPhoto();
  await advanceTime(60_000);

  expect(await isPhotoStored(capture)).toBe(false);
  expect(uploadedKeys).toHaveLength(1);
});

it("neither shows nor sends another account's capture", async () => {
  responses.upload = 'unreachable';
  const app = await launchApp();
  await app.takePhoto();
  app.unmount();

  await launchApp('user-2');

  expect(screen.queryByText('Scan waiting to send')).toBeNull();
  expect(uploadedKeys).toHaveLength(1);
});

describe('a capture that is discarded after a lost response', () => {
  async function discardOffline() {
    responses.upload = responses.discard = 'unreachable';
    const app = await launchApp();
    const capture = await app.takePhoto();
    await discardPhoto();
    return { app, capture };
  }

  it('disappears at once', async () => {
    await discardOffline();

    expect(screen.queryByText('Scan waiting to send')).toBeNull();
  });

  it('is withdrawn from the server once, after a restart too', async () => {
    const { app, capture } = await discardOffline();
    app.unmount();

    responses.discard = { status: 204 };
    const { listRequests } = await launchApp();
    await advanceTime(60_000);

    expect(listRequests(`DELETE /scans/uploads/${capture.id}`)).toHaveLength(1);
  });

  it('is withdrawn before the next capture needs its quota', async () => {
    const { app } = await discardOffline();
    responses.upload = READY;
    await app.takePhoto();
    expect(uploadedKeys).toHaveLength(1);

    responses.discard = { status: 204 };
    await advanceTime(2000);

    expect(await screen.findByText('Your report is ready')).toBeOnTheScreen();
  });
});
