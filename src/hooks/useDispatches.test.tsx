import { createTaskList, JOB } from '@dev/jest/createTasks';
import { createDispatch, createDispatchSummary } from '@dev/jest/dispatchFixtures';
import { renderScreen } from '@dev/jest/renderScreen';
import { stubApi } from '@dev/jest/stubApi';
import { waitFor } from '@testing-library/react-native';
import { useReportableDispatchPrefetch } from './useDispatches';

const REPORT_TASK = {
  ...JOB,
  id: 'task-1',
  type: 'writeReports',
  dispatchId: 'dispatch-1',
  dates: ['2027-06-14'],
} as const;

function Prefetcher() {
  useReportableDispatchPrefetch();
  return null;
}

test.each([
  ["a supplier's active dispatch", [createDispatchSummary({ sides: ['supplier'] })], []],
  ['a dispatch with a report to write', [], [REPORT_TASK]],
])('caches %s for offline reports', async (_description, items, tasks) => {
  const api = stubApi({
    'GET /dispatches': { items, nextCursor: null },
    'GET /tasks': createTaskList(tasks),
    'GET /dispatches/dispatch-1': createDispatch(),
  });

  await renderScreen(Prefetcher);

  await waitFor(() => expect(api.getRequests('GET /dispatches/dispatch-1')).toHaveLength(1));
});
