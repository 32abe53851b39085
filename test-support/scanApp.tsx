import { Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { AppState, Text } from 'react-native';

import { Button } from '@/components/ui';
import { PhotoRecoveryHost } from '@/features/photoRecovery/PhotoRecoveryHost';
import { CaptureQueueSync } from '@/features/scan/CaptureQueueSync';
import { PendingCaptures } from '@/features/scan/PendingCaptures';
import { ScanScreen } from '@/features/scan/ScanScreen';
import { CaptureStatusScreen } from '@/features/scan/status/CaptureStatusScreen';
import { useStartScan } from '@/features/scan/useStartScan';
import type { Photo } from '@/services/photoPicker';

import { launchTestApp } from './app';
import { createFakeCapture } from './capture';
import { buildEntitlement } from './entitlements';
import { flushUpdates, pressControl } from './interactions';
import type { MockResponse } from './server';

/** A test can change these values at any time. */
export interface ScanFixture {
  capture: ReturnType<typeof createFakeCapture>;
  libraryPhoto: Photo;
  scanResponse: MockResponse;
}

export function createScanFixture(): ScanFixture {
  return {
    capture: createFakeCapture(),
    libraryPhoto: { uri: 'library.jpg', width: 3024, height: 4032 },
    scanResponse: { data: { id: 'scan-1', status: 'ready' } },
  };
}

function Home() {
  return (
    <>
      <Button label="Scan" onPress={useStartScan()} />
      <PendingCaptures />
    </>
  );
}

export async function launchScanApp(fixture: ScanFixture) {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockClear();
  const profile = { voicePrompts: true };
  const app = await launchTestApp({
    services: {
      ...fixture.capture,
      photoPicker: { pickPhoto: async () => ({ status: 'picked', photo: fixture.libraryPhoto }) },
    },
    handleRequest({ url, data }) {
      if (url === '/entitlement') return { data: buildEntitlement('free') };
      if (url !== '/profile') return fixture.scanResponse;
      if (data) Object.assign(profile, JSON.parse(data));
      return { data: { ...profile } };
    },
  });
  const routes = {
    _layout: () => (
      <>
        <Stack />
        <CaptureQueueSync />
        <PhotoRecoveryHost />
      </>
    ),
    index: Home,
    'scan/index': ScanScreen,
    'scan/[captureId]': CaptureStatusScreen,
    'report/[id]': () => <Text>Report</Text>,
  };
  renderRouter(routes, { wrapper: app.wrapper });
  await flushUpdates();
  return app;
}

export async function openScan(fixture: ScanFixture) {
  const app = await launchScanApp(fixture);
  await pressControl('Scan');
  return app;
}

export async function openCamera(fixture: ScanFixture) {
  const app = await openScan(fixture);
  await pressControl('Start scan');
  await flushUpdates();
  await flushUpdates();
  return app;
}
