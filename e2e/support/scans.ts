import { expect, type Page } from '@playwright/test';

import type { PageScanSummary, Scan } from '@/api/generated/api';

import { API_URL } from './addresses';

interface ScanOptions {
  capturedAt?: Date;
  /** Varies the sample face's skin. */
  seed?: number;
  idempotencyKey?: string;
}

async function requestJson<Body>(
  token: string,
  path: string,
  form?: FormData,
  headers = {},
): Promise<Body> {
  const response = await fetch(`${API_URL}${path}`, {
    method: form ? 'POST' : 'GET',
    headers: { Authorization: `Bearer ${token}`, ...headers },
    body: form,
  });
  if (!response.ok)
    throw new Error(`${path} answered ${response.status}: ${await response.text()}`);
  return (await response.json()) as Body;
}

/** Returns a 3:4 JPEG of a centered face that is close enough for auto-capture. */
export async function fetchSampleFace(seed = 0) {
  const response = await fetch(`${API_URL}/dev/sample-face?seed=${seed}`);
  return Buffer.from(await response.arrayBuffer());
}

/** Uploads the sample face and waits for the real analyzer's report. */
export async function createReadyScan(token: string, options: ScanOptions = {}): Promise<Scan> {
  const { capturedAt = new Date(), seed, idempotencyKey = crypto.randomUUID() } = options;
  const form = new FormData();
  form.append('photo', new Blob([await fetchSampleFace(seed)]), 'face.jpg');
  form.append('capturedAt', capturedAt.toISOString());
  form.append('timeZone', 'Europe/London');
  const { id } = await requestJson<Scan>(token, '/scans', form, {
    'Idempotency-Key': idempotencyKey,
  });

  const getScan = () => requestJson<Scan>(token, `/scans/${id}`);
  await expect.poll(getScan).toMatchObject({ status: 'ready' });
  return getScan();
}

export async function listReadyScans(token: string) {
  return (await requestJson<PageScanSummary>(token, '/scans')).items;
}

/** Taps "Choose a photo" and picks `jpeg`. */
export async function chooseFacePhoto(page: Page, jpeg: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a photo' }).click();
  await (await fileChooser).setFiles({ name: 'face.jpg', mimeType: 'image/jpeg', buffer: jpeg });
}
