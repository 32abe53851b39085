import { deleteRecord, readRecords, writeRecord } from './records';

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

/** One user's latest GET responses by URL, for offline reading. The oldest are evicted first. */
export class ResponseCache {
  private isClosed = false;
  private readonly refreshedUrls = new Set<string>();

  private constructor(
    private readonly prefix: string,
    private readonly responses: Map<string, CachedResponse>,
  ) {}

  static async open(prefix: string): Promise<ResponseCache> {
    return new ResponseCache(prefix, (await readRecords(prefix)) as Map<string, CachedResponse>);
  }

  getResponse(url: string): unknown {
    return this.responses.get(url)?.data;
  }

  isFromEarlierLaunch(url: string): boolean {
    return this.responses.has(url) && !this.refreshedUrls.has(url);
  }

  saveResponse(url: string, data: unknown): void {
    this.refreshedUrls.add(url);
    const response = { data, jsonLength: JSON.stringify(data).length, savedAt: Date.now() };
    if (this.isClosed || response.jsonLength > MAX_RESPONSE_LENGTH) return;
    this.responses.set(url, response);
    this.evictOldestResponses();
    writeRecord(this.prefix + url, response).catch(ignoreWriteError);
  }

  deleteResponses(urlPrefix: string): void {
    for (const url of this.responses.keys()) {
      if (url.startsWith(urlPrefix)) this.deleteResponse(url);
    }
  }

  /** Stops a response that arrives after sign-out or account deletion from being stored. */
  close(): void {
    this.isClosed = true;
  }

  private deleteResponse(url: string): void {
    this.responses.delete(url);
    deleteRecord(this.prefix + url).catch(ignoreWriteError);
  }

  private evictOldestResponses(): void {
    const newestFirst = [...this.responses].sort(([, a], [, b]) => b.savedAt - a.savedAt);
    let totalLength = 0;
    for (const [url, { jsonLength }] of newestFirst) {
      totalLength += jsonLength;
      if (totalLength > MAX_CACHE_LENGTH) this.deleteResponse(url);
    }
  }
}
