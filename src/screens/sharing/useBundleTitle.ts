import { useTranslation } from 'react-i18next';
import { useDispatch } from '@/hooks/useDispatches';

/** The name of a dispatch's merged PDF. The site and plate keep it apart from other dispatches' files. */
export function useBundleTitle(dispatchId: string): string {
  const { t } = useTranslation();
  const terms = useDispatch(dispatchId).data?.terms;
  const title = t('sharing.bundleTitle');
  return terms ? `${title} ${terms.site.name} ${terms.equipment.plateNo}` : title;
}
