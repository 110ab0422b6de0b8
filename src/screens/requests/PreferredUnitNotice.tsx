import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeRow } from '@/components/common/NoticeRow';
import { useUnitMatch } from '@/hooks/useRequests';
import type { RequestDraft, UnitMatchQuery } from '@/services/requestService';

interface PreferredUnitNoticeProps {
  unit: NonNullable<RequestDraft['preferredUnit']>;
  query: UnitMatchQuery;
}

/** Says whether the unit that the user asked for can serve the form's site and dates. */
export function PreferredUnitNotice({ unit, query }: PreferredUnitNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { data: match } = useUnitMatch(unit.id, query);
  const text = `${unit.supplierName} · ${unit.model}`;

  if (!match) return <NoticeRow tone="neutral" icon={Truck} text={text} detail={t('requests.candidates.preferred')} />;
  if (match.unavailableReason) {
    const detail = t(`requests.errors.${match.unavailableReason}`);
    return <NoticeRow tone="warning" icon={TriangleAlert} text={text} detail={detail} />;
  }
  const detail = t('requests.form.unitAvailable', { radius: match.radiusKm });
  return <NoticeRow tone="success" icon={CircleCheck} text={text} detail={detail} />;
}
