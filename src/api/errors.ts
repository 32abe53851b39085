import { AxiosError, HttpStatusCode } from 'axios';

/** A failed request. Serializable, so that it can be stored in Redux. */
export interface ApiError {
  /** Null if no response arrived. */
  status: number | null;
  /** The server's error code, or `timeout` or `unreachable`. */
  code: string;
  body?: unknown;
  retryAfterSeconds?: number;
}

export function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'status' in error && 'code' in error;
}

export function isNotFound(error: unknown): boolean {
  return isApiError(error) && error.status === HttpStatusCode.NotFound;
}

export function isTimeout({ code }: AxiosError): boolean {
  return code === AxiosError.ETIMEDOUT;
}

export function toApiError(error: AxiosError<{ code?: string } | undefined>): ApiError {
  if (!error.response) return { status: null, code: isTimeout(error) ? 'timeout' : 'unreachable' };
  const { status, data, headers } = error.response;
  return {
    status,
    // A proxy's error page has no code.
    code: data?.code ?? 'service_unavailable',
    body: data,
    retryAfterSeconds: Number(headers['retry-after']) || undefined,
  };
}
