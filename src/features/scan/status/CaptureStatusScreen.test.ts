import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, flushUpdates, pressControl } from '@test-support/interactions';
import { createScanFixture, openCamera, type ScanFixture } from '@test-support/scanApp';
import type { MockResponse } from '@test-support/server';

import { selectCaptures } from '../captureQueueSlice';

let fixture: ScanFixture;

beforeEach(() => {
  fixture = createScanFixture();
});

async function takePhoto(response: MockResponse) {
  fixture.scanResponse = response;
  const app = await openCamera(fixture);
  await pressControl('Take photo');
  await flushUpdates();
  return app;
}

test('leads from a retake reason straight to the camera', async () => {
  await takePhoto({ data: { id: 'scan-1', status: 'failed', errorCode: 'too_dark' } });
  expect(screen.getByText('A little too dark')).toBeOnTheScreen();

  await pressControl('Retake photo');

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});

test('uploads again at once when the user asks', async () => {
  await takePhoto('unreachable');

  fixture.scanResponse = { data: { id: 'scan-1', status: 'ready' } };
  await pressControl('Try again');

  expect(screen.getByText('Report')).toBeOnTheScreen();
});

test('says when the server becomes unreachable during the analysis', async () => {
  await takePhoto({ data: { id: 'scan-1', status: 'analysing' } });

  fixture.scanResponse = 'unreachable';
  await advanceTime(500);

  expect(screen.getByText("Can't connect")).toBeOnTheScreen();
});

test('lists a report on Home from leaving Analysing until it is opened', async () => {
  const { store } = await takePhoto({ data: { id: 'scan-1', status: 'analysing' } });
  await pressControl('Close');
  fixture.scanResponse = { data: { id: 'scan-1', status: 'ready' } };
  await advanceTime(500);

  fireEvent.press(screen.getByText('Your report is ready'));
  await flushUpdates();

  expect(screen.getByText('Report')).toBeOnTheScreen();
  expect(selectCaptures(store.getState())).toEqual([]);
});

test('lets a free user queue only one capture a day', async () => {
  const { store } = await takePhoto('unreachable');
  await pressControl('Done');

  await pressControl('Scan');

  expect(store.getState().upgrade.exhaustedAllowance).toMatchObject({ resource: 'scan' });
  expect(screen.queryByText('Face scan')).toBeNull();
});
