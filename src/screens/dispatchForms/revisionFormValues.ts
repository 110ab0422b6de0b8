import type { RevisionKind } from '@/navigation/types';
import type { Schema } from '@/services/apiTypes';
import type { Dispatch, RevisionInput } from '@/services/dispatchService';
import { addCalendarDays } from '@/utils/dates';
import { formatWonInput } from '@/utils/numbers';

type AmountField = 'dailyRate' | 'overtimeRate' | 'transportFee';

export type RevisionFormValues = Omit<Schema<'HireTerms'>, AmountField> &
  Record<AmountField | 'operatorId' | 'reason', string>;

export function buildFormValues(
  { terms: { hire }, hasDefaultOvertimeRate }: Dispatch,
  kind: RevisionKind,
): RevisionFormValues {
  return {
    ...hire,
    endDate: kind === 'extension' ? addCalendarDays(hire.endDate, 1) : hire.endDate,
    dailyRate: formatWonInput(String(hire.dailyRate)),
    overtimeRate: hasDefaultOvertimeRate ? '' : formatWonInput(String(hire.overtimeRate)),
    transportFee: hire.transportFee ? formatWonInput(String(hire.transportFee)) : '',
    operatorId: '',
    reason: '',
  };
}

/** Sends only the fields that the form for `kind` shows. */
export function buildRevisionInput(
  { operatorId, reason, ...hire }: RevisionFormValues,
  kind: RevisionKind,
): RevisionInput {
  switch (kind) {
    case 'extension':
      return { endDate: hire.endDate, reason };
    case 'operator':
      return { operatorId, reason };
    case 'terms':
      return { ...hire, overtimeRate: hire.overtimeRate || null, transportFee: hire.transportFee || 0, reason };
  }
}
