import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeRow } from '@/components/common/NoticeRow';
import type { Subject } from '@/services/fleetService';
import type { DocumentActions } from './useDocumentActions';
import { REASON_APPEARANCES, useReasonNotices } from './useReasonNotices';

interface ReasonStripsProps {
  subject: Subject;
  onResolve: DocumentActions['resolveReason'];
}

/** A list card's footer: each of the subject's verification reasons, with the action that resolves it. */
export function ReasonStrips({ subject, onResolve }: ReasonStripsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {useReasonNotices(subject).map(({ reason, text, detail }) => {
        const { tone, icon, remedyIcon } = REASON_APPEARANCES[reason.code];
        return (
          <NoticeRow
            key={`${reason.code}:${reason.docType}`}
            flush
            tone={tone}
            icon={icon}
            text={text}
            detail={detail}
            action={{
              label: t(`fleet.remedies.${reason.code}`),
              icon: remedyIcon,
              onPress: () => onResolve(subject, reason),
            }}
          />
        );
      })}
    </>
  );
}
