import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { CATALOG_STUBS, EXCAVATOR } from '@dev/jest/catalogFixtures';
import { pressButton } from '@dev/jest/pressButton';
import { renderScreen } from '@dev/jest/renderScreen';
import { stubApi, TIMEOUT, type StubbedApi } from '@dev/jest/stubApi';
import { clearFilter } from '@/stores/useFilterStore';
import { HomeScreen } from './HomeScreen';

let api: StubbedApi;

beforeEach(() => {
  clearFilter();
  api = stubApi({ ...CATALOG_STUBS, 'GET /tasks': { today: '2027-05-20', items: [] } });
});

function expectListQuery(expected: object) {
  return waitFor(() => expect(api.getRequests('GET /equipment').at(-1)?.query).toEqual(expected));
}

test('opens a listed unit', async () => {
  const { getCurrentRoute } = await renderScreen(HomeScreen, { destinations: ['EquipmentDetail'] });

  fireEvent.press(await screen.findByText('Excavator 14 t'));

  expect(getCurrentRoute()).toMatchObject({ name: 'EquipmentDetail', params: { equipmentId: EXCAVATOR.id } });
});

test('narrows the list by province, then by district', async () => {
  await renderScreen(HomeScreen);

  await pressButton(/^Gyeonggi/);
  await pressButton(/^Hwaseong/);

  await expectListQuery({ region: '41', district: '41590' });
  expect(screen.getByText('64 in Hwaseong')).toBeOnTheScreen();
});

test("filters by a kind card and one of that kind's classes", async () => {
  await renderScreen(HomeScreen);

  fireEvent.press(await screen.findByText('148'));
  await pressButton('Tonnage');
  await pressButton('50 t');

  await expectListQuery({ kind: 'crane', minTonnage: 50, maxTonnage: 50 });
});

test('filters by a picked date', async () => {
  await renderScreen(HomeScreen);

  await pressButton('Dates');
  await pressButton('Start date');
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', '2099-06-14');
  await pressButton('Apply');

  await expectListQuery({ startDate: '2099-06-14', endDate: '2099-06-14' });
});

test('offers to clear filters that match nothing', async () => {
  api.setStub('GET /equipment', ({ query }) => ({ items: query.region ? [] : [EXCAVATOR], nextCursor: null }));
  await renderScreen(HomeScreen);

  await pressButton(/^Seoul/);
  await pressButton('Clear filters');

  expect(await screen.findByText('Excavator 14 t')).toBeOnTheScreen();
});

test('loads the next page at the end of the list', async () => {
  const crane = { ...EXCAVATOR, id: 'equipment-2', kind: 'crane', tonnage: 50 };
  api.setStub('GET /equipment', ({ query }) =>
    query.cursor ? { items: [crane], nextCursor: null } : { items: [EXCAVATOR], nextCursor: 'page2' },
  );
  await renderScreen(HomeScreen);
  await screen.findByText('Excavator 14 t');

  fireEvent(screen.getByTestId('home-list'), 'endReached');

  expect(await screen.findByText('Crane 50 t')).toBeOnTheScreen();
});

test('retries after a timeout', async () => {
  api.setStub('GET /equipment', TIMEOUT);
  await renderScreen(HomeScreen);
  await screen.findByText('This is taking too long');
  api.setStub('GET /equipment', CATALOG_STUBS['GET /equipment']);

  await pressButton('Try again');

  expect(await screen.findByText('Excavator 14 t')).toBeOnTheScreen();
});

test('keeps the list under a banner when the connection drops', async () => {
  const { adapters } = await renderScreen(HomeScreen);
  await screen.findByText('Excavator 14 t');

  act(() => adapters.connectivity.setOnline(false));

  expect(screen.getByText(/^Offline – last updated \d\d:\d\d$/)).toBeOnTheScreen();
  expect(screen.getByText('Excavator 14 t')).toBeOnTheScreen();
});

test("shows a supplier Add a unit instead of the requester's actions", async () => {
  await renderScreen(HomeScreen, { account: { roles: ['supplier'] } });
  await screen.findByText('Excavator 14 t');

  expect(screen.getByRole('button', { name: 'Add a unit' })).toBeOnTheScreen();
  expect(screen.queryByText('New request')).toBeNull();
  expect(screen.queryByText('Sites')).toBeNull();
});
