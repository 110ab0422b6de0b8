import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionFooter } from '@/components/common/ActionFooter';
import { InlineError } from '@/components/common/InlineError';
import { FormScreen } from '@/components/form/FormScreen';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { useFeedback } from '@/components/overlay/feedbackContext';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useAttachQualDoc } from '@/hooks/useQualDocs';
import type { Subject } from '@/services/fleetService';
import type { QualDocType, UploadedFile } from '@/services/qualDocService';
import { findDocument, getSubjectKey, getSubjectName } from '@/utils/fleet';
import { DeleteDocumentButton } from './DeleteDocumentButton';
import { ExpiryFields, type ExpiryValues } from './ExpiryFields';
import { MaskEditor } from './maskEditor/MaskEditor';
import { MaskedPreview } from './MaskedPreview';

interface QualDocReviewProps {
  subject: Subject;
  docType: QualDocType;
  file: UploadedFile;
  suggestedExpiresOn: string | null;
  onReplace: () => void;
}

/** The masked result with its expiry date. A file that needs review opens in the mask editor first. */
export function QualDocReview(props: QualDocReviewProps): ReactElement {
  const { subject, docType, file, suggestedExpiresOn, onReplace } = props;
  const { t } = useTranslation();
  const { showSnackbar } = useFeedback();
  const documentName = t(`common.qualDocTypes.${docType}`);
  const currentDocument = findDocument(subject, docType);
  const savedDocument = currentDocument?.fileKey === file.fileKey ? currentDocument : undefined;
  const needsReview = file.maskStatus === 'needsReview';
  const firstReviewPageIndex = Math.max(
    0,
    file.pages.findIndex((page) => page.needsReview),
  );
  const [editedPageIndex, setEditedPageIndex] = useState(needsReview ? firstReviewPageIndex : null);

  const form = useForm<ExpiryValues>({
    defaultValues: {
      expiresOn: (savedDocument ? savedDocument.expiresOn : suggestedExpiresOn) ?? '',
      // The date that a registration certificate shows is its inspection's.
      isRegistrationAndInspection: !savedDocument && docType === 'registration' && suggestedExpiresOn !== null,
    },
  });
  const hasChanges = form.formState.isDirty || !savedDocument;
  const { leaveScreen } = useDiscardGuard(hasChanges);
  const { mutateAsync: attachQualDoc } = useAttachQualDoc();

  const { submit, isSubmitting, errorMessage } = useFormSubmission(form, async (values) => {
    await attachQualDoc({ ...getSubjectKey(subject), docType, fileKey: file.fileKey, ...values });
    showSnackbar({ message: t('fleet.document.saved', { document: documentName }), variant: 'success' });
    leaveScreen();
  });

  if (editedPageIndex !== null) {
    return (
      <MaskEditor
        file={file}
        subtitle={`${documentName} · ${getSubjectName(subject)}`}
        initialPageIndex={editedPageIndex}
        onReplace={onReplace}
        onClose={() => setEditedPageIndex(null)}
      />
    );
  }

  const saveButton = hasChanges
    ? { label: t(needsReview ? 'fleet.document.saveForLater' : 'common.save'), onPress: submit, loading: isSubmitting }
    : { label: t('common.done'), onPress: () => leaveScreen() };
  const reviewButton = {
    label: t('fleet.document.hideNumber'),
    icon: EyeOff,
    onPress: () => setEditedPageIndex(firstReviewPageIndex),
  };
  const canDelete = savedDocument && subject.allowedActions.includes('deleteDocuments');
  return (
    <FormScreen
      title={documentName}
      subtitle={getSubjectName(subject)}
      trailing={canDelete && <DeleteDocumentButton qualDocId={savedDocument.id} onDeleted={() => leaveScreen()} />}
      footer={
        <ActionFooter
          primary={needsReview ? reviewButton : saveButton}
          secondary={needsReview ? saveButton : undefined}
        >
          <InlineError message={errorMessage} />
        </ActionFooter>
      }
    >
      <MaskedPreview
        file={file}
        documentName={documentName}
        replaceLabel={t(savedDocument ? 'fleet.remedies.expired' : 'fleet.document.replace')}
        onEdit={setEditedPageIndex}
        onReplace={onReplace}
      />
      <ExpiryFields control={form.control} subject={subject} docType={docType} suggestedDate={suggestedExpiresOn} />
    </FormScreen>
  );
}
