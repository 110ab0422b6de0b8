import { createOwnEquipment } from '@dev/jest/fleetFixtures';
import { pressButton } from '@dev/jest/pressButton';
import { renderScreen } from '@dev/jest/renderScreen';
import { stubApi } from '@dev/jest/stubApi';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '@/navigation/navigationRef';
import type { OwnEquipment } from '@/services/fleetService';
import { OwnEquipmentScreen } from './OwnEquipmentScreen';

async function renderEquipment(overrides: Partial<OwnEquipment> = {}) {
  const api = stubApi({
    'GET /my/equipment/equipment-1': createOwnEquipment(overrides),
    'PUT /my/equipment/equipment-1/active': createOwnEquipment({ active: false }),
    'DELETE /my/equipment/equipment-1': undefined,
  });
  return {
    api,
    ...(await renderScreen(OwnEquipmentScreen, { params: { equipmentId: 'equipment-1' }, destinations: ['About'] })),
  };
}

test('deletes the unit after a confirmation', async () => {
  const { api, getCurrentRoute } = await renderEquipment();
  await pressButton('Delete equipment');
  await pressButton('Delete');
  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Previous'));
  expect(api.getRequests('DELETE /my/equipment/equipment-1')).toHaveLength(1);
});

test('does not close another screen that was opened before the deletion completes', async () => {
  const { api, getCurrentRoute } = await renderEquipment();
  let finishRequest: (response: undefined) => void = () => {};
  api.setStub('DELETE /my/equipment/equipment-1', () => new Promise((resolve) => (finishRequest = resolve)));

  await pressButton('Delete equipment');
  await pressButton('Delete');
  await pressButton('Back');
  act(() => navigationRef.navigate('About'));
  finishRequest(undefined);

  await screen.findByText('Deleted');
  expect(getCurrentRoute()?.name).toBe('About');
});

test('says why a dispatched unit cannot be deleted', async () => {
  await renderEquipment({ allowedActions: [] });
  expect(await screen.findByText(/Not possible while a dispatch/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Delete equipment/ })).toBeNull();
});

test('pauses the unit after a confirmation', async () => {
  const { api } = await renderEquipment();
  await fireEventAsync.press(await screen.findByRole('switch', { name: 'Receive offers' }));
  api.setStub('GET /my/equipment/equipment-1', createOwnEquipment({ active: false }));
  await pressButton('Pause');
  expect(await screen.findByText('Paused')).toBeOnTheScreen();
  expect(api.getRequests('PUT /my/equipment/equipment-1/active')[0]?.body).toEqual({ active: false });
});
