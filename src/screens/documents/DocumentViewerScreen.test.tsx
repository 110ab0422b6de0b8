import { createDocument, createDocumentSummary } from '@dev/jest/dispatchFixtures';
import { pressButton } from '@dev/jest/pressButton';
import { renderScreen } from '@dev/jest/renderScreen';
import { createProblem, stubApi } from '@dev/jest/stubApi';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import type { GeneratedDoc } from '@/services/documentService';
import { queryClient } from '@/services/queryClient';
import { DocumentViewerScreen } from './DocumentViewerScreen';

const PENDING: Partial<GeneratedDoc> = {
  approval: 'pending',
  requestedAt: '2027-06-08T00:38:00.000Z',
  requestedByName: 'Kim Min-jun',
  allowedActions: ['approve', 'reject'],
};
const DRAFT: Partial<GeneratedDoc> = { allowedActions: ['requestApproval', 'edit'] };

async function renderViewer(overrides: Partial<GeneratedDoc>, fileResponse: string | object = 'pdf') {
  const api = stubApi({ 'GET /documents/document-1': createDocument(overrides), 'GET /files/file-1': fileResponse });
  const rendered = await renderScreen(DocumentViewerScreen, {
    params: { documentId: 'document-1' },
    destinations: ['RevisionForm', 'WorkDetailsForm'],
  });
  await screen.findByText(/^Version \d · /);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  return { api, ...rendered };
}

test('approves the version and the hash that are on screen', async () => {
  const { api } = await renderViewer(PENDING);
  api.setStub('POST /documents/document-1/approve', undefined);
  await fireEventAsync(await screen.findByTestId('pdf-view'), 'load', 2);
  await pressButton('Approve');
  await waitFor(() =>
    expect(api.getRequests('POST /documents/document-1/approve')[0]?.body).toEqual({
      version: 1,
      sha256: 'a'.repeat(64),
    }),
  );
});

test('does not allow approving until the pages are on screen', async () => {
  await renderViewer(PENDING);
  await screen.findByTestId('pdf-view');
  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
});

test('does not allow approving a PDF that failed to load', async () => {
  await renderViewer(PENDING, createProblem(500, 'internalError'));
  await screen.findByText('We could not load this');
  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
});

test('rejects with the typed reason', async () => {
  const { api } = await renderViewer(PENDING);
  api.setStub('POST /documents/document-1/reject', undefined);
  await pressButton('Reject');
  await fireEventAsync.changeText(await screen.findByLabelText('Reason'), 'Add Saturday');
  await pressButton('Reject');
  await waitFor(() =>
    expect(api.getRequests('POST /documents/document-1/reject')[0]?.body).toEqual({
      version: 1,
      reason: 'Add Saturday',
    }),
  );
});

test('shows the approver and the Seoul time of an approval', async () => {
  await renderViewer({ approval: 'approved', approverName: 'Jung Ha-eun', approvedAt: '2027-06-08T01:05:00.000Z' });
  expect(await screen.findByText(/^Jung Ha-eun · 8 Jun 2027.* 10:05$/)).toBeVisible();
});

test('opens the terms form to edit a rejected contract', async () => {
  const { getCurrentRoute } = await renderViewer({
    approval: 'rejected',
    rejectReason: 'Add Saturday',
    allowedActions: ['edit', 'reissue'],
  });
  await pressButton('Edit');
  expect(getCurrentRoute()).toMatchObject({ name: 'RevisionForm', params: { kind: 'terms' } });
});

test('asks for missing work details instead of offering approval', async () => {
  const { getCurrentRoute } = await renderViewer({ ...DRAFT, docType: 'workPlan', missingDetails: ['travelRoute'] });
  await screen.findByText('Work details needed');
  expect(screen.queryByRole('button', { name: 'Request approval' })).toBeNull();
  await pressButton('Add work details');
  expect(getCurrentRoute()?.name).toBe('WorkDetailsForm');
});

test('points to Profile when the company has no approver', async () => {
  await renderViewer({ ...DRAFT, hasApprover: false });
  await pressButton('Request approval');
  expect(await screen.findByRole('button', { name: 'Open Profile' })).toBeVisible();
});

test('opens an earlier version from the history', async () => {
  const earlierVersion = createDocumentSummary({ id: 'document-0', standing: 'superseded' });
  const { api } = await renderViewer({ version: 2, versions: [createDocumentSummary({ version: 2 }), earlierVersion] });
  api.setStub('GET /documents/document-0', createDocument(earlierVersion));
  await pressButton('Version history');
  await pressButton(/Version 1/);
  expect(await screen.findByText('No longer in force')).toBeVisible();
});

test('retries a PDF that is still pending', async () => {
  const { api } = await renderViewer({ fileKey: null, sha256: null });
  await screen.findByText('Preparing the PDF');
  api.setStub('POST /dispatches/dispatch-1/retry-documents', () =>
    api.setStub('GET /documents/document-1', createDocument()),
  );
  await pressButton('Try again');
  expect(await screen.findByTestId('pdf-view')).toBeVisible();
});
