import { expect, type Page } from '@playwright/test';
import type { Schema } from '@/services/apiTypes';
import { callApi, getServerDate } from './support/api';
import { launchApp, openScreen, pickFile, setOffline, signIn } from './support/app';
import { createDispatch, type TestDispatch } from './support/dispatches';
import { ID_CARD_PATH } from './support/fleet';
import { test } from './support/test';

async function openTodaysForm(page: Page): Promise<TestDispatch> {
  const hire = await createDispatch({ request: { startDate: await getServerDate(), endDate: await getServerDate(2) } });
  await signIn(page, hire.supplier);
  await openScreen(page, 'DispatchDetail', { dispatchId: hire.dispatchId, tab: 'reports' });
  await page.getByRole('button', { name: 'Write a report' }).click();
  await page.getByLabel('Work done').fill('Trenching');
  return hire;
}

async function listReports({ requester, dispatchId }: TestDispatch) {
  return (await callApi<Schema<'WorkReportList'>>(requester, 'GET', `/dispatches/${dispatchId}/work-reports`)).items;
}

test('a report written offline survives a restart with its photo, and is sent on reconnection', async ({ page }) => {
  const hire = await openTodaysForm(page);
  await setOffline(page, true);
  await pickFile(page.getByRole('button', { name: 'Library' }), ID_CARD_PATH);
  await page.getByRole('button', { name: /^Submit report/ }).click();
  await expect(page.getByText('Report saved on this phone')).toBeVisible();

  await launchApp(page);
  await expect(page.getByText('Waiting to send')).toBeVisible();
  await setOffline(page, false);

  await expect(page.getByText('Waiting to send')).toHaveCount(0, { timeout: 30_000 });
  expect(await listReports(hire)).toMatchObject([{ description: 'Trenching', photoKey: expect.any(String) }]);
});

test('a lost response followed by a restart gives one report and an empty queue', async ({ page }) => {
  const hire = await openTodaysForm(page);
  await page.route('**/work-reports', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await page.getByRole('button', { name: /^Submit report/ }).click();
  await expect.poll(() => listReports(hire)).toHaveLength(1);
  await page.unrouteAll({ behavior: 'wait' });

  const replay = page.waitForResponse(
    (response) => response.url().endsWith('/work-reports') && response.status() === 201,
  );
  await launchApp(page);
  await replay;

  await expect(page.getByText('Reports on this phone')).toHaveCount(0);
  expect(await listReports(hire)).toHaveLength(1);
});
