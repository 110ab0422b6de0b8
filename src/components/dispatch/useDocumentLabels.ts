import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/hooks/useFormatters';
import type { Schema } from '@/services/apiTypes';

interface DocumentLabels {
  title: string;
  versionLabel: string;
}

/** Returns a function that names a document. A work report's title includes its date. */
export function useDocumentLabels(): (document: Schema<'GeneratedDocSummary'>) => DocumentLabels {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return ({ docType, reportDate, version }) => {
    const typeName = t(`common.generatedDocTypes.${docType}`);
    return {
      title: reportDate ? `${typeName} ${formatDate(reportDate)}` : typeName,
      versionLabel: t('dispatches.documents.version', { version }),
    };
  };
}
