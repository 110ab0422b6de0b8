import { fireEvent, screen } from '@testing-library/react-native';
import { CATALOG_STUBS } from '@dev/jest/catalogFixtures';
import { createTestAdapters } from '@dev/jest/createTestAdapters';
import { renderScreen } from '@dev/jest/renderScreen';
import { stubApi, TIMEOUT } from '@dev/jest/stubApi';
import { RegionMapScreen } from './RegionMapScreen';

/** Anyang, Gunpo, Uiwang, Gwacheon and Gwangmyeong, which lie within 12 km of one another. */
const CROWDED_DISTRICT_COUNTS = { 41170: 5, 41410: 4, 41430: 3, 41290: 2, 41210: 1 };

async function renderMap({ isAvailable = true, countOverrides = {} } = {}) {
  const counts = { ...CATALOG_STUBS['GET /equipment/counts'], ...countOverrides };
  const api = stubApi({ ...CATALOG_STUBS, 'GET /equipment/counts': counts });
  const adapters = createTestAdapters();
  adapters.map.isAvailable = isAvailable;
  await renderScreen(RegionMapScreen, { adapters });
  fireEvent(await screen.findByTestId('map-area'), 'layout', { nativeEvent: { layout: { width: 390, height: 580 } } });
  return api;
}

test('marks all 16 provinces, including those without units', async () => {
  await renderMap();

  expect(screen.getAllByLabelText(/, [\d,]+ units$/)).toHaveLength(16);
});

test("lists a district's units after its province and its marker are pressed", async () => {
  const api = await renderMap();

  fireEvent.press(screen.getByLabelText('Gyeonggi, 312 units'));
  fireEvent.press(screen.getByLabelText('Hwaseong, 64 units'));

  expect(await screen.findByText('Excavator 14 t')).toBeOnTheScreen();
  expect(api.getRequests('GET /equipment')[0]?.query).toEqual({ region: '41', district: '41590' });
});

test('reaches a crowded district through the marker that it shares', async () => {
  const api = await renderMap({ countOverrides: { byDistrict: CROWDED_DISTRICT_COUNTS } });
  fireEvent.press(screen.getByLabelText('Gyeonggi, 312 units'));

  fireEvent.press(screen.getByLabelText(/, Uiwang, /));
  fireEvent.press(await screen.findByText('Uiwang'));

  expect(await screen.findByText('Excavator 14 t')).toBeOnTheScreen();
  expect(api.getRequests('GET /equipment')[0]?.query).toEqual({ region: '41', district: '41430' });
});

test('goes back from a province to the country', async () => {
  await renderMap();
  fireEvent.press(screen.getByLabelText('Gyeonggi, 312 units'));

  fireEvent.press(screen.getByLabelText('Back'));

  expect(screen.getByLabelText('Seoul, 972 units')).toBeOnTheScreen();
});

test('keeps the filters reachable when the counts cannot be loaded', async () => {
  stubApi({ 'GET /equipment/counts': TIMEOUT });

  await renderScreen(RegionMapScreen);

  expect(await screen.findByText('This is taking too long')).toBeOnTheScreen();
  expect(screen.getByLabelText('Dates')).toBeOnTheScreen();
});

test('lists the regions when the phone has no map', async () => {
  await renderMap({ isAvailable: false });

  fireEvent.press(screen.getByText('Gyeonggi'));

  expect(screen.queryByTestId('map')).toBeNull();
  expect(screen.getByText('Hwaseong')).toBeOnTheScreen();
});
