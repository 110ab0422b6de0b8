import { defineConfig } from '@playwright/test';
import { BROWSER_OPTIONS, createWebServers } from './support/environment';

const LOCALES = { ko: 'ko-KR', en: 'en-US' };

/** Writes screenshots/<language>-<size>/<area>/<scene>.png. Filter with: -- <area> --project=ko -g <scene> */
export default defineConfig({
  testDir: 'screenshots',
  testMatch: '*.ts',
  outputDir: '../test-results/screenshots',
  fullyParallel: true,
  timeout: 60_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  // Vite's server would otherwise compress the bundle and the fonts again for every scene.
  use: { ...BROWSER_OPTIONS, deviceScaleFactor: 2, extraHTTPHeaders: { 'Accept-Encoding': 'identity' } },
  projects: Object.entries(LOCALES).map(([language, locale]) => ({ name: language, use: { locale } })),
  webServer: createWebServers({ hasDemoData: true, buildMode: 'production' }),
});
