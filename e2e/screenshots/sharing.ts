import type { Schema } from '@/services/apiTypes';
import { callApi, getItemId } from '../support/api';
import { openScreen, signIn } from '../support/app';
import { createDispatch } from '../support/dispatches';
import { stubResponse } from '../support/requestStates';
import { captureScene, captureScreenStates, type SceneContext } from '../support/scenes';

// Scenes that write to the share log use a dispatch of their own, because the demo data must not change.

async function openDemoDocuments({ page, account }: SceneContext) {
  const dispatchId = await getItemId(account, '/dispatches?status=inProgress');
  await openScreen(page, 'DispatchDetail', { dispatchId, tab: 'documents' });
}

async function openShareSheet(context: SceneContext) {
  await openDemoDocuments(context);
  await context.page.getByRole('button', { name: context.t('common.share'), exact: true }).click();
}

async function enterRecipient(context: SceneContext, recipient: string) {
  const { page, t } = context;
  await openShareSheet(context);
  await page.getByRole('radio', { name: t('sharing.channels.email') }).click();
  await page.getByLabel(t('sharing.sheet.recipient')).fill(recipient);
}

async function createShareHistory() {
  const dispatch = await createDispatch();
  const { requester, dispatchId } = dispatch;
  const { qualDocs } = await callApi<Schema<'DispatchFiles'>>(requester, 'GET', `/dispatches/${dispatchId}/files`);
  const docIds = qualDocs.map(({ id }) => id);
  const postShare = (body: object) =>
    callApi(requester, 'POST', `/dispatches/${dispatchId}/share-logs`, { docIds, ...body });
  await postShare({ channel: 'kakao' });
  const revokedShare = await postShare({
    channel: 'email',
    recipient: 'site.safety.management.team@sejin-construction.example',
  });
  await callApi(requester, 'POST', `/share-logs/${revokedShare.id}/revoke`);
  await postShare({ channel: 'email', recipient: 'safety@sejin.example' });
  return dispatch;
}

async function scrollToHeading({ page }: SceneContext, name: string) {
  await page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

async function openShareLog(context: SceneContext) {
  const { requester, dispatchId } = await createShareHistory();
  await signIn(context.page, requester);
  await openScreen(context.page, 'DispatchDetail', { dispatchId, tab: 'documents' });
  await context.page.getByText('safety@sejin.example').waitFor();
  await scrollToHeading(context, context.t('sharing.log.title'));
}

captureScene('share-sheet-kakao', { login: 'requester', open: openShareSheet });

captureScene('share-sheet-email', {
  login: 'requester',
  open: (context) => enterRecipient(context, 'safety@sejin.example'),
});

captureScene('share-sheet-invalid-address', {
  login: 'requester',
  async open(context) {
    await enterRecipient(context, 'safety@');
    await context.page.getByRole('dialog').getByRole('button').last().click();
  },
});

captureScene('share-log', { open: openShareLog });

captureScene('revoke-link', {
  async open(context) {
    await openShareLog(context);
    const name = context.t('sharing.log.revokeLabel', { recipient: 'safety@sejin.example' });
    await context.page.getByRole('button', { name }).click();
  },
});

captureScene('downloads', {
  login: 'supplier',
  async open(context) {
    const download = { userName: '김민준', docCount: 6, downloadedAt: new Date().toISOString() };
    const items = [
      { ...download, id: '1', linkRecipient: 'safety@sejin.example' },
      { ...download, id: '2', linkRecipient: null },
    ];
    await stubResponse(context.page, '/dispatches/*/downloads', { items, nextCursor: 'next' });
    await openDemoDocuments(context);
    await context.page
      .getByRole('button', { name: context.t('sharing.showMore') })
      .last()
      .scrollIntoViewIfNeeded();
  },
});

captureScreenStates('qualification-documents', {
  login: 'requester',
  request: '/dispatches/*/files',
  emptyResponse: { qualDocAccess: 'expired', qualDocs: [], jobDocIds: [], allowedActions: [] },
  async open(context) {
    await openDemoDocuments(context);
    await scrollToHeading(context, context.t('sharing.qualDocs.title'));
  },
});

// The owner's own download leaves no record.
captureScreenStates('file-viewer', {
  login: 'supplier',
  request: '/dispatches/*/bundle',
  async open(context) {
    await openDemoDocuments(context);
    await context.page.getByRole('button', { name: context.t('common.qualDocTypes.safetyTraining') }).click();
  },
});
