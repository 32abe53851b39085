import type { Action } from '@reduxjs/toolkit';
import { createApi } from '@reduxjs/toolkit/query/react';

import { createOfflineQuery } from './offlineQuery';

/** Refetches every query on screen, as a return to the foreground does. */
export function refetchQueries(): Action {
  return baseApi.internalActions.onFocus();
}

/** `generated/api.ts` adds the endpoints. A route's OpenAPI tags are its cache tags. */
export const baseApi = createApi({
  baseQuery: createOfflineQuery(({ dispatch }) => dispatch(refetchQueries())),
  refetchOnFocus: true,
  refetchOnReconnect: true,
  keepUnusedDataFor: 600,
  endpoints: () => ({}),
});
