import { createApi, type BaseQueryApi } from '@reduxjs/toolkit/query/react';

import { createOfflineQuery } from './offlineQuery';

/** Refetches every query on screen, as a return to the foreground does. */
function refetchQueries({ dispatch }: BaseQueryApi): void {
  dispatch(baseApi.internalActions.onFocus());
}

/** `generated/api.ts` adds the endpoints. A route's OpenAPI tags are its cache tags. */
export const baseApi = createApi({
  baseQuery: createOfflineQuery(refetchQueries),
  refetchOnFocus: true,
  refetchOnReconnect: true,
  keepUnusedDataFor: 600,
  endpoints: () => ({}),
});
