import { useSessionStore } from '@/stores/useSessionStore';
import { updateAlerts } from './alerts';
import { replayReportQueue } from './reportReplay';
import { fetchTasks } from './taskService';

/** The task that background fetch runs. Alerts come first, because a photo upload may outlast the system's time limit. */
export async function runBackgroundSync(): Promise<void> {
  const userId = useSessionStore.getState().account?.id;
  if (!userId) return;
  try {
    await updateAlerts(userId, await fetchTasks());
  } finally {
    await replayReportQueue(userId);
  }
}
