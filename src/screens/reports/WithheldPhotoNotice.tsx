import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeRow } from '@/components/common/NoticeRow';
import type { WorkReport } from '@/services/workReportService';

/** The strip under a report that the supplier must act on before the site can see its photo. */
export function WithheldPhotoNotice({ report }: { report: WorkReport }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { photoKey, allowedActions } = report;
  if (!photoKey || !allowedActions.includes('reviewPhoto')) return null;

  return (
    <NoticeRow
      flush
      tone="warning"
      icon={EyeOff}
      text={t('reports.photoNeedsReview')}
      action={{
        label: t('reports.reviewPhoto'),
        onPress: () => navigation.navigate('WorkPhoto', { fileKey: photoKey }),
      }}
    />
  );
}
