import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import axios, { HttpStatusCode } from 'axios';

import type { ThunkExtra } from '@/state/thunks';

import type { ApiRequest } from './client';
import type { ApiError } from './errors';

/** Sends the request. A GET that the server cannot answer gets its last stored response. */
const queryWithOfflineCache: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  request,
  { extra, signal },
) => {
  const { apiClient, storage } = extra as ThunkExtra;
  const cache = storage.user?.responses;
  const result = await apiClient.sendRequest({ ...request, signal });

  if (request.method === 'DELETE' && !result.error) cache?.deleteResponses(request.url);
  if ((request.method ?? 'GET') !== 'GET') return result;

  const url = axios.getUri({ url: request.url, params: request.params });
  if (!result.error) {
    cache?.saveResponse(url, result.data);
    return result;
  }
  const { status } = result.error;
  if (status === HttpStatusCode.NotFound) cache?.deleteResponses(url);
  const isUnavailable = status === null || status >= HttpStatusCode.InternalServerError;
  const data = isUnavailable ? cache?.getResponse(url) : undefined;
  return data === undefined ? result : { data };
};

/** `generated/api.ts` adds the endpoints. A route's OpenAPI tags are its cache tags. */
export const baseApi = createApi({
  baseQuery: queryWithOfflineCache,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  keepUnusedDataFor: 600,
  endpoints: () => ({}),
});
