import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { UploadSheet } from '@/screens/qualDocs/UploadSheet';
import type { Schema } from '@/services/apiTypes';
import type { Subject, SubjectKey } from '@/services/fleetService';
import type { QualDocType } from '@/services/qualDocService';
import { findDocument, getSubjectKey } from '@/utils/fleet';

export interface DocumentActions {
  /** Opens the document, or the upload sheet when it is missing. */
  openDocument: (subject: Subject, docType: QualDocType) => void;
  resolveReason: (subject: Subject, reason: Schema<'VerificationReason'>) => void;
  /** Render it once, outside any list: rows are recycled. */
  uploadSheet: ReactElement | undefined;
}

export function useDocumentActions(): DocumentActions {
  const navigation = useNavigation();
  const [target, setTarget] = useState<SubjectKey & { docType: QualDocType }>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function startUpload(subject: Subject, docType: QualDocType): void {
    setTarget({ ...getSubjectKey(subject), docType });
    setIsSheetOpen(true);
  }

  function openDocument(subject: Subject, docType: QualDocType): void {
    const document = findDocument(subject, docType);
    if (document) navigation.navigate('QualDoc', { ...getSubjectKey(subject), docType, fileKey: document.fileKey });
    else startUpload(subject, docType);
  }

  return {
    openDocument,
    resolveReason: (subject, { code, docType }) =>
      code === 'needsReview' ? openDocument(subject, docType) : startUpload(subject, docType),
    uploadSheet: target && (
      <UploadSheet
        visible={isSheetOpen}
        docType={target.docType}
        onClose={() => setIsSheetOpen(false)}
        onUploaded={({ fileKey, suggestedExpiresOn }) =>
          navigation.navigate('QualDoc', { ...target, fileKey, suggestedExpiresOn })
        }
      />
    ),
  };
}
