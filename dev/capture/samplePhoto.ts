import { DEV_API_URL } from '../apiUrl';

const CACHE_NAME = 'stipple-dev/sample-face';
const SAMPLE_URL = `${DEV_API_URL}/dev/sample-face`;

/** Fetches the rendered sample face, or returns the last copy if the server is unreachable. */
export async function loadSamplePhoto(): Promise<Blob> {
  const cache = await caches.open(CACHE_NAME);
  await cache.add(SAMPLE_URL).catch(() => undefined);
  const response = await cache.match(SAMPLE_URL);
  if (!response) throw new Error(`${SAMPLE_URL} is unreachable and not cached.`);
  return response.blob();
}
