import { useEffect } from 'react';
import { refetchStaleQueries } from '@/services/queryClient';
import { useTasks } from './useTasks';

/**
 * Tabs stay mounted, and most of their lists do not poll. A changed task list means that another person has acted, so
 * the mounted screens refetch and agree with the badges.
 */
export function useRefetchOnTaskChange(): void {
  // Structural sharing keeps the array's identity while the tasks are unchanged.
  const tasks = useTasks().data?.items;

  useEffect(() => {
    if (tasks) refetchStaleQueries();
  }, [tasks]);
}
