import { expect } from '@playwright/test';
import { callApi, getServerDate } from './support/api';
import { openScreen, pickDateTime, signIn } from './support/app';
import { createApprover, createDispatch, requestContractApproval } from './support/dispatches';
import { test } from './support/test';

test('acceptance check 9: an approved contract shows its timestamp and cannot be edited', async ({ page }) => {
  const { requester, dispatchId } = await createDispatch();
  const approver = await createApprover(requester);
  const editButton = page.getByRole('button', { name: 'Edit', exact: true });
  const approvalRecord = page.getByText(/^정하은 · .*\d{2}:\d{2}$/);

  async function openContractAsRequester(): Promise<void> {
    await signIn(page, requester);
    await openScreen(page, 'DispatchDetail', { dispatchId, tab: 'documents' });
    await page.getByRole('button', { name: /^Rental contract/ }).click();
  }

  await openContractAsRequester();
  await expect(editButton).toBeEnabled();
  await page.getByRole('button', { name: 'Request approval' }).click();
  await expect(page.getByText('Waiting for approval')).toBeVisible();

  await signIn(page, approver);
  await page.getByRole('tab', { name: 'Approvals' }).click();
  await page.getByRole('button', { name: /^Rental contract Version 1 Pending/ }).click();
  await expect(page.getByTestId('pdf-view')).toContainText('임대차계약서');
  await page.getByRole('button', { name: 'Approve', exact: true }).click();

  await expect(approvalRecord).toBeVisible();
  await expect(page.getByTestId('pdf-view')).toContainText('SHA-256');

  await openContractAsRequester();
  await expect(approvalRecord).toBeVisible();
  await expect(page.getByText('Approved documents are read-only')).toBeVisible();
  await expect(editButton).toHaveCount(0);
});

test('a rejected contract is edited into version 2, which the supplier signs', async ({ page }) => {
  const dispatch = await createDispatch();
  const approver = await createApprover(dispatch.requester);
  const documentId = await requestContractApproval(dispatch);
  await callApi(approver, 'POST', `/documents/${documentId}/reject`, { version: 1, reason: 'Add Saturday' });

  await signIn(page, dispatch.requester);
  await openScreen(page, 'DocumentViewer', { documentId });
  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await pickDateTime(page.getByRole('button', { name: /^End date/ }), await getServerDate(12));
  await page.getByRole('button', { name: 'Send for agreement' }).click();
  await expect(page.getByText('The supplier’s signature is outstanding')).toBeVisible();

  await signIn(page, dispatch.supplier);
  await openScreen(page, 'DispatchDetail', { dispatchId: dispatch.dispatchId });
  await page.getByRole('button', { name: 'Agree', exact: true }).click();
  await page.getByRole('button', { name: 'Agree and sign' }).click();
  await expect(page.getByText(/· 6 days$/)).toBeVisible();
  await page.getByRole('tab', { name: 'Documents' }).click();
  await expect(page.getByRole('button', { name: 'Rental contract Version 2 Draft' })).toBeVisible();
});
