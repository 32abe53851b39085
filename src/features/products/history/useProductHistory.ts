import { useEffect, useState } from 'react';

import type { ProductReportSummary } from '@/api/generated/api';
import { getPollingOptions, isUnfinished } from '@/api/jobs';
import { normalizeName } from '@/features/ingredients/normalizeName';
import { useIsOnline } from '@/state/device';

import { getFullName } from '../productNames';
import { productsApi } from '../productsApi';

const SEARCH_DEBOUNCE_MS = 250;

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timeout = setTimeout(() => setDebouncedText(text), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [text]);
  return debouncedText;
}

function matchesName(report: ProductReportSummary, search: string): boolean {
  const name = normalizeName(getFullName(report) ?? '');
  const words = normalizeName(search).split(' ');
  return words.every((word) => name.includes(word));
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

  // `data` holds the previous search's result, which must not stand in for a failed search.
  const pages = (query.isError ? query.currentData : query.data)?.pages.map(({ items }) => ({
    items: isOnline ? items : items.filter((report) => matchesName(report, search)),
  }));
  return { query: { ...query, data: pages && { pages } }, isFiltered: search !== '' };
}
