import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';

export type MockResponse =
  { status?: number; data?: unknown; headers?: Record<string, string> } | 'timeout' | 'unreachable';

export type RequestHandler = (
  request: InternalAxiosRequestConfig,
) => MockResponse | Promise<MockResponse>;

/** Answers the requests of every API client created after this call. Returns a spy on them. */
export function mockServer(handleRequest: RequestHandler) {
  const requestSpy = jest.fn(handleRequest);
  axios.defaults.adapter = async (config) => {
    const result = await requestSpy(config);
    if (result === 'timeout') throw new AxiosError('Timeout', AxiosError.ETIMEDOUT, config);
    if (result === 'unreachable') throw new AxiosError('Offline', AxiosError.ERR_NETWORK, config);
    const response = { status: 200, statusText: '', data: '', headers: {}, config, ...result };
    if (response.status >= 400) throw new AxiosError('Refused', undefined, config, null, response);
    return response;
  };
  return requestSpy;
}

/** Returns the method and path of a request, as in "GET /capabilities". */
export function getRouteKey({ method = '', url = '' }: InternalAxiosRequestConfig): string {
  return `${method.toUpperCase()} ${url}`;
}
