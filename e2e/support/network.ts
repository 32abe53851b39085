import type { Page } from '@playwright/test';

import { API_URL, APP_PORT } from './addresses';

export const isApiUrl = (url: URL) => url.protocol === 'http:' && url.port !== APP_PORT;

/** Matches API requests to `pathname`, and not the app's route of the same name. */
export const matchApiPath = (pathname: string | RegExp) => (url: URL) =>
  isApiUrl(url) &&
  (typeof pathname === 'string' ? url.pathname === pathname : pathname.test(url.pathname));

function reportConnectivity(isOnline: boolean) {
  Object.defineProperty(navigator, 'onLine', { value: isOnline, configurable: true });
  window.dispatchEvent(new Event(isOnline ? 'online' : 'offline'));
}

/** Unlike `context.setOffline`, this still loads the bundle, as an installed app would. */
export async function setAirplaneMode(page: Page, isEnabled: boolean) {
  if (isEnabled) await page.route(isApiUrl, (route) => route.abort('internetdisconnected'));
  else await page.unroute(isApiUrl);
  await page.addInitScript(reportConnectivity, !isEnabled);
  await page.evaluate(reportConnectivity, !isEnabled);
}

/** Changes the server's JSON on its way to the app, to reach a state that is slow to produce. */
export async function editApiResponse<Body>(
  page: Page,
  pathname: string | RegExp,
  editBody: (body: Body) => Body,
) {
  await page.route(matchApiPath(pathname), async (route) => {
    const url = new URL(route.request().url());
    const response = await route.fetch({ url: API_URL + url.pathname + url.search });
    await route.fulfill({ response, json: editBody((await response.json()) as Body) });
  });
}
