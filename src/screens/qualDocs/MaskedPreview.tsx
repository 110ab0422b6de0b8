import EyeOff from 'lucide-react-native/icons/eye-off';
import ScanText from 'lucide-react-native/icons/scan-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Upload from 'lucide-react-native/icons/upload';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { NoticeRow } from '@/components/common/NoticeRow';
import { colors, radii, spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { UploadedFile } from '@/services/qualDocService';
import { PageImage } from './PageImage';
import { PageSwitcher } from './PageSwitcher';

/** Keeps the expiry date field visible below the page. */
const MAX_PAGE_WINDOW_FRACTION = 0.36;

const STATUS_APPEARANCES = {
  masked: { tone: 'success', icon: ShieldCheck },
  notApplicable: { tone: 'info', icon: ScanText },
  needsReview: { tone: 'warning', icon: EyeOff },
} as const;

interface MaskedPreviewProps {
  file: UploadedFile;
  documentName: string;
  replaceLabel: string;
  onEdit: (pageIndex: number) => void;
  onReplace: () => void;
}

/** Shows the stored, masked file, which is the version that a site receives. */
export function MaskedPreview({
  file,
  documentName,
  replaceLabel,
  onEdit,
  onReplace,
}: MaskedPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const maxPageHeight = useWindowDimensions().height * MAX_PAGE_WINDOW_FRACTION;
  const [pageIndex, setPageIndex] = useState(0);
  const { pages, maskStatus, reviewDeadline } = file;
  const page = pages[pageIndex];
  const aspectRatio = page ? page.width / page.height : 1;
  const label = t('fleet.document.page', {
    document: documentName,
    pageNumber: pageIndex + 1,
    pageCount: pages.length,
  });
  const deadline = reviewDeadline && formatDateTime(reviewDeadline);

  return (
    <>
      <NoticeRow
        {...STATUS_APPEARANCES[maskStatus]}
        text={t(`fleet.document.maskStatus.${maskStatus}`)}
        detail={t(`fleet.document.maskStatusDetail.${maskStatus}`, { deadline })}
      />
      <View style={styles.panel}>
        <View style={[styles.page, { aspectRatio, maxWidth: maxPageHeight * aspectRatio }]}>
          {page && <PageImage page={page} label={label} />}
        </View>
        <PageSwitcher pageIndex={pageIndex} pageCount={pages.length} onChange={setPageIndex} />
        <View style={styles.actions}>
          <ActionButton
            variant="translucent"
            size="small"
            icon={ZoomIn}
            label={t('fleet.document.hideMore')}
            onPress={() => onEdit(pageIndex)}
            style={styles.action}
          />
          <ActionButton
            variant="translucent"
            size="small"
            icon={Upload}
            label={replaceLabel}
            onPress={onReplace}
            style={styles.action}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, padding: spacing.sm, borderRadius: radii.card, backgroundColor: colors.inverse },
  page: { width: '100%', alignSelf: 'center', overflow: 'hidden', borderRadius: radii.badge },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
});
