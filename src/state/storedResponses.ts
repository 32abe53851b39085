import { isNotFound } from '@/api/errors';

import type { AppThunk } from './thunks';

/**
 * Fetches and stores `urls`, one at a time, without loading them into the store. Stops when a
 * request fails or the user signs out. `shouldSkip` is called just before each request.
 */
export function storeResponses(
  urls: readonly string[],
  shouldSkip?: (url: string) => boolean,
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { apiClient, storage }) => {
    const cache = storage.user?.responses;
    if (!cache) return;
    for (const url of urls) {
      if (storage.user?.responses !== cache) return;
      if (shouldSkip?.(url)) continue;
      const result = await apiClient.sendRequest({ url });
      if (!result.error) await cache.saveResponse(url, result.data);
      else if (!isNotFound(result.error)) return;
    }
  };
}

/** Calls `storeResponses` for each of `urls` that has no stored response. */
export function storeMissingResponses(urls: readonly string[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    const cache = storage.user?.responses;
    if (!cache) return;
    const storedUrls = new Set(await cache.listUrls());
    if (storage.user?.responses !== cache) return;
    await dispatch(storeResponses(urls, (url) => storedUrls.has(url) || cache.isRefreshed(url)));
  };
}
