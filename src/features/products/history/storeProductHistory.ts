import type { PageProductReportSummary } from '@/api/generated/api';
import { deleteUnlistedResources } from '@/api/offlineQuery';
import { storeMissingResponses } from '@/state/storedResponses';
import type { AppThunk } from '@/state/thunks';

const COLLECTION_URL = '/product-reports';

/**
 * Stores every page of the history and every report in it, so that all of them open offline.
 * Resolves to false if a page could not be fetched.
 */
export function storeProductHistory(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { apiClient, storage }) => {
    const cache = storage.user?.responses;
    if (!cache) return false;
    const ids: string[] = [];
    for (let offset: number | null = 0; offset !== null;) {
      // The URL under which `listProductPages` looks for the unfiltered page.
      const url = `${COLLECTION_URL}?search=&offset=${offset}`;
      const result = await apiClient.sendRequest({ url: COLLECTION_URL, params: { offset } });
      if (result.error || storage.user?.responses !== cache) return false;
      const page = result.data as PageProductReportSummary;
      await cache.saveResponse(url, page);
      ids.push(...page.items.map(({ id }) => id));
      offset = page.nextOffset;
    }
    await deleteUnlistedResources(cache, COLLECTION_URL, ids);
    await dispatch(storeMissingResponses(ids.map((id) => `${COLLECTION_URL}/${id}`)));
    return true;
  };
}
