import Ban from 'lucide-react-native/icons/ban';
import Hourglass from 'lucide-react-native/icons/hourglass';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge, type StatusAppearance } from '@/components/common/StatusBadge';

const APPEARANCES = {
  verified: { tone: 'success', icon: ShieldCheck },
  pending: { tone: 'info', icon: Hourglass },
  expired: { tone: 'error', icon: OctagonX },
  rejected: { tone: 'error', icon: Ban },
} satisfies Record<string, StatusAppearance>;

export function VerificationBadge({ verification }: { verification: keyof typeof APPEARANCES }): ReactElement {
  const { t } = useTranslation();
  return <StatusBadge {...APPEARANCES[verification]} label={t(`common.verification.${verification}`)} />;
}
