import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import type { LocalFile } from '@/adapters/types';
import { downloadFile } from '@/services/download';
import {
  addMasks,
  attachQualDoc,
  confirmNoNumber,
  deleteQualDoc,
  fetchUploadedFile,
  uploadQualDocFiles,
  type FilePage,
  type MaskBox,
  type QualDocInput,
  type QualDocType,
  type UploadedFile,
  type UploadResult,
} from '@/services/qualDocService';
import { useAction, type Action, type ActionOptions } from './useAction';

interface QualDocUpload {
  start: (files: LocalFile[], onSuccess: (result: UploadResult) => void) => void;
  /** Aborts a running upload, and forgets a failed one. */
  cancel: () => void;
  isPending: boolean;
  /** The fraction sent. At 1 the server is masking the document. */
  progress: number;
  error: Error | null;
}

function getUploadedFileQueryKey(fileKey: string): string[] {
  return ['uploadedFile', fileKey];
}

function useCacheUploadedFile(): (file: UploadedFile) => void {
  const queryClient = useQueryClient();
  return (file) => queryClient.setQueryData(getUploadedFileQueryKey(file.fileKey), file);
}

/** The upload is cancelled when the component unmounts. */
export function useQualDocUpload(docType: QualDocType): QualDocUpload {
  const cacheUploadedFile = useCacheUploadedFile();
  const [progress, setProgress] = useState(0);
  const abortController = useRef<AbortController>(null);
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: ({ files, signal }: { files: LocalFile[]; signal: AbortSignal }) =>
      uploadQualDocFiles(docType, files, { signal, onProgress: setProgress }),
    onSuccess: cacheUploadedFile,
    meta: { invalidates: false },
  });
  useEffect(() => () => abortController.current?.abort(), []);

  function startUpload(files: LocalFile[], onSuccess: (result: UploadResult) => void): void {
    abortController.current?.abort();
    abortController.current = new AbortController();
    setProgress(0);
    mutate({ files, signal: abortController.current.signal }, { onSuccess });
  }

  function cancelUpload(): void {
    abortController.current?.abort();
    reset();
  }

  return { start: startUpload, cancel: cancelUpload, isPending, progress, error };
}

export function useUploadedFile(fileKey: string): UseQueryResult<UploadedFile> {
  return useQuery({
    queryKey: getUploadedFileQueryKey(fileKey),
    queryFn: ({ signal }) => fetchUploadedFile(fileKey, signal),
  });
}

export function usePageImage({ path }: FilePage): UseQueryResult<LocalFile> {
  return useQuery({
    queryKey: ['pageImage', path],
    queryFn: ({ signal }) => downloadFile({ path, fileName: 'page.jpg', signal }),
    staleTime: 'static',
  });
}

/** Completes a review: with boxes to burn in, or with the statement that the document shows no number. */
export function useReviewFile(fileKey: string, onReviewed: () => void): Action<MaskBox[] | 'noNumber'> {
  const cacheUploadedFile = useCacheUploadedFile();
  return useAction(
    (review: MaskBox[] | 'noNumber') => (review === 'noNumber' ? confirmNoNumber(fileKey) : addMasks(fileKey, review)),
    {
      onSuccess: (file) => {
        cacheUploadedFile(file);
        onReviewed();
      },
    },
  );
}

export function useAttachQualDoc(): UseMutationResult<unknown, Error, QualDocInput> {
  return useMutation({ mutationFn: (input: QualDocInput) => attachQualDoc(input) });
}

export function useDeleteQualDoc(options: ActionOptions<void, string>): Action<string> {
  return useAction(deleteQualDoc, options);
}
