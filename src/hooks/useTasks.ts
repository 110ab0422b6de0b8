import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { TabParams } from '@/navigation/types';
import type { QueuedReport } from '@/services/reportQueue';
import { fetchTasks, type Task, type TaskList } from '@/services/taskService';
import { useQueuedReports } from './useReportQueue';

/** There is no push service, so the open app polls. */
const POLL_INTERVAL_MS = 60_000;

type TabName = keyof TabParams;

const TABS_BY_TASK_TYPE: Record<Task['type'], TabName> = {
  answerOffer: 'Jobs',
  pickAnotherUnit: 'Jobs',
  answerRevision: 'Jobs',
  reviseDocument: 'Jobs',
  writeReports: 'Jobs',
  correctReports: 'Jobs',
  confirmReports: 'Jobs',
  reviewWorkPhoto: 'Jobs',
  fileGuarantee: 'Jobs',
  approveDocument: 'Approvals',
  reviewQualDoc: 'MyEquipment',
  renewQualDoc: 'MyEquipment',
};

export function useTasks(): UseQueryResult<TaskList> {
  return useQuery({
    queryKey: ['tasks'],
    queryFn: ({ signal }) => fetchTasks(signal),
    refetchInterval: POLL_INTERVAL_MS,
    meta: { persist: true },
  });
}

/** Removes the dates whose report is in this phone's queue, and drops a task that has no other. */
function omitQueuedDates(task: Task, queuedReports: QueuedReport[]): Task[] {
  if (task.type !== 'writeReports' && task.type !== 'correctReports') return [task];
  const dates = task.dates.filter(
    (date) => !queuedReports.some(({ dispatchId, input }) => dispatchId === task.dispatchId && input.date === date),
  );
  return dates.length > 0 ? [{ ...task, dates }] : [];
}

/** The tasks that Home lists and the badges count. */
export function useOpenTasks(): Task[] | undefined {
  const queuedReports = useQueuedReports();
  return useTasks().data?.items.flatMap((task) => omitQueuedDates(task, queuedReports));
}

/** The number of Home's tasks that each tab resolves. A tab without any has no entry. */
export function useTabBadges(): Partial<Record<TabName, number>> {
  const badges: Partial<Record<TabName, number>> = {};
  for (const { type } of useOpenTasks() ?? []) {
    const tabName = TABS_BY_TASK_TYPE[type];
    badges[tabName] = (badges[tabName] ?? 0) + 1;
  }
  return badges;
}
