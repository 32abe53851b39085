import { useEffect, useState } from 'react';

import type { PageProductReportSummary, ProductReportSummary } from '@/api/generated/api';
import { getPollingOptions, isUnfinished } from '@/api/jobs';
import { foldText } from '@/features/ingredients/normalizeName';
import { useIsOnline } from '@/state/device';
import { useAppDispatch } from '@/state/thunks';

import { getFullName } from '../productNames';
import { productsApi } from '../productsApi';
import { storeProductHistory } from './storeProductHistory';

const SEARCH_DEBOUNCE_MS = 250;

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timeout = setTimeout(() => setDebouncedText(text), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [text]);
  return debouncedText;
}

function listWords(text: string): string[] {
  return foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Ignores accents, spaces and punctuation in the name, so "loreal" finds "L'Oréal". */
function matchesName(report: ProductReportSummary, search: string): boolean {
  const name = listWords(getFullName(report) ?? '').join('');
  return listWords(search).every((word) => name.includes(word));
}

const handledFirstPages = new WeakSet<PageProductReportSummary>();

/** Stores the whole history once for each version of its `firstPage`. */
function useStoredHistory(firstPage: PageProductReportSummary | undefined): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (!firstPage || handledFirstPages.has(firstPage)) return;
    handledFirstPages.add(firstPage);
    void dispatch(storeProductHistory()).then((isStored) => {
      if (!isStored) handledFirstPages.delete(firstPage);
    });
  }, [dispatch, firstPage]);
}

/** Searches on the server, or offline among the names in the stored history. */
export function useProductHistory(searchText: string) {
  const isOnline = useIsOnline();
  const search = useDebouncedText(searchText.trim());
  const serverSearch = isOnline ? search : '';
  const { data } = productsApi.endpoints.listProductPages.useInfiniteQueryState(serverSearch);
  const hasUnfinishedReport = data?.pages.some(({ items }) => items.some(isUnfinished)) ?? false;
  const query = productsApi.useListProductPagesInfiniteQuery(
    serverSearch,
    getPollingOptions(hasUnfinishedReport),
  );
  useStoredHistory(
    isOnline && search === '' && !hasUnfinishedReport ? query.currentData?.pages[0] : undefined,
  );

  // `data` holds the previous search's result, which must not stand in for a failed search.
  const pages = (query.isError ? query.currentData : query.data)?.pages.map(({ items }) => ({
    items: isOnline ? items : items.filter((report) => matchesName(report, search)),
  }));
  return { query: { ...query, data: pages && { pages } }, isFiltered: search !== '' };
}
