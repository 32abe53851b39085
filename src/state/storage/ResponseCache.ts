import type { OfflineCache } from '@/api/offlineQuery';
import type { ResponseStore } from '@/services/responseStore';
import { createSerialQueue } from '@/services/serialQueue';

const MAX_CACHE_BYTES = 100_000_000;
/** Eviction reads the size of every file, which is too slow to do at launch or on each write. */
const WRITES_PER_EVICTION = 25;

/**
 * Serves one user's latest GET responses by URL, for offline reading. Operations run in call
 * order and never reject: the server holds the original, so a failure costs only an offline copy.
 */
export class ResponseCache implements OfflineCache {
  private isClosed = false;
  private writeCount = 0;
  private readonly refreshedUrls = new Set<string>();
  private readonly enqueue = createSerialQueue();

  constructor(
    private readonly store: ResponseStore,
    private readonly userId: string,
    private readonly maxByteCount = MAX_CACHE_BYTES,
  ) {}

  /** Resolves to undefined if `url` has no readable response. */
  getResponse(url: string): Promise<unknown> {
    return this.enqueue(async (): Promise<unknown> => {
      const json = await this.store.readResponse(this.userId, url);
      return json === null ? undefined : JSON.parse(json);
    }).catch(() => undefined);
  }

  listUrls(): Promise<string[]> {
    return this.enqueue(() => this.store.listUrls(this.userId)).catch(() => []);
  }

  /** Whether the server has answered `url` since this cache was opened or `url` was deleted. */
  isRefreshed(url: string): boolean {
    return this.refreshedUrls.has(url);
  }

  async saveResponse(url: string, data: unknown): Promise<void> {
    this.refreshedUrls.add(url);
    if (this.isClosed) return;
    await this.enqueue(async () => {
      await this.store.writeResponse(this.userId, url, JSON.stringify(data));
      if (++this.writeCount % WRITES_PER_EVICTION === 0) await this.evictOldestResponses();
    }).catch(() => undefined);
  }

  /** Deletes the responses under `urlPrefix` that `shouldKeep` rejects. Resolves to their count. */
  deleteResponses(urlPrefix: string, shouldKeep?: (url: string) => boolean): Promise<number> {
    return this.enqueue(async () => {
      const storedUrls = await this.store.listUrls(this.userId);
      const urls = storedUrls.filter((url) => url.startsWith(urlPrefix) && !shouldKeep?.(url));
      urls.forEach((url) => this.refreshedUrls.delete(url));
      await Promise.all(urls.map((url) => this.store.deleteResponse(this.userId, url)));
      return urls.length;
    }).catch(() => 0);
  }

  /** Stops responses that arrive later from being stored, and waits for the pending writes. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.enqueue(async () => undefined);
  }

  private async evictOldestResponses(): Promise<void> {
    const { store, userId } = this;
    const urls = await store.listUrls(userId);
    const responses = await Promise.all(
      urls.map(async (url) => ({ url, ...(await store.getResponseInfo(userId, url)) })),
    );
    let totalByteCount = 0;
    for (const { url, byteCount } of responses.sort((a, b) => b.savedAt - a.savedAt)) {
      totalByteCount += byteCount;
      if (totalByteCount > this.maxByteCount) await store.deleteResponse(userId, url);
    }
  }
}
