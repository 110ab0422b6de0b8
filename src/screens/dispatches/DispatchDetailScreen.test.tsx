import { createDispatch, createDocumentSummary, createRevision, TERMS } from '@dev/jest/dispatchFixtures';
import { pressButton } from '@dev/jest/pressButton';
import { renderScreen } from '@dev/jest/renderScreen';
import { stubApi } from '@dev/jest/stubApi';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import type { Dispatch } from '@/services/dispatchService';
import { DispatchDetailScreen } from './DispatchDetailScreen';

const DISPATCH_ROUTE = 'GET /dispatches/dispatch-1';

async function renderDetail(overrides: Partial<Dispatch>, tab = 'overview') {
  const api = stubApi({ [DISPATCH_ROUTE]: createDispatch(overrides) });
  const rendered = await renderScreen(DispatchDetailScreen, {
    params: { dispatchId: 'dispatch-1', tab },
    destinations: ['DocumentViewer', 'NewRequest', 'RevisionForm'],
  });
  await screen.findByText('Excavator 14 t');
  await waitFor(() => expect(screen.queryByLabelText('Loading')).not.toBeOnTheScreen());
  return { api, ...rendered };
}

test('calls the operator', async () => {
  const { adapters } = await renderDetail({});
  await pressButton('Call Park Sang-chul');
  expect(adapters.linking.dialPhoneNumber).toHaveBeenCalledWith('01055500217');
});

test('offers only the actions that the server allows', async () => {
  await renderDetail({ allowedActions: ['revise', 'finishEarly'] });
  expect(screen.getByText('Extend')).toBeVisible();
  expect(screen.getByText('Finish early')).toBeVisible();
  expect(screen.queryByText('Change operator')).toBeNull();
  expect(screen.queryByText('Cancel dispatch')).toBeNull();
});

test('cancels with the typed reason', async () => {
  const { api } = await renderDetail({ allowedActions: ['cancel'] });
  api.setStub('POST /dispatches/dispatch-1/cancel', undefined);
  await pressButton('Cancel dispatch');
  await fireEventAsync.changeText(await screen.findByLabelText('Reason'), 'Work postponed');
  await pressButton('Cancel dispatch');
  await screen.findByText('Dispatch cancelled');
  expect(api.getRequests('POST /dispatches/dispatch-1/cancel')[0]?.body).toEqual({ reason: 'Work postponed' });
});

test('starts a new request from a completed dispatch', async () => {
  const { getCurrentRoute } = await renderDetail({ status: 'completed', allowedActions: ['requestAgain'] });
  await pressButton('Request again');
  expect(getCurrentRoute()).toMatchObject({ name: 'NewRequest', params: { sourceRequestId: 'request-1' } });
});

test("leads to the reopened request after the supplier's cancellation", async () => {
  await renderDetail({ status: 'cancelled', endedBy: 'supplier', allowedActions: ['requestAgain'] });
  expect(screen.getByRole('button', { name: 'View request' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Request again' })).not.toBeOnTheScreen();
});

test('shows the year of a hire that ended in an earlier year', async () => {
  await renderDetail({ startDate: '2025-06-14', endDate: '2025-06-18' });
  expect(screen.getByText('14–18 Jun 2025')).toBeVisible();
});

test('warns about a qualification document that expired during the job', async () => {
  await renderDetail({ expiringQualDocs: [{ docType: 'insurance', expiresOn: '2027-06-15', isExpired: true }] });
  expect(screen.getByText('Insurance expired on 15 Jun')).toBeVisible();
});

describe('a pending revision', () => {
  test('shows each change as before and after', async () => {
    await renderDetail({ latestProposal: createRevision() });
    expect(screen.getByLabelText('Daily rate: from ₩750,000 to ₩800,000')).toBeVisible();
  });

  test('shows only the part of the site that changed', async () => {
    const terms = { ...TERMS, site: { ...TERMS.site, address: '50 Dongtan Mullyu-ro' } };
    await renderDetail({ latestProposal: createRevision({ terms, changedFields: ['site'] }) });
    expect(screen.getByLabelText('Site details: from 48 Dongtan Mullyu-ro to 50 Dongtan Mullyu-ro')).toBeVisible();
  });

  test('is signed only after a confirmation', async () => {
    const { api } = await renderDetail({ latestProposal: createRevision() });
    api.setStub('POST /revisions/revision-2/agree', undefined);
    await pressButton('Agree');
    expect(api.getRequests('POST /revisions/revision-2/agree')).toHaveLength(0);
    await pressButton('Agree and sign');
    expect(await screen.findByText('Contract changed')).toBeVisible();
  });

  test('can only be withdrawn by the side that proposed it', async () => {
    await renderDetail({ latestProposal: createRevision({ proposedBy: 'requester', allowedActions: ['withdraw'] }) });
    expect(screen.getByRole('button', { name: 'Withdraw' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Agree' })).toBeNull();
  });
});

describe('the Documents tab', () => {
  const pendingDocuments = { documentsPending: true, documents: [createDocumentSummary({ fileKey: null })] };

  test('opens a document', async () => {
    const { getCurrentRoute } = await renderDetail({}, 'documents');
    await pressButton(/Rental contract/);
    expect(getCurrentRoute()).toMatchObject({ name: 'DocumentViewer', params: { documentId: 'document-1' } });
  });

  test('polls until pending documents are ready', async () => {
    const { api } = await renderDetail(pendingDocuments, 'documents');
    expect(screen.getByText('Documents pending')).toBeVisible();
    api.setStub(DISPATCH_ROUTE, createDispatch());
    await waitFor(() => expect(screen.queryByText('Documents pending')).not.toBeOnTheScreen(), { timeout: 10_000 });
  });
});
