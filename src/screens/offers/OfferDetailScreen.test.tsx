import { createAccount } from '@dev/jest/createAccount';
import { renderScreen } from '@dev/jest/renderScreen';
import { createOffer, SERVER_TIME } from '@dev/jest/requestFixtures';
import { createProblem, stubApi } from '@dev/jest/stubApi';
import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { OfferDetailScreen } from './OfferDetailScreen';

const ACCEPT_ROUTE = 'POST /offers/offer-1/accept';
const ACCEPTED_MESSAGE = 'Accepted. The dispatch is scheduled.';

async function renderOffer(offer = createOffer(), account = createAccount()) {
  const api = stubApi({ 'GET /offers/offer-1': offer, [ACCEPT_ROUTE]: { dispatchId: 'dispatch-1' } });
  const view = await renderScreen(OfferDetailScreen, {
    params: { offerId: offer.id },
    account,
    serverTime: SERVER_TIME,
    destinations: ['DispatchDetail'],
  });
  await screen.findByText('Terms');
  return { api, ...view };
}

test('accepts with the chosen operator', async () => {
  const { api } = await renderOffer();

  fireEvent.press(screen.getByRole('radio', { name: 'Choi Byung-ho' }));
  fireEvent.press(screen.getByRole('button', { name: 'Accept and sign' }));

  await screen.findByText(ACCEPTED_MESSAGE);
  expect(api.getRequests(ACCEPT_ROUTE)[0]?.body).toEqual({ operatorId: 'operator-2' });
});

test('opens the dispatch after acceptance', async () => {
  const { getCurrentRoute } = await renderOffer();

  fireEvent.press(screen.getByRole('button', { name: 'Accept and sign' }));

  await waitFor(() => expect(getCurrentRoute()?.params).toEqual({ dispatchId: 'dispatch-1' }));
});

test('does not replace the previous screen when the user goes back before acceptance completes', async () => {
  const { api, getCurrentRoute } = await renderOffer();
  let finishRequest: (response: object) => void = () => {};
  api.setStub(ACCEPT_ROUTE, () => new Promise((resolve) => (finishRequest = resolve)));

  await fireEventAsync.press(screen.getByRole('button', { name: 'Accept and sign' }));
  await fireEventAsync.press(screen.getByRole('button', { name: 'Back' }));
  finishRequest({ dispatchId: 'dispatch-1' });

  await screen.findByText(ACCEPTED_MESSAGE);
  expect(getCurrentRoute()?.name).toBe('Previous');
});

test('preselects an eligible operator when the named one is no longer eligible', async () => {
  await renderOffer(createOffer({ operatorId: 'booked-operator' }));

  expect(screen.getByRole('radio', { name: 'Park Sang-cheol' })).toBeChecked();
});

test('cannot be accepted without an eligible operator', async () => {
  await renderOffer(createOffer({ eligibleOperators: [] }));

  expect(screen.getByRole('button', { name: 'Accept and sign' })).toBeDisabled();
});

test('shows why the offer was withdrawn when acceptance comes too late', async () => {
  const { api } = await renderOffer();
  const withdrawnOffer = createOffer({ status: 'withdrawn', withdrawalReason: 'unitBooked', allowedActions: [] });
  api.setStub(ACCEPT_ROUTE, createProblem(409, 'offerWithdrawn'));
  api.setStub('GET /offers/offer-1', withdrawnOffer);

  fireEvent.press(screen.getByRole('button', { name: 'Accept and sign' }));

  expect(await screen.findByText('The unit is no longer free on these dates')).toBeOnTheScreen();
});

test('warns before signing when the contract would lack the company address', async () => {
  await renderOffer(createOffer(), createAccount({ company: { ...createAccount().company, address: null } }));

  expect(screen.getByText('Complete your company details')).toBeOnTheScreen();
});
