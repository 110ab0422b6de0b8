import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/adapters/registry';
import { updateAlerts } from '@/services/alerts';
import { runBackgroundSync } from '@/services/backgroundSync';
import { useAuthStore } from '@/stores/useAuthStore';
import { useCurrentUser } from './useCurrentUser';
import { useTasks } from './useTasks';

const PROMPT_STORAGE_KEY = 'hasAnsweredAlertPrompt';

interface AlertPermission {
  isGranted: boolean;
  /** True until the user has allowed alerts, refused them or dismissed the prompt on this device. */
  shouldPrompt: boolean;
  /** Resolves to whether alerts are now allowed. */
  requestPermission(): Promise<boolean>;
  dismissPrompt(): Promise<void>;
}

export function useAlertPermission(): AlertPermission {
  const { notifications, storage } = useAdapters();
  // The query refetches when the app regains focus, which is when the user returns from the system settings.
  const { data, refetch } = useQuery({
    queryKey: ['alertPermission'],
    queryFn: async () => ({
      isGranted: (await notifications.getPermission()) === 'granted',
      hasAnswered: (await storage.getItem(PROMPT_STORAGE_KEY)) !== null,
    }),
    staleTime: 0,
  });

  async function dismissPrompt(): Promise<void> {
    await storage.setItem(PROMPT_STORAGE_KEY, 'true');
    await refetch();
  }

  async function requestPermission(): Promise<boolean> {
    const permission = await notifications.requestPermission();
    await dismissPrompt();
    return permission === 'granted';
  }

  return {
    isGranted: data?.isGranted ?? false,
    shouldPrompt: data !== undefined && !data.isGranted && !data.hasAnswered,
    requestPermission,
    dismissPrompt,
  };
}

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
      if (!useAuthStore.getState().account) backgroundFetch.stop().catch(logAlertFailure);
    };
  }, [backgroundFetch]);
}
