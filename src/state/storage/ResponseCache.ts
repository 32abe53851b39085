import {
  deleteRecord,
  deleteRecords,
  getUserPrefix,
  listUserIds,
  readRecords,
  writeRecord,
} from './records';

// Android allows 6 MB in total and 2 MB per row, and the shelf and the queue need their share.
export const MAX_CACHE_LENGTH = 3_000_000;
const MAX_RESPONSE_LENGTH = 1_500_000;

interface CachedResponse {
  data: unknown;
  jsonLength: number;
  savedAt: number;
}

// The server holds the original, so a failed write costs only its offline copy.
const ignoreWriteError = () => undefined;

function getResponsePrefix(userId: string): string {
  return `${getUserPrefix(userId)}responses`;
}

/** Returns the user's responses with their storage keys. */
async function readResponses(userId: string): Promise<[string, CachedResponse][]> {
  const prefix = getResponsePrefix(userId);
  const records = await readRecords(prefix);
  return [...records].map(([url, response]) => [prefix + url, response as CachedResponse]);
}

/** Deletes every user's stored responses, and returns their count. An open cache stays readable. */
export async function deleteStoredResponses(): Promise<number> {
  let deletedCount = 0;
  for (const userId of await listUserIds()) {
    deletedCount += await deleteRecords(getResponsePrefix(userId));
  }
  return deletedCount;
}

/**
 * Serves one user's latest GET responses by URL, for offline reading. All users of the device
 * share `MAX_CACHE_LENGTH`: other users' responses are evicted first, then the oldest.
 */
export class ResponseCache {
  private isClosed = false;
  private readonly refreshedUrls = new Set<string>();

  private constructor(
    private readonly prefix: string,
    /** Every user's responses, by storage key. */
    private readonly responses: Map<string, CachedResponse>,
  ) {}

  static async open(userId: string): Promise<ResponseCache> {
    const otherUserIds = (await listUserIds()).filter((otherId) => otherId !== userId);
    const responses = await Promise.all([
      readResponses(userId),
      // Another user's unreadable record must not block this user's sign-in.
      ...otherUserIds.map((otherId) => readResponses(otherId).catch(() => [])),
    ]);
    const cache = new ResponseCache(getResponsePrefix(userId), new Map(responses.flat()));
    cache.evictExcessResponses();
    return cache;
  }

  getResponse(url: string): unknown {
    return this.responses.get(this.prefix + url)?.data;
  }

  isFromEarlierLaunch(url: string): boolean {
    return this.responses.has(this.prefix + url) && !this.refreshedUrls.has(url);
  }

  saveResponse(url: string, data: unknown): void {
    this.refreshedUrls.add(url);
    const response = { data, jsonLength: JSON.stringify(data).length, savedAt: Date.now() };
    if (this.isClosed || response.jsonLength > MAX_RESPONSE_LENGTH) return;
    this.responses.set(this.prefix + url, response);
    this.evictExcessResponses();
    writeRecord(this.prefix + url, response).catch(ignoreWriteError);
  }

  deleteResponses(urlPrefix: string): void {
    for (const key of this.responses.keys()) {
      if (key.startsWith(this.prefix + urlPrefix)) this.deleteResponse(key);
    }
  }

  /** Stops a response that arrives after sign-out or account deletion from being stored. */
  close(): void {
    this.isClosed = true;
  }

  private deleteResponse(key: string): void {
    this.responses.delete(key);
    deleteRecord(key).catch(ignoreWriteError);
  }

  private evictExcessResponses(): void {
    const newestFirst = [...this.responses].sort(([, a], [, b]) => b.savedAt - a.savedAt);
    const ownResponses = newestFirst.filter(([key]) => key.startsWith(this.prefix));
    const otherResponses = newestFirst.filter(([key]) => !key.startsWith(this.prefix));
    let totalLength = 0;
    for (const [key, { jsonLength }] of [...ownResponses, ...otherResponses]) {
      totalLength += jsonLength;
      if (totalLength > MAX_CACHE_LENGTH) this.deleteResponse(key);
    }
  }
}
