import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import HardHat from 'lucide-react-native/icons/hard-hat';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { usePhoneCall } from '@/hooks/usePhoneCall';
import type { Dispatch } from '@/services/dispatchService';
import { formatPhoneNumber } from '@/utils/numbers';

const NON_BREAKING_HYPHEN = '\u2011';

interface Contact {
  icon: LucideIcon;
  title: string;
  role: string;
  phone: string | null;
}

function ContactRow({ icon, title, role, phone }: Contact): ReactElement {
  const { t } = useTranslation();
  const callPhone = usePhoneCall();
  const label = t('dispatches.overview.call', { name: title });
  return (
    <ListRow
      leading={<IconTile icon={icon} />}
      title={title}
      subtitle={phone ? `${role} · ${formatPhoneNumber(phone).replaceAll('-', NON_BREAKING_HYPHEN)}` : role}
      trailing={
        phone ? <IconButton icon={Phone} variant="filled" label={label} onPress={() => callPhone(phone)} /> : null
      }
    />
  );
}

/** Lists the counterparty's contacts first. */
export function ContactList({ terms, sides }: Pick<Dispatch, 'terms' | 'sides'>): ReactElement {
  const { t } = useTranslation();
  const { lessor, lessee, operator, site } = terms;
  const supplierContacts: Contact[] = [
    {
      icon: Truck,
      title: `${lessor.companyName} ${lessor.contactName}`,
      role: t('common.roles.supplier'),
      phone: lessor.phone,
    },
    { icon: HardHat, title: operator.name, role: t('dispatches.overview.operator'), phone: operator.phone },
  ];
  const requesterContacts: Contact[] = [
    {
      icon: Building,
      title: `${lessee.companyName} ${lessee.contactName}`,
      role: t('dispatches.overview.requester'),
      phone: lessee.phone,
    },
  ];
  if (site.managerPhone !== lessee.phone) {
    const role = t('dispatches.overview.siteManager');
    requesterContacts.push({ icon: MapPin, title: site.managerName, role, phone: site.managerPhone });
  }
  const contacts = sides.includes('requester')
    ? [...supplierContacts, ...requesterContacts]
    : [...requesterContacts, ...supplierContacts];

  return (
    <RowGroup>
      {contacts.map((contact) => (
        <ContactRow key={contact.role} {...contact} />
      ))}
    </RowGroup>
  );
}
