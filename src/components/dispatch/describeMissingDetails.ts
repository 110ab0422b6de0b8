import type { TFunction } from 'i18next';
import type { Dispatch } from '@/services/dispatchService';

/** Names the work details that a document still needs before it can go for approval. */
export function describeMissingDetails(fields: Dispatch['requiredDetails'], t: TFunction): string {
  const names = fields.map((field) => t(`dispatches.workDetails.${field}`)).join(', ');
  return t('dispatches.viewer.missingDetails', { names });
}
