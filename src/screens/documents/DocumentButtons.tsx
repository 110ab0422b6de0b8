import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, type ActionButtonProps } from '@/components/common/ActionButton';
import { ButtonRow } from '@/components/common/ButtonRow';
import { NoticeRow } from '@/components/common/NoticeRow';
import { useFeedback } from '@/components/overlay/feedbackContext';
import { useReissueDocument, useRequestApproval } from '@/hooks/useDocuments';
import type { RootStackParams } from '@/navigation/types';
import type { GeneratedDoc } from '@/services/documentService';
import { DecisionButtons } from './DecisionButtons';

type Navigation = NativeStackNavigationProp<RootStackParams>;

interface DocumentProps {
  document: GeneratedDoc;
  onOpenVersion: (documentId: string) => void;
}

function useEditButton({ dispatchId, docType, allowedActions }: GeneratedDoc): ActionButtonProps | undefined {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!allowedActions.includes('edit')) return undefined;
  const params = { dispatchId, editedDocType: docType };
  return {
    label: t('common.edit'),
    icon: Pencil,
    onPress: () =>
      docType === 'rentalContract'
        ? navigation.navigate('RevisionForm', { ...params, kind: 'terms' })
        : navigation.navigate('WorkDetailsForm', params),
  };
}

function DraftButtons({ document }: { document: GeneratedDoc }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const { confirm } = useFeedback();
  const editButton = useEditButton(document);
  const requestAction = useRequestApproval();

  async function offerApproverSetup(): Promise<void> {
    const isConfirmed = await confirm({
      icon: UserPlus,
      title: t('dispatches.viewer.noApproverTitle'),
      message: t('dispatches.viewer.noApproverMessage'),
      confirmLabel: t('dispatches.viewer.openProfile'),
    });
    if (isConfirmed) navigation.popTo('Main', { screen: 'Profile' });
  }

  if (editButton && document.missingDetails.length > 0) {
    return <ActionButton {...editButton} label={t('dispatches.viewer.addDetails')} icon={ClipboardList} />;
  }
  return (
    <ButtonRow
      secondary={editButton}
      primary={{
        label: t('dispatches.viewer.requestApproval'),
        icon: Send,
        loading: requestAction.isPending,
        onPress: () => (document.hasApprover ? requestAction.run(document.id) : void offerApproverSetup()),
      }}
    />
  );
}

function RejectedButtons({ document, onOpenVersion }: DocumentProps): ReactElement {
  const { t } = useTranslation();
  const editButton = useEditButton(document);
  const reissueAction = useReissueDocument({ onSuccess: ({ id }) => onOpenVersion(id) });
  const reissueButton = {
    label: t('dispatches.viewer.reissue'),
    loading: reissueAction.isPending,
    onPress: () => reissueAction.run(document.id),
  };
  return editButton ? (
    <ButtonRow secondary={reissueButton} primary={editButton} />
  ) : (
    <ActionButton {...reissueButton} />
  );
}

/** For a document with no allowed action: opens the pending revision or the current version, if there is one. */
function ReadOnlyButton({ document, onOpenVersion }: DocumentProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const { dispatchId, standing, approval, versions } = document;
  const currentVersion = versions.find((version) => version.standing === 'current');
  const isRevisionPending = versions.some((version) => version.standing === 'proposed');

  if (standing === 'proposed' || (standing === 'current' && approval === 'rejected' && isRevisionPending)) {
    const openOverview = (): void => navigation.popTo('DispatchDetail', { dispatchId, tab: 'overview' });
    return <ActionButton variant="secondary" label={t('dispatches.viewer.reviewChange')} onPress={openOverview} />;
  }
  if (currentVersion && standing !== 'current') {
    return (
      <ActionButton
        variant="secondary"
        label={t('dispatches.viewer.openCurrent')}
        onPress={() => onOpenVersion(currentVersion.id)}
      />
    );
  }
  if (approval !== 'approved') return null;
  return <NoticeRow tone="neutral" icon={Lock} text={t('dispatches.viewer.readOnly')} />;
}

export function DocumentButtons({
  isFileDisplayed,
  ...props
}: DocumentProps & { isFileDisplayed: boolean }): ReactElement {
  const { document } = props;
  const { allowedActions, sha256 } = document;
  if (allowedActions.includes('approve') && sha256)
    return <DecisionButtons document={document} isFileDisplayed={isFileDisplayed} sha256={sha256} />;
  if (allowedActions.includes('requestApproval')) return <DraftButtons document={document} />;
  if (allowedActions.includes('reissue')) return <RejectedButtons {...props} />;
  return <ReadOnlyButton {...props} />;
}
