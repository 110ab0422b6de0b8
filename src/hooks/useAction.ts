import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback, type ConfirmOptions } from '@/components/overlay/feedbackContext';
import { hasErrorCode, isTransientError } from '@/services/apiError';
import { useErrorMessage } from './useErrorMessage';

export interface ActionOptions<Result, Variables> {
  onSuccess?: (result: Result, variables: Variables) => void;
  successMessage?: string;
  /** Shown before the mutation, which runs only if the user confirms. */
  confirmation?: ConfirmOptions;
  /** False for an action that changes no server data, such as a download. */
  invalidates?: boolean;
}

export interface Action<Variables = void> {
  run: (variables: Variables) => void;
  isPending: boolean;
  /** The argument of the latest run, which tells the rows of a list apart. */
  variables: Variables | undefined;
}

/** A one-tap mutation. It ignores a second tap, and shows a failure in a snackbar, with a retry where one can help. */
export function useAction<Result, Variables = void>(
  mutationFn: (variables: Variables) => Promise<Result>,
  { onSuccess, successMessage, confirmation, invalidates }: ActionOptions<Result, Variables> = {},
): Action<Variables> {
  const { t } = useTranslation();
  const { showSnackbar, confirm } = useFeedback();
  const getErrorMessage = useErrorMessage();
  const isLocked = useRef(false);
  const mutation = useMutation({ mutationFn: (variables: Variables) => mutationFn(variables), meta: { invalidates } });

  async function runOnce(variables: Variables): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    try {
      const result = await mutation.mutateAsync(variables);
      if (successMessage) showSnackbar({ message: successMessage, variant: 'success' });
      onSuccess?.(result, variables);
    } catch (error) {
      if (hasErrorCode(error, 'cancelled')) return;
      showSnackbar({
        message: getErrorMessage(error),
        variant: hasErrorCode(error, 'offline') ? 'offline' : 'error',
        action: isTransientError(error)
          ? { label: t('common.retry'), onPress: () => void runOnce(variables) }
          : undefined,
      });
    } finally {
      isLocked.current = false;
    }
  }

  async function confirmAndRun(variables: Variables): Promise<void> {
    if (!confirmation || (await confirm(confirmation))) await runOnce(variables);
  }

  return {
    run: (variables) => void confirmAndRun(variables),
    isPending: mutation.isPending,
    variables: mutation.variables,
  };
}
