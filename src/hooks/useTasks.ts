import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { TabParams } from '@/navigation/params/tabs';
import { fetchTasks, type Task, type TaskList } from '@/services/taskService';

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

/** The number of Home's tasks that each tab resolves. A tab without any has no entry. */
export function useTabBadges(): Partial<Record<TabName, number>> {
  const badges: Partial<Record<TabName, number>> = {};
  for (const { type } of useTasks().data?.items ?? []) {
    const tabName = TABS_BY_TASK_TYPE[type];
    badges[tabName] = (badges[tabName] ?? 0) + 1;
  }
  return badges;
}
