import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { NoticeRow } from '@/components/common/NoticeRow';
import { useDeleteSite } from '@/hooks/useSites';
import type { Site } from '@/services/siteService';

export function DeleteSiteButton({ site, onDeleted }: { site: Site; onDeleted: () => void }): ReactElement {
  const { t } = useTranslation();

  const deleteAction = useDeleteSite({
    successMessage: t('sites.deleted'),
    onSuccess: onDeleted,
    confirmation: {
      title: t('sites.deleteTitle', { name: site.name }),
      message:
        site.openRequestCount > 0
          ? t('sites.deleteRequestsMessage', { count: site.openRequestCount })
          : t('sites.deleteMessage'),
      confirmLabel: t('common.delete'),
      icon: Trash,
      destructive: true,
    },
  });

  if (!site.allowedActions.includes('delete')) {
    return <NoticeRow tone="neutral" icon={Lock} text={t('sites.errors.siteHasActiveDispatches')} />;
  }
  return (
    <ActionButton
      variant="danger"
      size="small"
      icon={Trash}
      label={t('sites.deleteSite')}
      loading={deleteAction.isPending}
      onPress={() => deleteAction.run(site.id)}
    />
  );
}
