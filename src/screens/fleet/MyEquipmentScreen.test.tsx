import { createOwnEquipment, createOwnOperator, createRequiredDocument } from '@dev/jest/fleetFixtures';
import { pressButton } from '@dev/jest/pressButton';
import { renderScreen } from '@dev/jest/renderScreen';
import { stubApi } from '@dev/jest/stubApi';
import { fireEvent, screen } from '@testing-library/react-native';
import type { OwnEquipment } from '@/services/fleetService';
import { MyEquipmentScreen } from './MyEquipmentScreen';

function renderList(...units: OwnEquipment[]) {
  stubApi({
    'GET /my/fleet': { equipmentCount: units.length, operatorCount: 1 },
    'GET /my/equipment': { items: units, nextCursor: null },
    'GET /my/operators': { items: [createOwnOperator()], nextCursor: null },
  });
  return renderScreen(MyEquipmentScreen, { serverTime: '2027-05-20T00:00:00Z', destinations: ['EquipmentForm'] });
}

test('leads from the empty state to the form', async () => {
  const { getCurrentRoute } = await renderList();
  await screen.findByText('Register equipment to receive offers.');
  fireEvent.press(screen.getByRole('button', { name: 'Add equipment' }));
  expect(getCurrentRoute()?.name).toBe('EquipmentForm');
});

describe('a document that expires soon', () => {
  const equipment = createOwnEquipment({
    reasons: [{ code: 'expiringSoon', docType: 'insurance' }],
    requiredDocuments: [createRequiredDocument('insurance', { expiresOn: '2027-06-07' })],
  });

  test('shows the number of days left', async () => {
    await renderList(equipment);

    expect(await screen.findByText('Insurance ends in 18 days')).toBeOnTheScreen();
  });

  test('can be renewed from the card', async () => {
    await renderList(equipment);

    await pressButton('Renew');

    expect(await screen.findByText('Upload insurance')).toBeOnTheScreen();
  });
});

test('flags a verified unit that has no operator', async () => {
  await renderList(createOwnEquipment({ hasOperator: false }));
  expect(await screen.findByText('No verified operator for this kind')).toBeOnTheScreen();
});

test('shows the reason for a rejection', async () => {
  await renderList(createOwnEquipment({ verification: 'rejected', rejectReason: 'Forged policy' }));
  expect(await screen.findByText('Forged policy')).toBeOnTheScreen();
});

test('lists operators in the second segment', async () => {
  await renderList();
  fireEvent.press(await screen.findByRole('tab', { name: /Operators/ }));
  expect(await screen.findByText('박상철')).toBeOnTheScreen();
});
