import { fireEvent, screen } from '@testing-library/react-native';
import { EXCAVATOR } from '@dev/jest/catalogFixtures';
import { renderScreen } from '@dev/jest/renderScreen';
import { createProblem, stubApi } from '@dev/jest/stubApi';
import type { ListedEquipmentDetail } from '@/services/catalogService';
import { EquipmentDetailScreen } from './EquipmentDetailScreen';

const DETAIL: ListedEquipmentDetail = {
  ...EXCAVATOR,
  companyName: 'Hanul Heavy',
  documents: [{ docType: 'inspection', expiresOn: '2028-03-21' }],
  operators: [{ surname: '박', licenseKinds: ['excavator'] }],
  bookedRanges: [],
  allowedActions: ['request'],
};

function renderDetail(response: object) {
  stubApi({ [`GET /equipment/${DETAIL.id}`]: response });
  return renderScreen(EquipmentDetailScreen, { params: { equipmentId: DETAIL.id }, destinations: ['NewRequest'] });
}

test("shows the unit's owner, documents, operator and rate", async () => {
  await renderDetail(DETAIL);

  for (const text of ['Hanul Heavy · Hwaseong, Gyeonggi', 'Until 21 Mar 2028', 'Operator 박', '₩750,000']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test('starts a request for the unit', async () => {
  const { getCurrentRoute } = await renderDetail(DETAIL);

  fireEvent.press(await screen.findByText('Request this unit'));

  expect(getCurrentRoute()).toMatchObject({ name: 'NewRequest', params: { equipmentId: DETAIL.id } });
});

test('shows the rate without the button to someone who cannot request', async () => {
  await renderDetail({ ...DETAIL, allowedActions: [] });

  expect(await screen.findByText('₩750,000')).toBeOnTheScreen();
  expect(screen.queryByText('Request this unit')).toBeNull();
});

test('warns when the owner has no operator for the kind', async () => {
  await renderDetail({ ...DETAIL, operators: [] });

  expect(await screen.findByText('No verified operator for this kind yet')).toBeOnTheScreen();
});

test('explains a unit that is no longer listed', async () => {
  await renderDetail(createProblem(404, 'notFound'));

  expect(await screen.findByText('This unit is no longer listed')).toBeOnTheScreen();
});
