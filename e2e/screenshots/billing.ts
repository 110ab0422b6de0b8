import { expect } from '@playwright/test';
import type { Schema } from '@/services/apiTypes';
import type { WorkReport } from '@/services/workReportService';
import { callApi, getItemId, type TestAccount } from '../support/api';
import { openScreen, setOffline } from '../support/app';
import { createHireWithWithheldPhoto } from '../support/dispatches';
import { EMPTY_PAGE } from '../support/requestStates';
import { addButtonPress, captureScene, captureScreenStates, type SceneContext } from '../support/scenes';

function getDispatchId(account: TestAccount, status: Schema<'DispatchStatus'>): Promise<string> {
  return getItemId(account, `/dispatches?status=${status}`);
}

async function openReportsTab({ page, account }: SceneContext): Promise<void> {
  await openScreen(page, 'DispatchDetail', { dispatchId: await getDispatchId(account, 'inProgress'), tab: 'reports' });
}

async function findReport(account: TestAccount, isMatch: (report: WorkReport) => boolean): Promise<WorkReport> {
  const path = `/dispatches/${await getDispatchId(account, 'inProgress')}/work-reports`;
  const { items } = await callApi<Schema<'WorkReportList'>>(account, 'GET', path);
  return items.find(isMatch)!;
}

async function openReportForm(
  { page, account }: SceneContext,
  isMatch: (report: WorkReport) => boolean,
): Promise<void> {
  const { dispatchId, date } = await findReport(account, isMatch);
  await openScreen(page, 'WorkReportForm', { dispatchId, date });
}

async function createSupplierWithWithheldPhoto(): Promise<TestAccount> {
  return (await createHireWithWithheldPhoto()).supplier;
}

function hasPhoto({ photoKey }: WorkReport): boolean {
  return photoKey !== null;
}

async function openReportSheet(context: SceneContext): Promise<void> {
  await openReportsTab(context);
  await context.page.getByRole('button', { name: /42 m/ }).click();
}

async function queueReportOffline(context: SceneContext): Promise<void> {
  const { page, t } = context;
  await openReportsTab(context);
  await page.getByRole('button', { name: t('reports.write') }).click();
  await page.getByLabel(t('reports.description')).fill('맨홀 터파기');
  await setOffline(page, true);
  await page.getByRole('button', { name: t('reports.submitHours', { hours: 8 }) }).click();
  await expect(page.getByText(t('reports.queuedOffline'))).toBeVisible();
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

captureScene('reports-withheld-photo', {
  login: createSupplierWithWithheldPhoto,
  async open(context) {
    await openReportsTab(context);
    await context.page
      .getByRole('button', { name: context.t('reports.reviewPhoto'), exact: true })
      .scrollIntoViewIfNeeded();
  },
});
captureScene('work-photo-needs-review', {
  login: createSupplierWithWithheldPhoto,
  open: addButtonPress(openReportsTab, (t) => t('reports.reviewPhoto')),
});

captureScreenStates('work-photo', {
  login: 'supplier',
  request: '/files/*/metadata',
  open: async ({ page, account }) =>
    openScreen(page, 'WorkPhoto', { fileKey: (await findReport(account, hasPhoto)).photoKey! }),
});

captureScene('report-sheet', { login: 'requester', open: openReportSheet });
captureScene('report-return-sheet', {
  login: 'requester',
  open: addButtonPress(openReportSheet, (t) => t('reports.return')),
});

captureScreenStates('report-form', {
  login: 'supplier',
  request: '/dispatches/*',
  open: (context) => openReportForm(context, hasPhoto),
});
captureScene('report-form-new', { login: 'supplier', open: addButtonPress(openReportsTab, (t) => t('reports.write')) });
captureScene('report-form-returned', {
  login: 'supplier',
  open: (context) => openReportForm(context, ({ status }) => status === 'returned'),
});
captureScene('report-form-confirmed', {
  login: 'supplier',
  open: (context) => openReportForm(context, ({ status }) => status === 'confirmed'),
});

captureScene('report-waiting', { isViewportDependent: true, login: 'supplier', open: queueReportOffline });
captureScene('report-waiting-on-home', {
  login: 'supplier',
  async open(context) {
    const { page, t } = context;
    await queueReportOffline(context);
    await page.getByRole('button', { name: t('common.back') }).click();
    await expect(page.getByText(t('reports.queuedOffline'))).toBeHidden();
    await page.getByText(t('reports.queueTitle')).scrollIntoViewIfNeeded();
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
  open: addButtonPress(openLatestStatement, (t) => t('billing.openPdf')),
});
captureScene('statement-payment-sheet', {
  login: 'supplier',
  open: addButtonPress(openLatestStatement, (t) => t('billing.markPaid')),
});

captureScene('guarantee', {
  login: 'supplier',
  async open({ page, account }) {
    await openScreen(page, 'DispatchDetail', {
      dispatchId: await getDispatchId(account, 'inProgress'),
      isGuaranteeFirst: true,
    });
  },
});
