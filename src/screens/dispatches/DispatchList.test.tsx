import { createDispatchSummary } from '@dev/jest/dispatchFixtures';
import { renderScreen } from '@dev/jest/renderScreen';
import { stubApi } from '@dev/jest/stubApi';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import type { DispatchSummary } from '@/services/dispatchService';
import { DispatchList } from './DispatchList';

async function renderList(items: DispatchSummary[]) {
  const api = stubApi({
    'GET /dispatches': { items, nextCursor: null },
  });
  return { api, ...(await renderScreen(DispatchList, { destinations: ['DispatchDetail'] })) };
}

test('explains where dispatches come from when there are none', async () => {
  await renderList([]);
  expect(await screen.findByText('No dispatches yet')).toBeVisible();
});

test('opens a dispatch', async () => {
  const { getCurrentRoute } = await renderList([createDispatchSummary()]);
  await fireEventAsync.press(await screen.findByText('Dongtan Logistics Center · Hanul Heavy'));
  expect(getCurrentRoute()).toMatchObject({ name: 'DispatchDetail', params: { dispatchId: 'dispatch-1' } });
});

test("flags the other side's revision", async () => {
  await renderList([createDispatchSummary({ proposedBy: 'supplier' })]);
  expect(await screen.findByText('A contract change needs your answer')).toBeVisible();
});

test('asks the server for the chosen status', async () => {
  const { api } = await renderList([createDispatchSummary()]);
  await fireEventAsync.press(screen.getByRole('button', { name: 'Completed' }));
  await waitFor(() => expect(api.getRequests('GET /dispatches').at(-1)?.query).toMatchObject({ status: 'completed' }));
});
