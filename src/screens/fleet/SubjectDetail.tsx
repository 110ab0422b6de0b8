import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionFooter } from '@/components/common/ActionFooter';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { ScrollContent } from '@/components/common/ScrollContent';
import { SectionHeader } from '@/components/common/SectionHeader';
import { useDeleteSubject } from '@/hooks/useFleet';
import { useNavigateIfFocused } from '@/hooks/useNavigateIfFocused';
import type { Subject } from '@/services/fleetService';
import { getSubjectKey } from '@/utils/fleet';
import { DocumentsSection } from './DocumentsSection';
import { SubjectNotice } from './SubjectNotice';
import { SubjectSummary } from './SubjectSummary';
import { useDocumentActions } from './useDocumentActions';
import { REASON_APPEARANCES } from './useReasonNotices';

interface SubjectDetailProps {
  subject: Subject;
  onRefresh: () => Promise<unknown>;
  /** LabelValueRows. */
  children: ReactNode;
  /** A row to show beside the calendar's. */
  setting?: ReactElement;
}

function DeleteSubjectRow({ subject }: { subject: Subject }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const navigateIfFocused = useNavigateIfFocused();
  const subjectKey = getSubjectKey(subject);
  const title = t(`fleet.${subjectKey.subjectType}.delete`);

  const deleteAction = useDeleteSubject({
    successMessage: t('fleet.deleted'),
    onSuccess: () => navigateIfFocused(navigation.goBack),
    confirmation: {
      title: t(`fleet.${subjectKey.subjectType}.deleteTitle`),
      message: t('fleet.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    },
  });

  if (!subject.allowedActions.includes('delete')) {
    return <ListRow leading={<IconTile icon={Trash} />} title={title} subtitle={t('fleet.deleteBlocked')} />;
  }
  return (
    <ListRow
      destructive
      leading={<IconTile icon={Trash} tone="error" />}
      title={title}
      showChevron={false}
      onPress={() => deleteAction.run(subjectKey)}
    />
  );
}

/** The body of the owner's screen for a unit or an operator. Its footer offers the most urgent next step. */
export function SubjectDetail({ subject, onRefresh, children, setting }: SubjectDetailProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openDocument, resolveReason, uploadSheet } = useDocumentActions();
  const [nextReason] = subject.reasons;
  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        <Card padded={false}>
          <SubjectSummary subject={subject} />
          <SubjectNotice subject={subject} />
        </Card>
        <DocumentsSection subject={subject} onOpen={(docType) => openDocument(subject, docType)} />
        <SectionHeader title={t('fleet.details')} />
        <Card>{children}</Card>
        <SectionHeader title={t('fleet.management')} />
        <RowGroup>
          <ListRow
            leading={<IconTile icon={CalendarDays} />}
            title={t('fleet.calendar.title')}
            subtitle={t('fleet.calendar.summary')}
            onPress={() => navigation.navigate('Availability', getSubjectKey(subject))}
          />
          {setting}
          <DeleteSubjectRow subject={subject} />
        </RowGroup>
      </ScrollContent>
      {nextReason && (
        <ActionFooter
          primary={{
            label: t(`fleet.nextStep.${nextReason.code}`, {
              document: t(`fleet.document.names.${nextReason.docType}`),
            }),
            icon: REASON_APPEARANCES[nextReason.code].remedyIcon,
            onPress: () => resolveReason(subject, nextReason),
          }}
        />
      )}
      {uploadSheet}
    </>
  );
}
