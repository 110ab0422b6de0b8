import { createOfferTask, createTaskList } from '@dev/jest/createTasks';
import { pressButton } from '@dev/jest/pressButton';
import { renderScreen } from '@dev/jest/renderScreen';
import { createOffer, createRequest, SERVER_TIME } from '@dev/jest/requestFixtures';
import { stubApi, TIMEOUT, type RecordedRequest } from '@dev/jest/stubApi';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { JobsScreen } from './JobsScreen';

async function renderJobs(role: 'requester' | 'supplier', stubs: Parameters<typeof stubApi>[0] = {}) {
  const api = stubApi({
    'GET /requests': { items: [createRequest()], nextCursor: null },
    'GET /offers': { items: [createOffer()], nextCursor: null },
    'POST /offers/offer-1/decline': createOffer({ status: 'declined' }),
    ...stubs,
  });
  const view = await renderScreen(JobsScreen, {
    account: { roles: [role] },
    serverTime: SERVER_TIME,
    destinations: ['OfferDetail'],
  });
  return { api, ...view };
}

test.each([
  ['requester', /Requests/, /Offers/],
  ['supplier', /Offers/, /Requests/],
] as const)('a %s starts on %s and has no %s segment', async (role, ownSegment, otherSegment) => {
  await renderJobs(role);
  await screen.findByText('Dongtan Logistics Center');

  expect(screen.getByRole('tab', { name: ownSegment })).toBeSelected();
  expect(screen.queryByRole('tab', { name: otherSegment })).toBeNull();
});

test("counts down to an offer's lapse on the server's clock", async () => {
  await renderJobs('supplier');

  expect(await screen.findByText('1 h 24 min left to reply')).toBeOnTheScreen();
});

test('Accept on a card opens the full terms before anything is signed', async () => {
  const { getCurrentRoute } = await renderJobs('supplier');

  await pressButton('Accept');

  expect(getCurrentRoute()).toMatchObject({ name: 'OfferDetail', params: { offerId: 'offer-1' } });
});

test('declines an offer after a confirmation', async () => {
  const { api } = await renderJobs('supplier');

  await pressButton('Decline');
  fireEvent.press(within(await screen.findByLabelText('Decline this offer?')).getByRole('button', { name: 'Decline' }));

  await screen.findByText('Offer declined');
  expect(api.getRequests('POST /offers/offer-1/decline')).toHaveLength(1);
});

test('loads the offers on retry after a timeout', async () => {
  const { api } = await renderJobs('supplier', { 'GET /offers': TIMEOUT });
  await screen.findByText('This is taking too long');
  api.setStub('GET /offers', { items: [createOffer()], nextCursor: null });

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Dongtan Logistics Center')).toBeOnTheScreen();
});

test('the Offers count includes the pages that are not loaded', async () => {
  await renderJobs('supplier', {
    'GET /offers': ({ query }: RecordedRequest) =>
      query.cursor ? TIMEOUT : { items: [createOffer()], nextCursor: 'page-2' },
    'GET /tasks': createTaskList(['first', 'second', 'third'].map((id) => createOfferTask(id))),
  });

  expect(await within(screen.getByRole('tab', { name: /Offers/ })).findByText('3')).toBeOnTheScreen();
});
