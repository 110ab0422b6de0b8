import { expect, test as baseTest } from '@playwright/test';

/** Chromium logs every 4xx response and refused connection, which the app handles. */
const NETWORK_ERROR_PREFIX = 'Failed to load resource';

/** Playwright's `test`, which also fails on an uncaught exception or a console error in any page of the context. */
export const test = baseTest.extend({
  context: async ({ context }, runTest) => {
    const errors: string[] = [];
    context.on('weberror', (webError) => errors.push(webError.error().stack ?? webError.error().message));
    context.on('console', (message) => {
      if (message.type() === 'error' && !message.text().startsWith(NETWORK_ERROR_PREFIX)) errors.push(message.text());
    });
    await runTest(context);
    expect(errors, 'errors in the browser console').toEqual([]);
  },
});
