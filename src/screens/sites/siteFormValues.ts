import type { Site } from '@/services/siteService';
import type { Account } from '@/stores/useSessionStore';
import { formatPhoneNumber } from '@/utils/numbers';

interface SiteFormValues {
  name: string;
  address: string;
  region: string;
  district: string;
  lat: string;
  lng: string;
  managerName: string;
  managerPhone: string;
  clientName: string;
  guaranteeType: Site['guaranteeType'];
  guarantor: string;
  guaranteeNo: string;
}

/** A new site starts with `account` as its manager. */
export function getSiteFormValues(site: Site | undefined, account: Account): SiteFormValues {
  return {
    name: site?.name ?? '',
    address: site?.address ?? '',
    region: site?.region ?? '',
    district: site?.district ?? '',
    lat: site?.lat.toString() ?? '',
    lng: site?.lng.toString() ?? '',
    managerName: site?.managerName ?? account.displayName,
    managerPhone: formatPhoneNumber(site?.managerPhone ?? account.phone ?? ''),
    clientName: site?.clientName ?? '',
    guaranteeType: site?.guaranteeType ?? 'unknown',
    guarantor: site?.guarantor ?? '',
    guaranteeNo: site?.guaranteeNo ?? '',
  };
}
