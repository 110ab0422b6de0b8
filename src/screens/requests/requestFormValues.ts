import type { TermsFormValues } from '@/components/offers/TermsSection';
import type { Schema } from '@/services/apiTypes';
import type { RequestDraft } from '@/services/requestService';
import { formatWonInput } from '@/utils/numbers';

export interface RequestFormValues extends TermsFormValues {
  siteId: string;
  kind: Schema<'EquipmentKind'>;
  capacity: number | null;
  startDate: string;
  endDate: string;
  hours: string;
  offeredRate: string;
  signalman: boolean;
  notes: string;
}

function formatOptionalAmount(amount: number | null): string {
  return amount ? formatWonInput(String(amount)) : '';
}

export function buildFormValues(draft: RequestDraft): RequestFormValues {
  return {
    siteId: draft.siteId ?? '',
    kind: draft.kind,
    capacity: draft.tonnage,
    startDate: draft.startDate,
    endDate: draft.startDate,
    hours: draft.hours,
    offeredRate: formatOptionalAmount(draft.offeredRate),
    signalman: draft.signalman,
    notes: draft.notes,
    // 0 is a valid rate; an empty string selects the default rate.
    overtimeRate: formatWonInput(String(draft.overtimeRate ?? '')),
    paymentDays: draft.paymentDays,
    transportFee: formatOptionalAmount(draft.transportFee),
    transportPayer: draft.transportPayer,
    fuelPayer: draft.fuelPayer,
  };
}
