import type { PropsWithChildren } from 'react';

import { baseApi } from '@/api/baseApi';
import { Providers } from '@/Providers';
import type { Services } from '@/services/context';
import { restoreSession, startSession } from '@/state/session';
import { createStore, type AppStore } from '@/store';

import { getRouteKey, mockServer, type RequestHandler } from './server';
import { createTestServices } from './services';

export const TEST_USER_ID = 'user-1';

interface TestAppOptions {
  services?: Partial<Services>;
  handleRequest?: RequestHandler;
  /** Null leaves the app signed out. */
  userId?: string | null;
}

const stores: AppStore[] = [];

// Cancels the cache timers, which would keep Jest running.
afterAll(() => stores.forEach((store) => store.dispatch(baseApi.util.resetApiState())));

/** Launches the real store. A second call in one test acts as a restart on the same storage. */
export async function launchTestApp(options: TestAppOptions = {}) {
  const { handleRequest = () => 'unreachable', userId = TEST_USER_ID } = options;
  const requestSpy = mockServer(handleRequest);
  const services = createTestServices(options.services);
  const store = createStore(services);
  stores.push(store);
  await store.dispatch(restoreSession());
  if (userId) await store.dispatch(startSession({ token: `token-of-${userId}`, userId }));

  function Wrapper({ children }: PropsWithChildren) {
    return (
      <Providers services={services} store={store}>
        {children}
      </Providers>
    );
  }

  const listRequests = (routeKey: string) =>
    requestSpy.mock.calls.flat().filter((request) => getRouteKey(request) === routeKey);
  const listRequestBodies = (routeKey: string) =>
    listRequests(routeKey).map(({ data }): unknown => data && JSON.parse(data));

  return { store, services, requestSpy, listRequests, listRequestBodies, wrapper: Wrapper };
}
