import type { HireTerms } from '../../domain/terms.js';

const STANDARD_HOURS_PER_DAY = 8;

export interface RequestTerms extends Omit<HireTerms, 'dailyRate' | 'overtimeRate'> {
  overtimeRate: number | null;
}

/** The terms of `request` at the rate of `offer`, which is the rate that binds. */
export function buildHireTerms(request: RequestTerms, offer: { dailyRate: number }): HireTerms {
  return {
    startDate: request.startDate,
    endDate: request.endDate,
    hours: request.hours,
    dailyRate: offer.dailyRate,
    overtimeRate: request.overtimeRate ?? Math.floor(offer.dailyRate / STANDARD_HOURS_PER_DAY),
    paymentDays: request.paymentDays,
    transportFee: request.transportFee,
    transportPayer: request.transportPayer,
    fuelPayer: request.fuelPayer,
    signalman: request.signalman,
    notes: request.notes,
  };
}
