import { defineConfig } from '@playwright/test';
import { BROWSER_OPTIONS, createWebServers } from './e2e/support/environment';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  // The tests share one server, and some advance its clock.
  workers: 1,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...BROWSER_OPTIONS, locale: 'en-US', viewport: { width: 390, height: 844 }, screenshot: 'only-on-failure' },
  webServer: createWebServers({ hasDemoData: false }),
});
