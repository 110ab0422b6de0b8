import type { LucideIcon } from 'lucide-react-native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FilePlus from 'lucide-react-native/icons/file-plus';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import ScanText from 'lucide-react-native/icons/scan-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';
import type { StatusAppearance } from '@/components/common/StatusBadge';
import { useFormatters } from '@/hooks/useFormatters';
import { useServerToday } from '@/hooks/useServerTime';
import type { Schema } from '@/services/apiTypes';
import type { Subject } from '@/services/fleetService';
import { countDays } from '@/utils/dates';
import { findDocument } from '@/utils/fleet';

type Reason = Schema<'VerificationReason'>;

export const REASON_APPEARANCES: Record<Reason['code'], StatusAppearance & { remedyIcon: LucideIcon }> = {
  missing: { tone: 'info', icon: FilePlus, remedyIcon: Upload },
  expired: { tone: 'error', icon: OctagonX, remedyIcon: Upload },
  expiringSoon: { tone: 'warning', icon: TriangleAlert, remedyIcon: Upload },
  needsReview: { tone: 'warning', icon: ScanText, remedyIcon: EyeOff },
};

interface ReasonNotice {
  reason: Reason;
  text: string;
  detail?: string;
}

/** Returns the text for each of the subject's verification reasons. */
export function useReasonNotices(subject: Subject): ReasonNotice[] {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormatters();
  const today = useServerToday();

  function describeReason({ code, docType }: Reason, expiresOn: string): string {
    const document = t(`common.qualDocTypes.${docType}`);
    if (code === 'expired') return t('fleet.reasons.expired', { document, date: formatDate(expiresOn) });
    if (code !== 'expiringSoon') return t(`fleet.reasons.${code}`, { document });
    const count = countDays(today, expiresOn) - 1;
    return count > 0
      ? t('fleet.reasons.expiringSoon', { document, count })
      : t('fleet.reasons.endsToday', { document });
  }

  return subject.reasons.map((reason) => {
    const document = findDocument(subject, reason.docType);
    const deadline = reason.code === 'needsReview' && document?.reviewDeadline;
    return {
      reason,
      text: describeReason(reason, document?.expiresOn ?? today),
      detail: deadline ? t('fleet.reasons.reviewDeadline', { deadline: formatDateTime(deadline) }) : undefined,
    };
  });
}
