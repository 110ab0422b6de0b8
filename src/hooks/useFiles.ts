import { useQuery, type EnsureQueryDataOptions, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getAdapters } from '@/adapters/registry';
import type { ShareResult } from '@/adapters/share/types';
import type { LocalFile } from '@/adapters/types';
import { useFeedback } from '@/components/overlay/feedbackContext';
import { downloadFile } from '@/services/download';
import { queryClient } from '@/services/queryClient';
import { sanitizeFileName } from '@/utils/sanitizeFileName';
import { useAction, type Action } from './useAction';

export interface RemoteFile {
  /** An API path, with its query string if it has one. */
  path: string;
  /** The file's name without its extension. */
  title: string;
  format?: 'pdf' | 'xlsx';
}

/**
 * The server records each download of a qualification document, so a file is fetched once while a viewer shows it and
 * is never refetched in the background. It is forgotten afterwards, so the next download checks access again.
 */
function getFileQueryOptions({ path, title, format = 'pdf' }: RemoteFile): EnsureQueryDataOptions<LocalFile> {
  const fileName = sanitizeFileName(`${title}.${format}`);
  return {
    queryKey: ['files', path, fileName],
    queryFn: ({ signal }) => downloadFile({ path, fileName, signal }),
    staleTime: 'static',
    gcTime: 0,
  };
}

/** The `path` of one watermarked PDF that holds `docIds` in order. */
export function getBundlePath(dispatchId: string, docIds: string[]): string {
  return `/dispatches/${dispatchId}/bundle?docIds=${docIds.join(',')}`;
}

export function useFile(file: RemoteFile): UseQueryResult<LocalFile> {
  return useQuery(getFileQueryOptions(file));
}

/** Downloads `file` and opens the system share sheet with it. */
export async function shareFile(file: RemoteFile): Promise<ShareResult> {
  return getAdapters().share.shareFile(await queryClient.ensureQueryData(getFileQueryOptions(file)), file.title);
}

async function saveFile(file: RemoteFile): Promise<'saved' | 'cancelled'> {
  return getAdapters().fileSystem.saveCopy(await queryClient.ensureQueryData(getFileQueryOptions(file)));
}

export function useShareFile(): Action<RemoteFile> {
  return useAction(shareFile, { invalidates: false });
}

export function useSaveFile(): Action<RemoteFile> {
  const { t } = useTranslation();
  const { showSnackbar } = useFeedback();
  return useAction(saveFile, {
    invalidates: false,
    onSuccess: (result, { title }) => {
      if (result === 'saved') showSnackbar({ message: t('common.saved'), detail: title, variant: 'success' });
    },
  });
}
