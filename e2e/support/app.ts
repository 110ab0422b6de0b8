import type { Locator, Page } from '@playwright/test';
import { getDeviceSettingKey, type DeviceSetting } from '@dev/preview/deviceSettings';
import type {} from '@dev/preview/previewControls';
import type { RootStackParams } from '@/navigation/types';
import type { TestAccount } from './api';

/** Starts or restarts the app. `parameters` are those of dev/preview/mountApp.tsx. */
export async function launchApp(page: Page, parameters: Record<string, string> = {}): Promise<void> {
  await page.goto(`/?${new URLSearchParams({ systemBars: '', ...parameters })}`);
  await page.waitForFunction(() => window.previewControls);
}

/** Signs in without the form, in place of any current account, and waits for the tabs. */
export async function signIn(page: Page, { email, password }: Pick<TestAccount, 'email' | 'password'>): Promise<void> {
  if (page.url() === 'about:blank') await launchApp(page);
  await page.evaluate((login) => window.previewControls.signIn(login.email, login.password), { email, password });
  await page.getByRole('tab').first().waitFor();
}

/** Opens a screen directly. For a tab: `openScreen(page, 'Main', { screen: 'Jobs' })`. */
export async function openScreen<Name extends keyof RootStackParams>(
  page: Page,
  name: Name,
  params?: RootStackParams[Name],
): Promise<void> {
  const route: { name: string; params?: object } = { name, params };
  await page.waitForFunction((target) => window.previewControls.openScreen(target.name, target.params), route);
}

/** The setting survives a restart, and the app's own files still load. */
export async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  await page.evaluate((value) => window.previewControls.setOffline(value), isOffline);
}

/** `isMediaDenied` applies at once; `isMapUnavailable` after `launchApp`. */
export async function enableDeviceSetting(page: Page, setting: DeviceSetting): Promise<void> {
  await page.evaluate((key) => localStorage.setItem(key, 'true'), getDeviceSettingKey(setting));
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function fillField(page: Page, name: string, value: string): Promise<void> {
  return page.getByRole('textbox', { name, exact: true }).fill(value);
}

/** Presses `field` and confirms `value` (YYYY-MM-DD or HH:mm) in the system picker. */
export async function pickDateTime(field: Locator, value: string): Promise<void> {
  await field.click();
  const input = field.page().getByTestId('date-time-picker');
  await input.fill(value);
  await input.press('Enter');
}

/** Presses `button` and chooses the file in the photo library or file picker that it opens. */
export async function pickFile(button: Locator, filePath: string): Promise<void> {
  const [fileChooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  await fileChooser.setFiles(filePath);
}
