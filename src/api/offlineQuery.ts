import { createAction } from '@reduxjs/toolkit';
import type { BaseQueryApi, BaseQueryFn } from '@reduxjs/toolkit/query';
import axios, { HttpStatusCode } from 'axios';

import type { ApiClient, ApiRequest, ApiResult } from './client';
import { isNotFound, type ApiError } from './errors';
import { getCollectionIds } from './pagination';

const SLOW_RESPONSE_MS = 600;

/** By collection, the responses under another path that hold data of its resources. */
const DERIVED_URL_PREFIXES: Record<string, string> = { '/scans': '/progress?' };

/** Operations run in call order and never reject. */
export interface OfflineCache {
  getResponse(url: string): Promise<unknown>;
  isRefreshed(url: string): boolean;
  saveResponse(url: string, data: unknown): Promise<void>;
  deleteResponses(urlPrefix: string, shouldKeep?: (url: string) => boolean): Promise<number>;
}

/** What the base query reads from the store's thunk argument. */
export interface QueryExtra {
  apiClient: ApiClient;
  storage: { user: { responses: OfflineCache } | null };
}

/** `isStale` is true if the request failed and its stored response was substituted. */
export const queryFinished = createAction<{ url: string; isStale: boolean }>(
  'offlineQuery/finished',
);

/** Deletes what is stored of the resources under `collectionUrl` whose id is not in `ids`. */
export async function deleteUnlistedResources(
  cache: OfflineCache,
  collectionUrl: string,
  ids: readonly string[],
): Promise<void> {
  const listedIds = new Set(ids);
  const isListed = (url: string) => url.split(/[/?]/).some((segment) => listedIds.has(segment));
  const deletedCount = await cache.deleteResponses(`${collectionUrl}/`, isListed);
  const derivedUrlPrefix = DERIVED_URL_PREFIXES[collectionUrl];
  if (deletedCount > 0 && derivedUrlPrefix) await cache.deleteResponses(derivedUrlPrefix);
}

function getCacheUrl({ url, params }: ApiRequest): string {
  return axios.getUri({ url, params });
}

/**
 * Resolves before the write, so that a screen does not wait for the disk. The exception is a
 * response that lists a whole collection, which also reveals what another device has deleted.
 */
async function storeResponse(cache: OfflineCache, request: ApiRequest, data: unknown) {
  const url = getCacheUrl(request);
  const ids = getCollectionIds(request, data);
  if (!ids) {
    void cache.saveResponse(url, data);
    return;
  }
  await deleteUnlistedResources(cache, request.url, ids);
  await cache.deleteResponses(`${request.url}?`);
  await cache.saveResponse(url, data);
}

/** Stores a successful response, and substitutes the stored one if the server gave no answer. */
async function reconcileWithCache(
  cache: OfflineCache,
  request: ApiRequest,
  result: ApiResult,
): Promise<ApiResult> {
  if (!result.error) {
    await storeResponse(cache, request, result.data);
    return result;
  }
  const url = getCacheUrl(request);
  if (isNotFound(result.error)) await cache.deleteResponses(url);
  const { status } = result.error;
  const isUnavailable = status === null || status >= HttpStatusCode.InternalServerError;
  const data = isUnavailable ? await cache.getResponse(url) : undefined;
  return data === undefined ? result : { data };
}

/** Updates the stored resource, because the refetch that follows a mutation can fail. */
async function applyMutation(cache: OfflineCache, { method, url }: ApiRequest, result: ApiResult) {
  if (method === 'PATCH' && !result.error) await cache.saveResponse(url, result.data);
  if (method === 'DELETE' && (!result.error || isNotFound(result.error))) {
    await cache.deleteResponses(url);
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
    const { apiClient, storage } = query.extra as QueryExtra;
    const cache = storage.user?.responses;
    const response = apiClient.sendRequest({ ...request, signal: query.signal });

    if (!cache) return response;
    if ((request.method ?? 'GET') !== 'GET') {
      await applyMutation(cache, request, await response);
      return response;
    }

    const url = getCacheUrl(request);
    const result = response.then(async (received) => {
      const served = await reconcileWithCache(cache, request, received);
      if (!query.signal.aborted)
        query.dispatch(queryFinished({ url, isStale: served !== received }));
      return served;
    });
    if (cache.isRefreshed(url) || !(await isSlow(response))) return result;

    const data = await cache.getResponse(url);
    if (data === undefined) return result;
    // The refetch waits for the server, because the stored response is then refreshed or deleted.
    void result.then(({ error }) => {
      if (cache.isRefreshed(url) || isNotFound(error)) onLateResponse(query);
    });
    return { data };
  };
}
