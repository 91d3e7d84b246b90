import path from 'node:path';
import type { Page, Route } from 'playwright-core';

import { BUNDLE_DIRECTORY } from './reviewBundle';
import type { NetworkState } from './scenario';

export const SYNC_URL_PATTERN = /\/sync\b/;

const BUNDLE_PATH_PATTERN = /^\/(index\.html$|_expo\/|assets\/)/;

export const API_HANDLERS: Record<NetworkState, (route: Route) => Promise<void>> = {
  online: (route) => route.continue(),
  offline: (route) => route.abort('internetdisconnected'),
  failing: (route) => route.fulfill({ status: 503 }),
  stalled: () => Promise.resolve(),
};

/** Serves the review bundle from the server's own origin, so that the API needs no CORS headers. */
export async function routeRequests(
  page: Page,
  serverUrl: string,
  getNetworkState: () => NetworkState
): Promise<void> {
  await page.route('**/*', (route, request) => {
    const { origin, pathname } = new URL(request.url());
    if (origin !== serverUrl) {
      return route.abort('blockedbyclient');
    }
    if (BUNDLE_PATH_PATTERN.test(pathname)) {
      return route.fulfill({ path: path.join(BUNDLE_DIRECTORY, decodeURIComponent(pathname)) });
    }
    // Photos load in every state, as they would from a phone's image cache.
    const state = request.resourceType() === 'image' ? 'online' : getNetworkState();
    return API_HANDLERS[state](route);
  });
}
