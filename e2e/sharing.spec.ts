import { expect, type Page } from '@playwright/test';
import { findInMail } from './support/api';
import { openScreen, signIn } from './support/app';
import { createDispatch } from './support/dispatches';
import { API_URL } from './support/environment';
import { test } from './support/test';

async function openShareSheet(page: Page) {
  const { requester, dispatchId } = await createDispatch();
  await signIn(page, requester);
  await openScreen(page, 'DispatchDetail', { dispatchId });
  await page.getByRole('tab', { name: 'Documents' }).click();
  await page.getByRole('button', { name: 'Share', exact: true }).click();
  return { dispatchId, sheet: page.getByRole('dialog', { name: 'Share documents' }) };
}

test('acceptance check 11: e-mailing the qualification documents queues a link and logs it', async ({
  page,
  context,
}) => {
  const { dispatchId, sheet } = await openShareSheet(page);
  const recipient = `${dispatchId}@sejin.example`;

  await sheet.getByRole('radio', { name: 'E-mail' }).click();
  await sheet.getByLabel('Send to').fill(recipient);
  const responsePromise = page.waitForResponse(
    (response) => response.request().method() === 'POST' && response.url().endsWith('/share-logs'),
  );
  await sheet.getByRole('button', { name: 'Send link to 6 files' }).click();

  expect(await (await responsePromise).json()).toMatchObject({ channel: 'email', recipient, deliveryStatus: 'queued' });
  await expect(page.getByText('E-mail queued')).toBeVisible();
  await expect(page.getByRole('button', { name: `Revoke the link sent to ${recipient}` })).toBeVisible();

  const linkPath = await findInMail(recipient, /\/links\/\S+/);
  const linkPage = await context.newPage();
  await linkPage.goto(API_URL + linkPath);
  const downloadPromise = linkPage.waitForEvent('download');
  await linkPage.getByRole('link', { name: 'PDF 내려받기' }).click();
  expect(await (await downloadPromise).failure()).toBeNull();
});

test('a KakaoTalk share is logged once the share sheet completes', async ({ page }) => {
  const { sheet } = await openShareSheet(page);

  await sheet.getByRole('button', { name: 'Share 6 files as one PDF' }).click();
  await page.getByRole('button', { name: 'KakaoTalk', exact: true }).click();

  await expect(sheet).toBeHidden();
  await expect(page.getByText('KakaoTalk', { exact: true })).toBeVisible();
});
