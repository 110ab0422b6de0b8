import { isDeepStrictEqual } from 'node:util';
import type { AppContext } from '../../context.js';
import type { Database } from '../../db/database.js';
import { addCalendarDays, countDays, type DateRange } from '../../domain/calendar.js';
import type { HireTerms, TermsSnapshot } from '../../domain/terms.js';
import { createFieldError, ApiError } from '../../http/api-error.js';
import { isEquipmentFree, isOperatorFree } from '../availability/bookings.js';
import { buildHireTerms } from '../offers/hire-terms.js';
import { listEligibleOperators } from '../operators/eligible-operators.js';
import { MAX_HIRE_DAYS } from '../requests/schemas.js';
import type { DispatchRow } from './access.js';
import { termsFieldSchema, type TermsField } from './schemas.js';

export function listChangedFields(before: TermsSnapshot, after: TermsSnapshot): TermsField[] {
  const beforeValues = { ...before, ...before.hire };
  const afterValues = { ...after, ...after.hire };
  return termsFieldSchema.options.filter((field) => !isDeepStrictEqual(beforeValues[field], afterValues[field]));
}

export function hasDefaultOvertimeRate({ hire }: TermsSnapshot): boolean {
  return hire.overtimeRate === buildHireTerms({ ...hire, overtimeRate: null }, hire).overtimeRate;
}

/** Returns the day after the last reported one, or `startDate` while nothing is reported. */
export async function getEffectiveDate(db: Database, dispatchId: string, startDate: string): Promise<string> {
  const { lastReportedDate } = await db
    .selectFrom('workReports')
    .select((builder) => builder.fn.max<string | null>('date').as('lastReportedDate'))
    .where('dispatchId', '=', dispatchId)
    .executeTakeFirstOrThrow();
  return lastReportedDate ? addCalendarDays(lastReportedDate, 1) : startDate;
}

/** Returns the error that forbids moving `dispatch` to the given dates, if there is one. */
export function findDateError(
  dispatch: DispatchRow,
  { startDate, endDate }: DateRange,
  { today, effectiveFrom }: { today: string; effectiveFrom: string },
): ApiError | undefined {
  if (startDate !== dispatch.startDate) {
    if (dispatch.status !== 'scheduled') {
      return createFieldError('startDate', 'startDateLocked', 'startDate cannot change once the dispatch has started.');
    }
    if (startDate < today) return createFieldError('startDate', 'dateInPast', `startDate is before ${today}.`);
  }
  if (endDate < startDate) return createFieldError('endDate', 'endBeforeStart', `endDate is before ${startDate}.`);
  if (countDays({ startDate, endDate }) > MAX_HIRE_DAYS) {
    return createFieldError('endDate', 'hirePeriodTooLong', `The hire is longer than ${MAX_HIRE_DAYS} days.`);
  }
  if (addCalendarDays(endDate, 1) < effectiveFrom) {
    return createFieldError('endDate', 'excludesReportedWork', 'endDate is before the last reported day.');
  }
  if (endDate !== dispatch.endDate && endDate < today) {
    return createFieldError('endDate', 'dateInPast', `endDate is before ${today}.`);
  }
  return undefined;
}

/** Transport is billed with the first confirmed day, on that day's terms, so a later revision would never be billed. */
export function requireBillableTransport(current: HireTerms, revised: HireTerms, effectiveFrom: string): void {
  const isChanged = current.transportFee !== revised.transportFee || current.transportPayer !== revised.transportPayer;
  if (isChanged && effectiveFrom > revised.startDate) {
    throw new ApiError('transportLocked', 'transportFee and transportPayer cannot change once work is reported.');
  }
}

/** Throws unless the unit and the operator of `snapshot` can work from `effectiveFrom` to its end date. */
export async function requireAvailability(
  context: AppContext,
  transaction: Database,
  dispatch: DispatchRow,
  { snapshot, effectiveFrom }: { snapshot: TermsSnapshot; effectiveFrom: string },
): Promise<void> {
  const { operator, equipment, hire } = snapshot;
  const isNewOperator = operator.id !== dispatch.operatorId;
  const range = { startDate: effectiveFrom, endDate: hire.endDate, ignoredDispatchId: dispatch.id };
  if (range.endDate < range.startDate) {
    if (isNewOperator) throw createFieldError('operatorId', 'noUnreportedDays', 'Every hire date is already reported.');
    return;
  }

  const { isUnitFree, isCurrentOperatorFree } = await transaction
    .selectFrom('dispatches')
    .select(isEquipmentFree(range, 'dispatches.equipmentId').as('isUnitFree'))
    .select(isOperatorFree(range, 'dispatches.operatorId').as('isCurrentOperatorFree'))
    .where('id', '=', dispatch.id)
    .executeTakeFirstOrThrow();
  const dates = `between ${range.startDate} and ${range.endDate}`;
  if (!isUnitFree) throw createFieldError('endDate', 'equipmentBooked', `The unit has another booking ${dates}.`);
  if (!isNewOperator) {
    if (isCurrentOperatorFree) return;
    throw createFieldError('endDate', 'operatorBooked', `The operator has another booking ${dates}.`);
  }

  const criteria = { ...range, kind: equipment.kind, supplierId: dispatch.supplierId };
  const eligibleOperators = await listEligibleOperators(context, transaction, criteria);
  // An operator who was renamed after the proposal is not the person that its contract names.
  if (!eligibleOperators.some(({ id, name }) => id === operator.id && name === operator.name)) {
    const detail = `Operator ${operator.id} is not the supplier's, or not verified, licensed and free ${dates}.`;
    throw createFieldError('operatorId', 'replacementNotEligible', detail);
  }
}
