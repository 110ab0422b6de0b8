import { createDispatch } from '@dev/jest/dispatchFixtures';
import { pressButton } from '@dev/jest/pressButton';
import { renderScreen } from '@dev/jest/renderScreen';
import { createProblem, stubApi } from '@dev/jest/stubApi';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { RevisionFormScreen } from './RevisionFormScreen';
import { WorkDetailsFormScreen } from './WorkDetailsFormScreen';

const REVISION_ROUTE = 'POST /dispatches/dispatch-1/revisions';
const DETAILS_ROUTE = 'PUT /dispatches/dispatch-1/work-details';

async function renderRevisionForm(kind: string, operators: object[] = []) {
  const api = stubApi({
    'GET /dispatches/dispatch-1': createDispatch(),
    'GET /dispatches/dispatch-1/replacement-operators': { items: operators },
    [REVISION_ROUTE]: createDispatch(),
  });
  await renderScreen(RevisionFormScreen, { params: { dispatchId: 'dispatch-1', kind } });
  return api;
}

async function sendRevision() {
  await pressButton('Send for agreement');
}

describe('the revision form', () => {
  test('proposes one more day as an extension, and no other term', async () => {
    const api = await renderRevisionForm('extension');
    await sendRevision();
    await screen.findByText('Sent for agreement');
    expect(api.getRequests(REVISION_ROUTE)[0]?.body).toEqual({ endDate: '2027-06-19', reason: '' });
  });

  test('shows the server refusal of the end date', async () => {
    const api = await renderRevisionForm('extension');
    api.setStub(
      REVISION_ROUTE,
      createProblem(422, 'excludesReportedWork', [{ field: 'endDate', code: 'excludesReportedWork' }]),
    );
    await sendRevision();
    expect(await screen.findByText('Work is already reported after this date.')).toBeVisible();
  });

  test('sends a changed rate with the current terms', async () => {
    const api = await renderRevisionForm('terms');
    await fireEventAsync.changeText(await screen.findByLabelText('Daily rate'), '800000');
    await sendRevision();
    await screen.findByText('Sent for agreement');
    expect(api.getRequests(REVISION_ROUTE)[0]?.body).toMatchObject({
      dailyRate: '800,000',
      endDate: '2027-06-18',
      transportFee: 0,
    });
  });

  test('proposes the chosen operator', async () => {
    const api = await renderRevisionForm('operator', [
      { id: 'operator-2', name: 'Oh Tae-sik', documentsValidUntil: null },
    ]);
    await pressButton(/New operator/);
    await fireEventAsync.press(await screen.findByRole('radio', { name: 'Oh Tae-sik' }));
    await sendRevision();
    await screen.findByText('Sent for agreement');
    expect(api.getRequests(REVISION_ROUTE)[0]?.body).toEqual({ operatorId: 'operator-2', reason: '' });
  });

  test('says why there is no operator to choose', async () => {
    await renderRevisionForm('operator');
    expect(await screen.findByText('No other operator is available')).toBeVisible();
  });
});

describe('the work details form', () => {
  async function saveTravelRoute(editedDocType?: string) {
    const api = stubApi({ 'GET /dispatches/dispatch-1': createDispatch(), [DETAILS_ROUTE]: createDispatch() });
    const rendered = await renderScreen(WorkDetailsFormScreen, {
      params: { dispatchId: 'dispatch-1', editedDocType },
      destinations: ['DocumentViewer'],
    });
    await fireEventAsync.changeText(await screen.findByLabelText('Travel route'), 'Gate 2');
    await fireEventAsync.press(screen.getByRole('button', { name: 'Save' }));
    await screen.findByText('Saved');
    return { api, ...rendered };
  }

  test('saves incomplete details', async () => {
    const { api } = await saveTravelRoute();
    expect(api.getRequests(DETAILS_ROUTE)[0]?.body).toMatchObject({ travelRoute: 'Gate 2', workMethod: '' });
  });

  test('returns to the newest version of the document that was being edited', async () => {
    const { getCurrentRoute } = await saveTravelRoute('rentalContract');
    await waitFor(() =>
      expect(getCurrentRoute()).toMatchObject({ name: 'DocumentViewer', params: { documentId: 'document-1' } }),
    );
  });
});
