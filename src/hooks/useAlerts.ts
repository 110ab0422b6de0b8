import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/adapters/registry';
import { updateAlerts } from '@/services/alerts';
import { runBackgroundSync } from '@/services/backgroundSync';
import { useSessionStore } from '@/stores/useSessionStore';
import { useAlertPermission } from './useAlertPermission';
import { useCurrentUser } from './useCurrentUser';
import { useTasks } from './useTasks';

/** The app works without alerts: every task is also on Home. */
function logAlertFailure(error: unknown): void {
  console.warn('Alerts are unavailable', error);
}

/** Keeps the phone's alerts synchronised with the task list while a user is signed in. */
export function useAlerts(): void {
  const { backgroundFetch } = useAdapters();
  const userId = useCurrentUser().id;
  const { data, dataUpdatedAt } = useTasks();
  const [mountedAt] = useState(Date.now);
  const { isGranted } = useAlertPermission();
  const { language } = useTranslation().i18n;
  // A list restored from the offline cache is older than what background fetch has seen.
  const taskList = dataUpdatedAt >= mountedAt ? data : undefined;

  useEffect(() => {
    if (taskList) updateAlerts(userId, taskList).catch(logAlertFailure);
  }, [userId, taskList, isGranted, language]);

  useEffect(() => {
    // iOS rejects this when the user has turned off Background App Refresh.
    backgroundFetch.start(runBackgroundSync).catch(logAlertFailure);
    return () => {
      // Android also unmounts the app when it is closed, which is when background fetch is needed.
      if (!useSessionStore.getState().account) backgroundFetch.stop().catch(logAlertFailure);
    };
  }, [backgroundFetch]);
}
