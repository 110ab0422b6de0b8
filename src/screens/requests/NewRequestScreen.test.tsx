import { pressButton } from '@dev/jest/pressButton';
import { renderScreen } from '@dev/jest/renderScreen';
import { createDraft, createRequest, SERVER_TIME } from '@dev/jest/requestFixtures';
import { createProblem, stubApi, type RecordedRequest } from '@dev/jest/stubApi';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '@/services/queryClient';
import { NewRequestScreen } from './NewRequestScreen';

const SITES = [
  { id: 'site-1', name: 'Dongtan Logistics Center', address: 'Hwaseong' },
  { id: 'site-2', name: 'Suwon Station Tower', address: 'Suwon' },
];
const UNIT_DRAFT = createDraft({ preferredUnit: { id: 'unit-1', model: 'DX140LC-7', supplierName: 'Hanul Heavy' } });

async function renderForm(stubs: Parameters<typeof stubApi>[0] = {}) {
  const api = stubApi({
    'GET /sites': { items: SITES, nextCursor: null },
    'GET /request-draft': createDraft(),
    'POST /requests': createRequest(),
    ...stubs,
  });
  const view = await renderScreen(NewRequestScreen, {
    serverTime: SERVER_TIME,
    destinations: ['RequestDetail', 'SiteForm'],
  });
  return { api, ...view };
}

async function submitForm() {
  await pressButton('Find units');
}

test('asks for a first site when there is none', async () => {
  await renderForm({ 'GET /request-draft': createDraft({ siteId: null }) });

  expect(await screen.findByText('Add your first site to request equipment.')).toBeOnTheScreen();
});

test('opens the request after saving it', async () => {
  const { getCurrentRoute } = await renderForm();

  await submitForm();

  await waitFor(() => expect(getCurrentRoute()?.params).toEqual({ requestId: 'request-1' }));
});

test('sends the remembered terms while their section is collapsed', async () => {
  const { api, getCurrentRoute } = await renderForm({ 'GET /request-draft': createDraft({ paymentDays: 45 }) });

  await submitForm();

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('RequestDetail'));
  expect(api.getRequests('POST /requests')[0]?.body).toMatchObject({ paymentDays: 45 });
});

test("takes another site's remembered terms when that site is chosen", async () => {
  await renderForm({
    'GET /request-draft': ({ query }: RecordedRequest) => createDraft({ paymentDays: query.siteId ? 60 : 30 }),
  });

  await pressButton(/^Site/);
  fireEvent.press(await screen.findByRole('radio', { name: /Suwon Station Tower/ }));

  expect(await screen.findByText(/Within 60 days/)).toBeOnTheScreen();
});

test('turns the signalman on when a crane is chosen', async () => {
  await renderForm();

  fireEvent.press(await screen.findByRole('radio', { name: 'Crane' }));

  await waitFor(() => expect(screen.getByRole('switch', { name: /Signalman needed/ })).toBeChecked());
});

test('opens the terms section to show an error in one of its fields', async () => {
  const errors = [{ field: 'transportFee', code: 'tooLarge' as const }];
  await renderForm({ 'POST /requests': createProblem(422, 'validationFailed', errors) });

  await submitForm();

  expect(await screen.findByText('This number is too large.')).toBeOnTheScreen();
});

test('keeps the typed values when the phone goes offline', async () => {
  const { adapters } = await renderForm();
  fireEvent.changeText(await screen.findByLabelText('Daily rate you offer'), '820000');

  await act(async () => adapters.connectivity.setOnline(false));

  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('820,000')).toBeOnTheScreen();
});

test('says why the requested unit is unavailable', async () => {
  await renderForm({
    'GET /request-draft': UNIT_DRAFT,
    'GET /equipment/unit-1/match': { radiusKm: 30, unavailableReason: 'unitBooked' },
  });

  expect(await screen.findByText('This unit is booked on these dates.')).toBeOnTheScreen();
});

test('names the requested unit in the saved request', async () => {
  const { api, getCurrentRoute } = await renderForm({ 'GET /request-draft': UNIT_DRAFT });

  await submitForm();

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('RequestDetail'));
  expect(api.getRequests('POST /requests')[0]?.body).toMatchObject({ preferredEquipmentId: 'unit-1' });
});

test('selects a site that was added from the form', async () => {
  const { api } = await renderForm();
  await pressButton(/^Site/);
  await pressButton('Add site');

  api.setStub('GET /sites', { items: [...SITES, { id: 'site-3', name: 'Osan Depot' }], nextCursor: null });
  await act(() => queryClient.invalidateQueries());

  expect(await screen.findByText('Osan Depot', { includeHiddenElements: true })).toBeOnTheScreen();
});
