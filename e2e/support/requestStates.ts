import type { Page, Route } from '@playwright/test';

/** An API path without its query. `*` matches one segment: `/dispatches/*`. */
export type PathPattern = string;

export const EMPTY_PAGE = { items: [], nextCursor: null };

const SHORT_TIMEOUT_MS = 100;

function createUrlPattern(path: PathPattern): RegExp {
  return new RegExp(`/api${path.replaceAll('*', '[^/?]+')}(\\?|$)`);
}

async function interceptRequests(page: Page, path: PathPattern, handler: (route: Route) => unknown): Promise<void> {
  await page.route(createUrlPattern(path), handler);
}

export function stubResponse(page: Page, path: PathPattern, json: unknown, status = 200): Promise<void> {
  return interceptRequests(page, path, (route) => route.fulfill({ status, json }));
}

export function failRequests(page: Page, path: PathPattern): Promise<void> {
  return stubResponse(page, path, { status: 500, code: 'internalError', title: 'Internal Server Error' }, 500);
}

export function disconnectRequests(page: Page, path: PathPattern): Promise<void> {
  return interceptRequests(page, path, (route) => route.abort('internetdisconnected'));
}

/** The requests never get a response. */
export function holdRequests(page: Page, path: PathPattern): Promise<void> {
  return interceptRequests(page, path, () => {});
}

/** The requests time out at once instead of after 15 seconds. Call it after the app has launched. */
export async function timeOutRequests(page: Page, path: PathPattern): Promise<void> {
  await holdRequests(page, path);
  await page.evaluate(
    ({ urlPattern, timeout }) => {
      const { open } = XMLHttpRequest.prototype;
      XMLHttpRequest.prototype.open = function (method: string, url: string) {
        if (urlPattern.test(url)) this.addEventListener('loadstart', () => (this.timeout = timeout));
        open.call(this, method, url, true);
      };
    },
    { urlPattern: createUrlPattern(path), timeout: SHORT_TIMEOUT_MS },
  );
}

export function matchesPath(url: string, path: PathPattern): boolean {
  return createUrlPattern(path).test(url);
}
