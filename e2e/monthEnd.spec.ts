import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import type { Schema } from '@/services/apiTypes';
import { addCalendarDays, formatDate } from '@/utils/dates';
import { advanceClock, callApi, getServerDate } from './support/api';
import { getButton, openScreen, pickDateTime, pickFile, signIn } from './support/app';
import { createDispatch, getDispatch, type TestDispatch } from './support/dispatches';
import { ID_CARD_PATH, uploadImages } from './support/fleet';
import { test } from './support/test';

const HOUR_MS = 60 * 60 * 1000;

/** Returns a date at least two days ahead that is the fourth last day of its month. */
async function findStartDate(): Promise<string> {
  let date = await getServerDate(2);
  while (!addCalendarDays(date, 4).endsWith('-01')) date = addCalendarDays(date, 1);
  return date;
}

async function advanceToEvening(date: string): Promise<void> {
  const { now } = await advanceClock(0);
  await advanceClock((Date.parse(`${date}T18:00:00+09:00`) - Date.parse(now)) / HOUR_MS);
}

async function selectDayType(page: Page, name: string): Promise<void> {
  await getButton(page, /^Day type/).click();
  await page.getByRole('radio', { name }).click();
}

async function submitForm(page: Page, label: RegExp, text: string): Promise<void> {
  await page.getByLabel(label).fill(text);
  const submission = page.waitForResponse(
    (response) => response.url().endsWith('/work-reports') && response.status() === 201,
  );
  await getButton(page, /^Submit report/).click();
  await submission;
}

async function postFullDay({ supplier, dispatchId }: TestDispatch, date: string): Promise<void> {
  const report = { date, dayType: 'full', hours: 8, overtime: 0, description: 'Backfill' };
  await callApi(supplier, 'POST', `/dispatches/${dispatchId}/work-reports`, report);
}

