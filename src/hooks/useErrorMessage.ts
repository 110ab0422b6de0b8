import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { findErrorKey } from '@/i18n/errorText';
import { ApiError } from '@/services/apiError';

function getErrorCode(error: unknown): string {
  if (typeof error === 'string') return error;
  return error instanceof ApiError ? error.code : 'unknown';
}

/**
 * Returns a function that gives the user's words for a thrown error or a bare error code. With a `limit`, it
 * prefers the text at `<code>_limit`.
 */
export function useErrorMessage(): (error: unknown, limit?: number) => string {
  const { t } = useTranslation();
  return useCallback(
    (error, limit) => {
      const fallback = t('api.errors.unknown');
      const key = findErrorKey(getErrorCode(error));
      const context = limit === undefined ? undefined : 'limit';
      return key ? t(key, { defaultValue: fallback, context, limit }) : fallback;
    },
    [t],
  );
}
