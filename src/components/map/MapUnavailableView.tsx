import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeRow } from '@/components/common/NoticeRow';

/** `message` says how to go on without the map. */
export function MapUnavailableView({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  return <NoticeRow tone="neutral" icon={MapPinOff} text={t('common.location.mapUnavailableTitle')} detail={message} />;
}