test('month end: a ten-day job gives two correct statements and an evidence bundle', async ({ page }) => {
  test.slow();
  const startDate = await findStartDate();
  const getDay = (index: number) => addCalendarDays(startDate, index);
  const hire = await createDispatch({
    request: { startDate, endDate: getDay(7), offeredRate: 750_000, transportFee: 200_000 },
    unit: { documentsValidUntil: getDay(8) },
  });
  const { requester, supplier, dispatchId } = hire;
  const { equipmentId, siteId } = await getDispatch(supplier, dispatchId);

  await test.step('the supplier reports overtime, a rain day and a third day', async () => {
    await advanceToEvening(getDay(2));
    await signIn(page, supplier);
    await openScreen(page, 'WorkReportForm', { dispatchId, date: getDay(0) });
    await getButton(page, 'Increase Overtime').click({ clickCount: 2, delay: 50 });
    await submitForm(page, /^Work done/, 'Topsoil');
    await openScreen(page, 'WorkReportForm', { dispatchId, date: getDay(1) });
    await selectDayType(page, 'Not worked');
    await submitForm(page, /^Reason/, 'Heavy rain');
    await postFullDay(hire, getDay(2));
  });

  await test.step('the requester returns the third day and proposes two more days', async () => {
    await signIn(page, requester);
    await getButton(page, /^Confirm work report/).click();
    await getButton(page, /Backfill/).click();
    await getButton(page, 'Return').click();
    const returnSheet = page.getByRole('dialog', { name: 'Return this report?' });
    await returnSheet.getByLabel('Reason').fill('Morning only');
    await returnSheet.getByRole('button', { name: 'Return' }).click();
    await getButton(page, 'Confirm 2 reports').click();
    await expect(getButton(page, /^Confirm \d/)).toHaveCount(0);

    await page.getByRole('tab', { name: 'Overview' }).click();
    await getButton(page, 'Extend').click();
    await pickDateTime(getButton(page, /^New end date/), getDay(9));
    await getButton(page, 'Send for agreement').click();
    await expect(page.getByText('Waiting for agreement', { exact: true })).toBeInViewport();
  });

  await test.step('the supplier corrects the report and agrees to the extension', async () => {
    await signIn(page, supplier);
    await openScreen(page, 'WorkReportForm', { dispatchId, date: getDay(2) });
    await expect(page.getByText('Morning only')).toBeVisible();
    await selectDayType(page, 'Half day');
    await submitForm(page, /^Work done/, 'Morning backfill');

    await openScreen(page, 'DispatchDetail', { dispatchId });
    await getButton(page, 'Agree').click();
    await getButton(page, 'Agree and sign').click();
    await expect(page.getByText(/· 10 days$/)).toBeVisible();
    await expect(page.getByText(/^Insurance expires on/)).toBeVisible();
  });

  await test.step('the supplier renews the documents that expire before the new last day', async () => {
    const { fileKey } = await uploadImages(supplier, 'inspection', [await readFile(ID_CARD_PATH)]);
    const inspection = { subjectType: 'equipment', subjectId: equipmentId, docType: 'inspection', fileKey };
    await callApi(supplier, 'POST', '/qual-docs', { ...inspection, expiresOn: getDay(365) });

    await openScreen(page, 'OwnEquipment', { equipmentId });
    await getButton(page, /^Insurance ends/).click();
    await getButton(page, 'Renew').click();
    await pickFile(getButton(page, 'Library'), ID_CARD_PATH);
    await getButton(page, 'Upload 1 file').click();
    await expect(page.getByText('ID number hidden')).toBeVisible({ timeout: 30_000 });
    await pickDateTime(getButton(page, 'Expiry date'), getDay(365));
    await getButton(page, 'Save').click();
    await expect(page.getByText('Insurance saved')).toBeVisible();
    expect((await getDispatch(requester, dispatchId)).expiringQualDocs).toEqual([]);
  });

  await test.step('the remaining days are reported and confirmed after completion', async () => {
    await advanceToEvening(getDay(10));
    for (let index = 3; index <= 9; index++) await postFullDay(hire, getDay(index));
    await signIn(page, requester);
    await openScreen(page, 'DispatchDetail', { dispatchId, tab: 'reports' });
    await expect(page.getByText('Completed')).toBeVisible();
    await getButton(page, 'Confirm 8 reports').click();
    await expect(getButton(page, 'Confirm 8 reports')).toHaveCount(0);
  });

  // 2.5 days, 1 hour of overtime and transport: 2,168,750 + VAT. Then 6 days: 4,500,000 + VAT.
  const expectedStatements = [
    { month: getDay(0).slice(0, 7), total: '2,385,625', dueDate: getDay(3 + 30) },
    { month: getDay(9).slice(0, 7), total: '4,950,000', dueDate: getDay(9 + 30) },
  ];

  await test.step('each month has its statement', async () => {
    for (const { month, total, dueDate } of expectedStatements) {
      await getButton(page, `Statement for ${formatDate(month, 'en', 'month')}`).click();
      await expect(page.getByText(`₩${total}`)).toBeVisible();
      await expect(page.getByText(`Due ${formatDate(dueDate, 'en', 'long')}`)).toBeVisible();
      await getButton(page, 'Back').click();
      const path = `/statements/${siteId}/${supplier.id}/${month}`;
      expect(await callApi<Schema<'Statement'>>(supplier, 'GET', path)).toMatchObject({ unconfirmedCount: 0 });
    }
  });

  await test.step('the evidence bundle holds the contract, the reports and both statements', async () => {
    await signIn(page, supplier);
    await openScreen(page, 'DispatchDetail', { dispatchId });
    await getButton(page, /^Evidence bundle/).click();
    const expectedTexts = [
      '임대차계약서',
      'Heavy rain',
      'Morning backfill',
      ...expectedStatements.map(({ total }) => total),
    ];
    for (const text of expectedTexts)
      await expect(page.getByTestId('pdf-view')).toContainText(text, { timeout: 60_000 });
  });
});
