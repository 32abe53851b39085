import type { ApiRequest } from './client';

/** `infiniteQueryOptions` for the server's offset-paged lists. */
export const OFFSET_PAGINATION = {
  initialPageParam: 0,
  getNextPageParam: (lastPage: { nextOffset: number | null }) => lastPage.nextOffset,
};

/** Returns every id of a collection if `data` is the only page of its unfiltered list, or null. */
export function getCollectionIds({ params = {} }: ApiRequest, data: unknown): string[] | null {
  const page = data as { items?: { id: string }[]; nextOffset?: number | null } | null;
  const hasFilterOrOffset = Object.values(params).some(Boolean);
  if (hasFilterOrOffset || !page?.items || page.nextOffset !== null) return null;
  return page.items.map(({ id }) => id);
}
