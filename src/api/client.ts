import axios, { HttpStatusCode, isAxiosError, type AxiosRequestConfig } from 'axios';

import { isTimeout, toApiError, type ApiError } from './errors';

const REQUEST_TIMEOUT_MS = 12_000;
/** For a request or response of several megabytes. */
export const TRANSFER_TIMEOUT_MS = 90_000;

export interface ApiRequest extends Pick<
  AxiosRequestConfig,
  'method' | 'headers' | 'signal' | 'timeout' | 'onUploadProgress'
> {
  url: string;
  params?: Record<string, unknown>;
  body?: unknown;
}

export type ApiResult = { data: unknown; error?: undefined } | { error: ApiError };

export interface ApiClient {
  sendRequest(request: ApiRequest): Promise<ApiResult>;
}

interface ApiClientOptions {
  apiUrl: string;
  getToken: () => string | undefined;
  onResponse: () => void;
  onUnauthorized: (error: ApiError) => void;
  onQuotaExceeded: (error: ApiError) => void;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const http = axios.create({
    baseURL: options.apiUrl,
    transitional: { clarifyTimeoutError: true },
  });

  async function requestWithRetry(config: AxiosRequestConfig) {
    try {
      return await http.request<unknown>(config);
    } catch (error) {
      if (isAxiosError(error) && isTimeout(error)) return http.request<unknown>(config);
      throw error;
    }
  }

  function reportError(error: ApiError, sentToken: string | undefined) {
    if (error.status !== null) options.onResponse();
    // A late answer to an earlier session must not affect the current one.
    if (!sentToken || sentToken !== options.getToken()) return;
    if (error.status === HttpStatusCode.Unauthorized) options.onUnauthorized(error);
    if (error.status === HttpStatusCode.PaymentRequired) options.onQuotaExceeded(error);
  }

  return {
    async sendRequest({ body, headers, ...request }) {
      const token = options.getToken();
      const isUpload = body instanceof FormData;
      try {
        const { data } = await requestWithRetry({
          timeout: isUpload ? TRANSFER_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
          ...request,
          data: body,
          headers: {
            ...headers,
            ...(token && { Authorization: `Bearer ${token}` }),
            ...(isUpload && { 'Content-Type': 'multipart/form-data' }),
          },
        });
        options.onResponse();
        return { data };
      } catch (cause) {
        if (!isAxiosError(cause)) throw cause;
        const error = toApiError(cause);
        reportError(error, token);
        return { error };
      }
    },
  };
}
