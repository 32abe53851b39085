import { addHours } from 'date-fns/addHours';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { api } from '@/api/generated/api';
import { endSession, eraseDeviceData } from '@/state/session';
import { TEST_USER_ID } from '@test-support/app';
import { flushEffects, renderReportApp } from '@test-support/reportApp';
import { buildReadyScan } from '@test-support/reports';

import { earlierPhotosRemoved } from './scanPhotosSlice';

const SCAN = { ...buildReadyScan(), capturedAt: new Date().toISOString() };
const FINDINGS_PATH = `/scans/${SCAN.id}/findings`;
const NOT_FOUND = { status: 404, data: { code: 'not_found' } };
const NO_FILES = { recent: 0, kept: 0 };
/** A face crop and its overlay. */
const RECENT_PHOTO = { recent: 2, kept: 0 };
const KEPT_PHOTO = { recent: 0, kept: 2 };

type App = Awaited<ReturnType<typeof renderReportApp>>;

async function countFiles({ services: { fileStore } }: App) {
  await flushEffects();
  return {
    recent: (await fileStore.listFiles('recentScanPhotos')).length,
    kept: (await fileStore.listFiles('keptScanPhotos')).length,
  };
}

async function launchWithPhoto({ isKeeping = false, responses = {} } = {}) {
  const app = await renderReportApp({ scans: [SCAN], responses });
  if (isKeeping) fireEvent.press(screen.getByRole('switch'));
  await app.addPhoto(SCAN);
  return app;
}

async function relaunchAfter(hourCount: number, app: App, options = {}) {
  screen.unmount();
  jest.setSystemTime(addHours(SCAN.capturedAt, hourCount));
  return renderReportApp({ scans: [SCAN], fileStore: app.services.fileStore, ...options });
}

async function openReport() {
  act(() => router.navigate(`/report/${SCAN.id}`));
  await flushEffects();
}

afterEach(() => jest.useRealTimers());

describe('without the opt-in', () => {
  test('the uploaded photo is replaced by a face crop and its overlay', async () => {
    expect(await countFiles(await launchWithPhoto())).toEqual(RECENT_PHOTO);
  });

  test('leaving the report deletes the photo', async () => {
    const app = await launchWithPhoto();
    await openReport();

    act(() => router.back());

    expect(await countFiles(app)).toEqual(NO_FILES);
  });

  test('a visit to Zone detail keeps the photo', async () => {
    const app = await launchWithPhoto();
    await openReport();

    act(() => router.navigate(`/report/${SCAN.id}/nose`));
    act(() => router.back());

    expect(await countFiles(app)).toEqual(RECENT_PHOTO);
  });

  test.each([
    [23, RECENT_PHOTO],
    [24, NO_FILES],
    [-48, NO_FILES],
  ])('a launch after %d hours leaves %j', async (hourCount, expectedCounts) => {
    const app = await relaunchAfter(hourCount, await launchWithPhoto());

    expect(await countFiles(app)).toEqual(expectedCounts);
  });

  test('signing out deletes the photo', async () => {
    const app = await launchWithPhoto();

    await act(() => app.store.dispatch(endSession()));

    expect(await countFiles(app)).toEqual(NO_FILES);
  });

  test('the offer is not repeated on a later report', async () => {
    const app = await launchWithPhoto();
    await openReport();
    expect(screen.getByText('Keep my photos')).toBeOnTheScreen();
    act(() => router.back());

    await app.addPhoto(SCAN);
    await openReport();

    expect(screen.queryByText('Keep my photos')).toBeNull();
  });
});

