import type { ResponseStore } from '@/services/responseStore';

export const RESPONSE_CACHE_PREFIX = 'stipple-dev/responses/';

const openCache = (userId: string) => caches.open(RESPONSE_CACHE_PREFIX + userId);

/** Keeps responses in Cache Storage, in one cache for each user. */
export const browserResponseStore: ResponseStore = {
  async listUrls(userId) {
    const cache = await openCache(userId);
    return (await cache.keys()).map(({ url }) => url.slice(location.origin.length));
  },

  async readResponse(userId, url) {
    const cache = await openCache(userId);
    return (await cache.match(url))?.text() ?? null;
  },

  async getResponseInfo(userId, url) {
    const cache = await openCache(userId);
    const headers = (await cache.match(url))?.headers;
    return {
      byteCount: Number(headers?.get('Content-Length')),
      savedAt: Number(headers?.get('Saved-At')),
    };
  },

  async writeResponse(userId, url, json) {
    const cache = await openCache(userId);
    const headers = { 'Content-Length': String(json.length), 'Saved-At': String(Date.now()) };
    await cache.put(url, new Response(json, { headers }));
  },

  async deleteResponse(userId, url) {
    const cache = await openCache(userId);
    await cache.delete(url);
  },

  async deleteUserResponses(userId) {
    await caches.delete(RESPONSE_CACHE_PREFIX + userId);
  },
};
