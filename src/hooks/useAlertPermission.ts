import { useQuery } from '@tanstack/react-query';
import { useAdapters } from '@/adapters/registry';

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
