import { Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import type { Scan } from '@/api/generated/api';
import { KeepScanPhotosRow } from '@/features/report/photos/KeepScanPhotosRow';
import { adoptScanPhoto } from '@/features/report/photos/scanPhotoFiles';
import { ScanPhotoSync } from '@/features/report/photos/ScanPhotoSync';
import { ReportScreen } from '@/features/report/ReportScreen';
import { ScanComparisonScreen } from '@/features/report/ScanComparisonScreen';
import { ZoneDetailScreen } from '@/features/report/ZoneDetailScreen';
import type { FileStore } from '@/services/fileStore';

import { launchTestApp } from './app';
import { FINDINGS } from './reports';
import { getRouteKey, type MockResponse } from './server';

const ROUTES = {
  _layout: () => (
    <>
      <Stack />
      <ScanPhotoSync />
    </>
  ),
  index: KeepScanPhotosRow,
  'report/[id]/index': ReportScreen,
  'report/[id]/[zone]': ZoneDetailScreen,
  'compare-scans': ScanComparisonScreen,
};

interface ReportAppOptions {
  scans: Scan[];
  initialUrl?: string;
  /** By route key. */
  responses?: Record<string, MockResponse>;
  /** That of an earlier launch, to act as a restart. */
  fileStore?: FileStore;
  userId?: string | null;
}

/** Renders the report's screens. The index route holds the Settings row for scan photos. */
export async function renderReportApp(options: ReportAppOptions) {
  const { scans, initialUrl = '/', fileStore, userId } = options;
  const responses: Record<string, MockResponse> = {};
  for (const scan of scans) {
    responses[`GET /scans/${scan.id}`] = { data: scan };
    responses[`GET /scans/${scan.id}/findings`] = { data: FINDINGS };
  }
  Object.assign(responses, options.responses);
  const app = await launchTestApp({
    userId,
    services: fileStore && { fileStore },
    handleRequest: (request) =>
      responses[getRouteKey(request)] ??
      (request.method === 'delete' ? { status: 204 } : 'unreachable'),
  });
  renderRouter(ROUTES, { wrapper: app.wrapper, initialUrl });
  await flushEffects();

  async function addPhoto({ id: scanId, capturedAt }: Scan) {
    const photo = { scanId, capturedAt, photoUri: `file:///${scanId}.jpg`, isMirrored: false };
    await act(() => app.store.dispatch(adoptScanPhoto(photo)));
    await flushEffects();
  }

  return { ...app, responses, addPhoto };
}

export function flushEffects(): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(100));
}

/** Gives each photo viewer the size that it needs to draw. */
export async function layOutPhotos(): Promise<void> {
  for (const viewer of await screen.findAllByTestId('photo-viewer')) {
    fireEvent(viewer, 'layout', { nativeEvent: { layout: { width: 350, height: 350 } } });
  }
}
