import { isNotFound } from '@/api/errors';

import type { AppThunk } from './thunks';

/**
 * Fetches and stores each of `urls` that has no stored response, one at a time, without loading
 * it into the store. Stops when a request fails or the user signs out.
 */
export function storeMissingResponses(urls: readonly string[]): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { apiClient, storage }) => {
    const cache = storage.user?.responses;
    if (!cache) return;
    const storedUrls = new Set(await cache.listUrls());
    for (const url of urls) {
      if (storage.user?.responses !== cache) return;
      if (storedUrls.has(url) || cache.isRefreshed(url)) continue;
      const result = await apiClient.sendRequest({ url });
      if (!result.error) await cache.saveResponse(url, result.data);
      else if (!isNotFound(result.error)) return;
    }
  };
}
