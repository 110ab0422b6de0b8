import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { findErrorKey } from '@/i18n/errorText';
import { ApiError } from '@/services/apiError';

function getErrorCode(error: unknown): string {
  if (typeof error === 'string') return error;
  return error instanceof ApiError ? error.code : 'unknown';
}

/** Returns a function that gives the user's words for a thrown error or a bare error code. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(
    (error) => {
      const fallback = t('api.errors.unknown');
      const key = findErrorKey(getErrorCode(error));
      return key ? t(key, { defaultValue: fallback }) : fallback;
    },
    [t],
  );
}
