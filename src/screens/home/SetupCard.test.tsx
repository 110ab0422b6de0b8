import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '@dev/jest/renderScreen';
import { stubApi } from '@dev/jest/stubApi';
import { queryClient } from '@/services/queryClient';
import { SetupCard } from './SetupCard';

function renderCard(unitVerifications: string[], operatorVerifications: string[]) {
  const createPage = (verifications: string[], id: string) => ({
    items: verifications.map((verification) => ({ id, verification })),
    nextCursor: null,
  });
  stubApi({
    'GET /my/equipment': createPage(unitVerifications, 'equipment-1'),
    'GET /my/operators': createPage(operatorVerifications, 'operator-1'),
  });
  return renderScreen(SetupCard, { destinations: ['EquipmentForm', 'OwnOperator'] });
}

test('leads a new supplier to the unit form', async () => {
  const { getCurrentRoute } = await renderCard([], []);

  fireEvent.press(await screen.findByText('Register your first unit'));

  expect(getCurrentRoute()?.name).toBe('EquipmentForm');
});

test("leads to the operator's documents once the unit is verified", async () => {
  const { getCurrentRoute } = await renderCard(['verified'], ['pending']);

  fireEvent.press(await screen.findByText('Upload the documents'));

  expect(getCurrentRoute()).toMatchObject({ name: 'OwnOperator', params: { operatorId: 'operator-1' } });
});

test('disappears when a unit and an operator are verified', async () => {
  await renderCard(['pending'], ['verified']);
  await screen.findByText('2 of 3 done');
  stubApi({ 'GET /my/equipment': { items: [{ id: 'equipment-1', verification: 'verified' }], nextCursor: null } });

  void queryClient.invalidateQueries();

  await waitFor(() => expect(screen.queryByText('Get ready for offers')).not.toBeOnTheScreen());
});
