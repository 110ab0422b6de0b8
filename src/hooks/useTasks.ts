import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { TabParams } from '@/navigation/params/tabs';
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

/** Whether every day of a report task has a report in this phone's queue, which the server does not know of yet. */
function isResolvedByQueue(task: Task, queuedReports: QueuedReport[]): boolean {
  if (task.type !== 'writeReports' && task.type !== 'correctReports') return false;
  const isCorrection = task.type === 'correctReports';
  const matchingReports = queuedReports.filter(
    ({ dispatchId, input }) => dispatchId === task.dispatchId && (input.replacesVersion !== undefined) === isCorrection,
  );
  return matchingReports.length >= task.dayCount;
}

/** The tasks that Home lists and the badges count. */
export function useOpenTasks(): Task[] | undefined {
  const queuedReports = useQueuedReports();
  return useTasks().data?.items.filter((task) => !isResolvedByQueue(task, queuedReports));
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
