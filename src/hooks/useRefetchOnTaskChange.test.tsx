import { createOfferTask, createTaskList } from '@dev/jest/createTasks';
import { createDispatchSummary } from '@dev/jest/dispatchFixtures';
import { renderScreen } from '@dev/jest/renderScreen';
import { stubApi } from '@dev/jest/stubApi';
import { act, screen } from '@testing-library/react-native';
import { DispatchList } from '@/screens/dispatches/DispatchList';
import { useRefetchOnTaskChange } from './useRefetchOnTaskChange';

const TASK_POLL_INTERVAL_MS = 60_000;

function RefetchingList() {
  useRefetchOnTaskChange();
  return <DispatchList />;
}

test('a mounted list refetches when polling finds a new task', async () => {
  const api = stubApi({ 'GET /tasks': createTaskList(), 'GET /dispatches': { items: [], nextCursor: null } });
  await renderScreen(RefetchingList);
  await screen.findByText('No dispatches yet');
  api.setStub('GET /dispatches', { items: [createDispatchSummary()], nextCursor: null });
  api.setStub('GET /tasks', createTaskList([createOfferTask()]));

  await act(() => jest.advanceTimersByTimeAsync(TASK_POLL_INTERVAL_MS));

  expect(await screen.findByText('Dongtan Logistics Center · Hanul Heavy')).toBeOnTheScreen();
});
