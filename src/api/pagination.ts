/** `infiniteQueryOptions` for the server's offset-paged lists. */
export const OFFSET_PAGINATION = {
  initialPageParam: 0,
  getNextPageParam: (lastPage: { nextOffset: number | null }) => lastPage.nextOffset,
};
