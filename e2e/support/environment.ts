import { existsSync } from 'node:fs';
import path from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

const API_PORT = process.env.E2E_API_PORT ?? '4100';
const PREVIEW_PORT = process.env.E2E_PREVIEW_PORT ?? '5273';
const CHROMIUM_COMMANDS = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

export const API_URL = `http://127.0.0.1:${API_PORT}`;
const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

function findChromium(): string {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = CHROMIUM_COMMANDS.flatMap((name) => directories.map((directory) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

export const BROWSER_OPTIONS: PlaywrightTestConfig['use'] = {
  baseURL: PREVIEW_URL,
  timezoneId: 'Asia/Seoul',
  contextOptions: { reducedMotion: 'reduce' },
  actionTimeout: 15_000,
  launchOptions: { executablePath: findChromium() },
};

interface WebServerOptions {
  hasDemoData: boolean;
  /** A development build keeps React's warnings, such as text outside <Text>, which fail a test. */
  buildMode?: 'development' | 'production';
}

/** A server with a temporary database, and a build of the preview, which loads faster than Vite's dev server. */
export function createWebServers({
  hasDemoData,
  buildMode = 'development',
}: WebServerOptions): PlaywrightTestConfig['webServer'] {
  const sharedOptions = {
    cwd: PROJECT_ROOT,
    timeout: 300_000,
    // The server drops its database on SIGTERM.
    gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
  } as const;
  const env = { API_PORT, PREVIEW_PORT, DEV_HOST: '127.0.0.1' };

  return [
    {
      ...sharedOptions,
      name: 'server',
      command: 'npm run --silent dev --prefix server',
      url: `${API_URL}/dev/clock`,
      env: { ...env, DEV_DISPOSABLE: 'true', DEV_DEMO_DATA: String(hasDemoData) },
      reuseExistingServer: process.env.E2E_REUSE_SERVER === 'true',
    },
    {
      ...sharedOptions,
      name: 'preview',
      command: 'npx vite build -c dev/vite.config.mts -l error && npx vite preview -c dev/vite.config.mts',
      url: PREVIEW_URL,
      env: { ...env, NODE_ENV: buildMode },
    },
  ];
}
