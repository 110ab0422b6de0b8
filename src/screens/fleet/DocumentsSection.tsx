import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { SectionHeader } from '@/components/common/SectionHeader';
import { iconSizes, tones } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { Schema } from '@/services/apiTypes';
import type { Subject } from '@/services/fleetService';
import type { QualDocType } from '@/services/qualDocService';
import { QUAL_DOC_ICONS } from './qualDocIcons';
import { REASON_APPEARANCES, useReasonNotices } from './useReasonNotices';

const VALID_APPEARANCE = { tone: 'success', icon: CircleCheck } as const;

interface DocumentsSectionProps {
  subject: Subject;
  onOpen: (docType: QualDocType) => void;
}

export function DocumentsSection({ subject, onOpen }: DocumentsSectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const notices = useReasonNotices(subject);
  const { requiredDocuments } = subject;

  function describeValidity({ expiresOn }: Schema<'QualDoc'>): string {
    return expiresOn ? t('common.until', { date: formatDate(expiresOn, 'long') }) : t('common.noExpiry');
  }

  function renderRow({ docType, document }: Schema<'RequiredDocument'>): ReactElement {
    const notice = notices.find(({ reason }) => reason.docType === docType);
    const { tone, icon: StatusIcon } = notice ? REASON_APPEARANCES[notice.reason.code] : VALID_APPEARANCE;
    const subtitle = document ? describeValidity(document) : t(`fleet.document.hints.${docType}`);
    return (
      <ListRow
        key={docType}
        leading={<IconTile icon={QUAL_DOC_ICONS[docType]} tone={notice ? tone : 'neutral'} />}
        title={notice?.text ?? t(`common.qualDocTypes.${docType}`)}
        subtitle={notice?.detail ?? subtitle}
        trailing={<StatusIcon size={iconSizes.medium} color={tones[tone].foreground} />}
        onPress={() => onOpen(docType)}
      />
    );
  }

  return (
    <>
      <SectionHeader
        title={t('fleet.documents')}
        detail={t('fleet.documentCount', {
          presentCount: requiredDocuments.filter(({ document }) => document).length,
          requiredCount: requiredDocuments.length,
        })}
      />
      <RowGroup>{requiredDocuments.map(renderRow)}</RowGroup>
      <AppText variant="caption" color="textSecondary">
        {t('fleet.verificationScope')}
      </AppText>
    </>
  );
}
