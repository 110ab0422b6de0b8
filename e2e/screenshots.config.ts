import { defineConfig } from '@playwright/test';
import { BROWSER_OPTIONS, createWebServers } from './support/environment';

const LOCALES = { ko: 'ko-KR', en: 'en-US' };
const VIEWPORTS = { large: { width: 390, height: 844 }, small: { width: 360, height: 640 } };

/** Writes screenshots/<language>-<size>/<area>/<scene>.png. Filter with: -- <area> --project=ko-large -g <scene> */
export default defineConfig({
  testDir: 'screenshots',
  testMatch: '*.ts',
  outputDir: '../test-results/screenshots',
  fullyParallel: true,
  timeout: 60_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: { ...BROWSER_OPTIONS, deviceScaleFactor: 2 },
  projects: Object.entries(LOCALES).flatMap(([language, locale]) =>
    Object.entries(VIEWPORTS).map(([size, viewport]) => ({ name: `${language}-${size}`, use: { locale, viewport } })),
  ),
  webServer: createWebServers({ hasDemoData: true }),
});
