import { createAction } from '@reduxjs/toolkit';
import type { BaseQueryApi, BaseQueryFn } from '@reduxjs/toolkit/query';
import axios, { HttpStatusCode } from 'axios';

import type { ResponseCache } from '@/state/storage/ResponseCache';
import type { ThunkExtra } from '@/state/thunks';

import type { ApiRequest, ApiResult } from './client';
import { isNotFound, type ApiError } from './errors';

const SLOW_RESPONSE_MS = 600;

/** `isStale` is true if the request failed and its stored response was substituted. */
export const queryFinished = createAction<{ url: string; isStale: boolean }>(
  'offlineQuery/finished',
);

/** Stores a successful response, and substitutes the stored one if the server gave no answer. */
function reconcileWithCache(cache: ResponseCache, url: string, result: ApiResult): ApiResult {
  if (!result.error) {
    cache.saveResponse(url, result.data);
    return result;
  }
  if (isNotFound(result.error)) cache.deleteResponses(url);
  const { status } = result.error;
  const isUnavailable = status === null || status >= HttpStatusCode.InternalServerError;
  const data = isUnavailable ? cache.getResponse(url) : undefined;
  return data === undefined ? result : { data };
}

/** Updates the stored resource, because the refetch that follows a mutation can fail. */
function applyMutation(cache: ResponseCache, { method, url }: ApiRequest, result: ApiResult): void {
  if (method === 'PATCH' && !result.error) cache.saveResponse(url, result.data);
  if (method === 'DELETE' && (!result.error || isNotFound(result.error))) {
    cache.deleteResponses(url);
  }
}

function isSlow(response: Promise<unknown>): Promise<boolean> {
  return new Promise((resolve) => {
    const timeout = setTimeout(() => resolve(true), SLOW_RESPONSE_MS);
    void response.finally(() => {
      clearTimeout(timeout);
      resolve(false);
    });
  });
}

/**
 * Returns a base query that keeps GET responses readable offline and on a slow network.
 * `onLateResponse` is called when the server answers a query that was served from storage.
 */
export function createOfflineQuery(
  onLateResponse: (query: BaseQueryApi) => void,
): BaseQueryFn<ApiRequest, unknown, ApiError> {
  return async (request, query) => {
    const { apiClient, storage } = query.extra as ThunkExtra;
    const cache = storage.user?.responses;
    const response = apiClient.sendRequest({ ...request, signal: query.signal });

    if (!cache) return response;
    if ((request.method ?? 'GET') !== 'GET') {
      applyMutation(cache, request, await response);
      return response;
    }

    const url = axios.getUri({ url: request.url, params: request.params });
    const result = response.then((received) => {
      const served = reconcileWithCache(cache, url, received);
      if (!query.signal.aborted)
        query.dispatch(queryFinished({ url, isStale: served !== received }));
      return served;
    });
    if (!cache.isFromEarlierLaunch(url)) return result;

    const data = cache.getResponse(url);
    if (!(await isSlow(result))) return result;
    // The refetch waits for the server, because the response is then no longer an earlier one.
    void result.then(() => {
      if (!cache.isFromEarlierLaunch(url)) onLateResponse(query);
    });
    return { data };
  };
}
