import type { Page } from '@playwright/test';

import { APP_PORT } from './addresses';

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
