import { createOwnEquipment } from '@dev/jest/fleetFixtures';
import { pressButton } from '@dev/jest/pressButton';
import { renderScreen } from '@dev/jest/renderScreen';
import { createProblem, stubApi } from '@dev/jest/stubApi';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { EquipmentFormScreen } from './EquipmentFormScreen';

const UPDATE_ROUTE = 'PUT /my/equipment/equipment-1';

async function renderEditForm() {
  const api = stubApi({ 'GET /my/equipment/equipment-1': createOwnEquipment(), [UPDATE_ROUTE]: createOwnEquipment() });
  return { api, ...(await renderScreen(EquipmentFormScreen, { params: { equipmentId: 'equipment-1' } })) };
}

async function saveField(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
  await fireEventAsync.press(screen.getByRole('button', { name: 'Save' }));
}

test('saves a new rate without a confirmation', async () => {
  const { api, getCurrentRoute } = await renderEditForm();
  await saveField('Daily rate', '800000');
  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Previous'));
  expect(api.getRequests(UPDATE_ROUTE)[0]?.body).toMatchObject({ dailyRate: '800,000', plateNo: '경기02가4817' });
});

test('warns that another plate needs new documents', async () => {
  const { api } = await renderEditForm();
  await saveField('Plate number', '002가6817');
  expect(await screen.findByText(/then needs a new registration/)).toBeOnTheScreen();
  expect(api.getRequests(UPDATE_ROUTE)).toEqual([]);
});

test('keeps the typed plate when the server refuses it', async () => {
  const { api } = await renderEditForm();
  api.setStub(UPDATE_ROUTE, createProblem(422, 'validationFailed', [{ field: 'plateNo', code: 'invalidPlateNo' }]));
  await saveField('Plate number', '6817');
  await pressButton('Change');
  expect(await screen.findByText(/Enter it as on the plate/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('6817')).toBeOnTheScreen();
});
