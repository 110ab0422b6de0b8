import { expect } from '@playwright/test';
import type { Schema } from '@/services/apiTypes';
import { callApi, getServerDate, type TestAccount } from '../support/api';
import { openScreen, setOffline } from '../support/app';
import { captureScene, captureScreenStates, type SceneContext } from '../support/scenes';

const EMPTY_PAGE = { items: [], nextCursor: null };

async function getDispatchId(account: TestAccount, status: Schema<'DispatchStatus'>): Promise<string> {
  const { items } = await callApi<{ items: { id: string }[] }>(account, 'GET', `/dispatches?status=${status}`);
  return items[0]!.id;
}

async function openReportsTab({ page, account }: SceneContext): Promise<void> {
  await openScreen(page, 'DispatchDetail', { dispatchId: await getDispatchId(account, 'inProgress'), tab: 'reports' });
}

async function openReportForm({ page, account }: SceneContext, dayOffset: number): Promise<void> {
  const dispatchId = await getDispatchId(account, 'inProgress');
  await openScreen(page, 'WorkReportForm', { dispatchId, date: await getServerDate(dayOffset) });
}

async function openLatestStatement({ page, account }: SceneContext): Promise<void> {
  const path = '/statements/unpaid?side=supplier';
  const { items } = await callApi<{ items: Schema<'StatementSummary'>[] }>(account, 'GET', path);
  const { siteId, supplierId, month } = items.at(-1)!;
  await openScreen(page, 'StatementDetail', { siteId, supplierId, month });
}

captureScreenStates('reports', { login: 'requester', request: '/dispatches/*/work-reports', open: openReportsTab });
captureScene('reports-supplier', { login: 'supplier', open: openReportsTab });

captureScene('reports-not-started', {
  login: 'supplier',
  async open({ page, account }) {
    await openScreen(page, 'DispatchDetail', { dispatchId: await getDispatchId(account, 'scheduled'), tab: 'reports' });
  },
});

captureScene('report-sheet', {
  login: 'requester',
  async open(context) {
    await openReportsTab(context);
    await context.page.getByRole('button', { name: /42 m/ }).click();
  },
});

captureScreenStates('report-form', {
  login: 'supplier',
  request: '/dispatches/*',
  open: (context) => openReportForm(context, -1),
});
captureScene('report-form-new', { login: 'supplier', open: (context) => openReportForm(context, 0) });
captureScene('report-form-returned', { login: 'supplier', open: (context) => openReportForm(context, -3) });

captureScene('report-waiting', {
  login: 'supplier',
  async open(context) {
    const { page, t } = context;
    await openReportsTab(context);
    await page.getByRole('button', { name: t('reports.write') }).click();
    await page.getByLabel(t('reports.description')).fill('맨홀 터파기');
    await setOffline(page, true);
    await page.getByRole('button', { name: t('reports.submitHours', { hours: 8 }) }).click();
    await expect(page.getByText(t('reports.queuedOffline'))).toBeVisible();
  },
});

captureScreenStates('statements', {
  login: 'requester',
  request: '/statements',
  emptyResponse: { items: [], totals: { amount: 0, vat: 0, total: 0 }, outstandingAmount: 0 },
  open: ({ page }) => openScreen(page, 'Statements'),
});

captureScreenStates('statements-unpaid', {
  login: 'supplier',
  request: '/statements/unpaid',
  emptyResponse: EMPTY_PAGE,
  async open({ page, t }) {
    await openScreen(page, 'Statements');
    await page.getByRole('tab', { name: t('billing.views.unpaid') }).click();
  },
});

captureScreenStates('statement', { login: 'supplier', request: '/statements/*/*/*', open: openLatestStatement });

captureScene('statement-pdf', {
  login: 'supplier',
  async open(context) {
    await openLatestStatement(context);
    await context.page.getByRole('button', { name: context.t('billing.openPdf') }).click();
  },
});

captureScene('guarantee', {
  login: 'supplier',
  async open({ page, t, account }) {
    await openScreen(page, 'DispatchDetail', { dispatchId: await getDispatchId(account, 'inProgress') });
    await page.getByRole('button', { name: t('billing.guarantee.evidence') }).scrollIntoViewIfNeeded();
  },
});