describe('with the opt-in', () => {
  test("accepting the offer keeps that report's photo", async () => {
    const app = await launchWithPhoto();
    await openReport();

    fireEvent.press(screen.getByText('Keep my photos'));
    act(() => router.back());

    expect(await countFiles(app)).toEqual(KEPT_PHOTO);
  });

  test.each([TEST_USER_ID, 'user-2'])('a launch by %s days later keeps it', async (userId) => {
    const app = await relaunchAfter(72, await launchWithPhoto({ isKeeping: true }), { userId });

    expect(await countFiles(app)).toEqual(KEPT_PHOTO);
  });

  test('signing out keeps the photo', async () => {
    const app = await launchWithPhoto({ isKeeping: true });

    await act(() => app.store.dispatch(endSession()));

    expect(await countFiles(app)).toEqual(KEPT_PHOTO);
  });

  test('Settings shows the space used and what the backup includes', async () => {
    await launchWithPhoto({ isKeeping: true });

    expect(screen.getByText(/^1 photo uses [\d.]+ MB\. Your phone's backup/)).toBeOnTheScreen();
  });

  test('turning it off deletes the photo', async () => {
    const app = await launchWithPhoto({ isKeeping: true });

    fireEvent.press(screen.getByRole('switch'));
    fireEvent.press(await screen.findByText('Turn off and delete'));

    expect(await countFiles(app)).toEqual(NO_FILES);
  });

  test.each([
    ['the scan', () => api.endpoints.deleteScan.initiate({ scanId: SCAN.id })],
    ['the history', () => api.endpoints.deleteHistory.initiate()],
    ['the history elsewhere', () => earlierPhotosRemoved(addHours(SCAN.capturedAt, 1).toJSON())],
    ['the account', () => eraseDeviceData(TEST_USER_ID)],
  ])('deleting %s deletes the photo', async (_, createAction) => {
    const app = await launchWithPhoto({ isKeeping: true });

    await act(async () => app.store.dispatch(createAction() as never));

    expect(await countFiles(app)).toEqual(NO_FILES);
  });

  test('a photo that is newer than the deletion of the history stays', async () => {
    const app = await launchWithPhoto({ isKeeping: true });

    act(() => app.store.dispatch(earlierPhotosRemoved(addHours(SCAN.capturedAt, -1).toJSON())));

    expect(await countFiles(app)).toEqual(KEPT_PHOTO);
  });

  test.each([
    ['deletes the photo of a scan that another phone deleted', { data: [] }, NO_FILES],
    ['keeps the photo of a listed scan', { data: [SCAN.id] }, KEPT_PHOTO],
    ['keeps the photo if the list of scans fails', { status: 500 }, KEPT_PHOTO],
    ['keeps the photo if the response is no list', { data: '<html>' }, KEPT_PHOTO],
  ])('a launch %s', async (_, response, expectedCounts) => {
    const responses = { 'GET /scans/ids': response };

    const app = await relaunchAfter(1, await launchWithPhoto({ isKeeping: true }), { responses });

    expect(await countFiles(app)).toEqual(expectedCounts);
  });

  test('opening a report that another phone deleted deletes the photo', async () => {
    const responses = { [`GET /scans/${SCAN.id}`]: NOT_FOUND };
    const app = await launchWithPhoto({ isKeeping: true, responses });

    await openReport();

    expect(await countFiles(app)).toEqual(NO_FILES);
  });
});

describe("the server's findings", () => {
  test('are deleted once the phone has stored them', async () => {
    const app = await launchWithPhoto();

    expect(app.listRequests(`DELETE ${FINDINGS_PATH}`)).toHaveLength(1);
  });

  test('stay if the phone could not store them', async () => {
    const app = await renderReportApp({ scans: [SCAN] });
    jest.spyOn(app.services.fileStore, 'storeText').mockRejectedValue(new Error('Disk full'));

    await app.addPhoto(SCAN);

    expect(app.listRequests(`DELETE ${FINDINGS_PATH}`)).toEqual([]);
  });

  test('take the uncropped photo with them when they expire', async () => {
    const responses = { [`GET ${FINDINGS_PATH}`]: NOT_FOUND };

    expect(await countFiles(await launchWithPhoto({ isKeeping: true, responses }))).toEqual(
      NO_FILES,
    );
  });
});
