import { pressButton } from '@dev/jest/pressButton';
import { renderScreen } from '@dev/jest/renderScreen';
import { createCandidate, createRequest, createSentOffer, SERVER_TIME } from '@dev/jest/requestFixtures';
import { createProblem, stubApi, TIMEOUT } from '@dev/jest/stubApi';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { RequestDetailScreen } from './RequestDetailScreen';

const CANDIDATES_ROUTE = 'GET /requests/request-1/candidates';
const SEND_ROUTE = 'POST /requests/request-1/offers';
const OFFERED_REQUEST = createRequest({
  status: 'offered',
  offers: [createSentOffer()],
  allowedActions: ['withdrawOffer'],
});

async function renderRequest(request = createRequest(), candidates = [createCandidate()]) {
  const api = stubApi({
    'GET /requests/request-1': request,
    [CANDIDATES_ROUTE]: { items: candidates, nextCursor: null },
    [SEND_ROUTE]: request,
    'PUT /requests/request-1/radius': request,
    'POST /requests/request-1/cancel': request,
    'POST /offers/offer-1/withdraw': request,
  });
  await renderScreen(RequestDetailScreen, { params: { requestId: request.id }, serverTime: SERVER_TIME });
  return api;
}

async function confirmInDialog(title: string, buttonName: string) {
  fireEvent.press(within(await screen.findByLabelText(title)).getByRole('button', { name: buttonName }));
}

async function openSendSheet() {
  fireEvent.press(await screen.findByRole('radio', { name: /Hanul Heavy/ }));
  await pressButton('Send offer to Hanul Heavy');
}

test('sends the picked unit an offer at the typed rate', async () => {
  const api = await renderRequest();
  await openSendSheet();

  fireEvent.changeText(await screen.findByLabelText('Daily rate for this offer'), '780000');
  api.setStub('GET /requests/request-1', OFFERED_REQUEST);
  await pressButton('Sign and send');

  await screen.findByRole('button', { name: 'Withdraw offer' });
  expect(api.getRequests(SEND_ROUTE)[0]?.body).toEqual({
    equipmentId: 'unit-1',
    dailyRate: '780,000',
    confirmedLabels: [],
  });
});

test('a labelled unit can be sent an offer only after its labels are confirmed', async () => {
  await renderRequest(createRequest(), [createCandidate({ labels: ['smallerThanRequested'] })]);
  await openSendSheet();
  expect(await screen.findByRole('button', { name: 'Sign and send' })).toBeDisabled();

  fireEvent.press(screen.getByRole('checkbox', { name: 'I understand and want this unit' }));

  await waitFor(() => expect(screen.getByRole('button', { name: 'Sign and send' })).toBeEnabled());
});

test('keeps the reason on screen when a refusal removes the unit from the list', async () => {
  const api = await renderRequest();
  await openSendSheet();
  api.setStub(SEND_ROUTE, createProblem(409, 'unitBooked'));
  api.setStub(CANDIDATES_ROUTE, { items: [], nextCursor: null });

  await pressButton('Sign and send');

  await screen.findByText(/No verified units/, { includeHiddenElements: true });
  expect(screen.getByText('This unit is booked on these dates.')).toBeOnTheScreen();
});

test('a unit with no free operator cannot be picked', async () => {
  await renderRequest(createRequest(), [createCandidate({ labels: ['noOperator'], allowedActions: [] })]);

  expect(await screen.findByRole('radio', { name: /No operator is free/ })).toBeDisabled();
});

test('preselects the requested unit even when it is beyond the first page', async () => {
  const candidate = createCandidate({ equipmentId: 'unit-9', supplierName: 'Osan Civil' });

  await renderRequest(createRequest({ preferredUnit: { candidate, unavailableReason: null } }));

  expect(await screen.findByRole('radio', { name: /Osan Civil/ })).toBeChecked();
});

test('the filter asks the server to hide labelled units', async () => {
  const api = await renderRequest();
  await screen.findByRole('radio', { name: /Hanul Heavy/ });
  api.setStub(CANDIDATES_ROUTE, { items: [], nextCursor: null });

  await pressButton('No warnings');

  await screen.findByText('No units without a warning');
  expect(api.getRequests(CANDIDATES_ROUTE).at(-1)?.query).toMatchObject({ hideLabelled: 'true' });
});

test('the filter can be turned off when the filtered list fails to load', async () => {
  const api = await renderRequest();
  await screen.findByRole('radio', { name: /Hanul Heavy/ });
  api.setStub(CANDIDATES_ROUTE, TIMEOUT);
  await pressButton('No warnings');
  await screen.findByText('This is taking too long');

  await pressButton('No warnings');

  expect(await screen.findByRole('radio', { name: /Hanul Heavy/ })).toBeOnTheScreen();
});

test('with no matches, widens the radius to the chosen distance', async () => {
  const api = await renderRequest(createRequest(), []);
  await screen.findByText('No verified units in this area. Widen radius?');
  api.setStub('GET /requests/request-1', createRequest({ radiusKm: 70, widerRadiiKm: [100] }));

  await pressButton('70 km');
  await pressButton('Search within 70 km');

  await screen.findByText('We searched 70 km around your site.');
  expect(api.getRequests('PUT /requests/request-1/radius')[0]?.body).toEqual({ radiusKm: 70 });
});

test('withdraws the open offer after a confirmation', async () => {
  const api = await renderRequest(OFFERED_REQUEST);

  await pressButton('Withdraw offer');
  await confirmInDialog('Withdraw the offer?', 'Withdraw offer');

  await screen.findByText('Offer withdrawn');
  expect(api.getRequests('POST /offers/offer-1/withdraw')).toHaveLength(1);
});

test('cancels the request after a confirmation', async () => {
  const api = await renderRequest();

  await pressButton('Cancel request');
  await confirmInDialog('Cancel this request?', 'Cancel request');

  await screen.findByText('Request cancelled');
  expect(api.getRequests('POST /requests/request-1/cancel')).toHaveLength(1);
});
