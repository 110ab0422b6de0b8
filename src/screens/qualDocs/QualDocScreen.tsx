import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubject } from '@/hooks/useFleet';
import { useUploadedFile } from '@/hooks/useQualDocs';
import type { ScreenProps } from '@/navigation/types';
import { FilePlaceholderScreen } from './FilePlaceholderScreen';
import { QualDocReview } from './QualDocReview';
import { UploadSheet } from './UploadSheet';

export function QualDocScreen({ navigation, route }: ScreenProps<'QualDoc'>): ReactElement {
  const { t } = useTranslation();
  const { subjectType, subjectId, docType, fileKey, suggestedExpiresOn } = route.params;
  const subjectQuery = useSubject({ subjectType, subjectId });
  const fileQuery = useUploadedFile(fileKey);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (!subjectQuery.data || !fileQuery.data) {
    const query = subjectQuery.data ? fileQuery : subjectQuery;
    return <FilePlaceholderScreen title={t(`common.qualDocTypes.${docType}`)} query={query} />;
  }
  return (
    <>
      <QualDocReview
        key={fileKey}
        subject={subjectQuery.data}
        docType={docType}
        file={fileQuery.data}
        suggestedExpiresOn={suggestedExpiresOn ?? null}
        onReplace={() => setIsSheetOpen(true)}
      />
      <UploadSheet
        visible={isSheetOpen}
        docType={docType}
        onClose={() => setIsSheetOpen(false)}
        onUploaded={(result) =>
          navigation.setParams({ fileKey: result.fileKey, suggestedExpiresOn: result.suggestedExpiresOn })
        }
      />
    </>
  );
}
