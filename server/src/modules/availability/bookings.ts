import { sql, type Insertable, type RawBuilder } from 'kysely';
import { isConstraintViolation, type Database } from '../../db/database.js';
import type { Bookings } from '../../db/generated/schema.js';
import { addCalendarDays, getEarlierDate, getLaterDate, type DateRange } from '../../domain/calendar.js';
import { ApiError } from '../../http/api-error.js';

interface DispatchBooking extends DateRange {
  dispatchId: string;
  equipmentId: string;
  operatorId: string;
}

interface FreeDatesQuery extends DateRange {
  /** Disregards the bookings of this dispatch, to test a revision of it. */
  ignoredDispatchId?: string;
}

/** Written in the form that the indexes of the exclusion constraints serve. */
export function isBookingWithin({ startDate, endDate }: DateRange): RawBuilder<boolean> {
  return sql`daterange(bookings.start_date, bookings.end_date, '[]') && daterange(${startDate}, ${endDate}, '[]')`;
}

function hasNoBooking(bookingColumn: string, idColumn: string, query: FreeDatesQuery): RawBuilder<boolean> {
  const isCounted = query.ignoredDispatchId
    ? sql`bookings.dispatch_id is distinct from ${query.ignoredDispatchId}`
    : sql`true`;
  return sql`not exists (
    select from bookings
    where ${sql.ref(bookingColumn)} = ${sql.ref(idColumn)} and ${isBookingWithin(query)} and ${isCounted}
  )`;
}

/** True when the unit in the outer query's `idColumn` has no dispatch and no unavailable date in the range. */
export function isEquipmentFree(query: FreeDatesQuery, idColumn = 'equipment.id'): RawBuilder<boolean> {
  return hasNoBooking('bookings.equipmentId', idColumn, query);
}

/** True when the operator in the outer query's `idColumn` has no dispatch and no unavailable date in the range. */
export function isOperatorFree(query: FreeDatesQuery, idColumn = 'operators.id'): RawBuilder<boolean> {
  return hasNoBooking('bookings.operatorId', idColumn, query);
}

/** Call before booking a dispatch, because concurrent inserts that overlap can deadlock. */
export async function lockUnitAndOperator(
  transaction: Database,
  { supplierId, equipmentId, operatorId }: { supplierId: string; equipmentId: string; operatorId: string },
): Promise<void> {
  await transaction.selectFrom('equipment').select('id').where('id', '=', equipmentId).forNoKeyUpdate().execute();
  await transaction
    .selectFrom('operators')
    .select('id')
    .where((builder) => builder.and({ id: operatorId, ownerUserId: supplierId }))
    .forNoKeyUpdate()
    .execute();
}

/** Returns the booking's id. Throws 409 `equipmentBooked` or `operatorBooked`, which aborts the transaction. */
export async function insertBooking(transaction: Database, booking: Insertable<Bookings>): Promise<string> {
  try {
    const { id } = await transaction.insertInto('bookings').values(booking).returning('id').executeTakeFirstOrThrow();
    return id;
  } catch (error) {
    const dates = `between ${booking.startDate} and ${booking.endDate}`;
    if (isConstraintViolation(error, 'bookings_equipment_overlap')) {
      throw new ApiError('equipmentBooked', `Equipment ${booking.equipmentId} has another booking ${dates}.`);
    }
    if (isConstraintViolation(error, 'bookings_operator_overlap')) {
      throw new ApiError('operatorBooked', `Operator ${booking.operatorId} has another booking ${dates}.`);
    }
    throw error;
  }
}

export async function bookDispatch(transaction: Database, booking: DispatchBooking): Promise<void> {
  const { dispatchId, equipmentId, operatorId, startDate, endDate } = booking;
  await insertBooking(transaction, { dispatchId, equipmentId, startDate, endDate });
  await insertBooking(transaction, { dispatchId, operatorId, startDate, endDate });
}

/** Frees every date of the dispatch. */
export async function releaseBookings(transaction: Database, dispatchId: string): Promise<void> {
  await transaction.deleteFrom('bookings').where('dispatchId', '=', dispatchId).execute();
}

/** Frees the dates of the dispatch that are outside `range`. */
export async function trimBookings(transaction: Database, dispatchId: string, range: DateRange): Promise<void> {
  if (range.endDate < range.startDate) return releaseBookings(transaction, dispatchId);
  await transaction
    .deleteFrom('bookings')
    .where('dispatchId', '=', dispatchId)
    .where((builder) => builder.not(isBookingWithin(range)))
    .execute();
  await transaction
    .updateTable('bookings')
    .set({ startDate: sql`greatest(start_date, ${range.startDate})`, endDate: sql`least(end_date, ${range.endDate})` })
    .where('dispatchId', '=', dispatchId)
    .execute();
}

/** Applies revised dates or a new operator. Dates before `effectiveFrom` keep the operator who was booked for them. */
export async function rebookDispatch(
  transaction: Database,
  booking: DispatchBooking,
  effectiveFrom: string,
): Promise<void> {
  const { dispatchId, startDate, endDate } = booking;
  const lastUnchangedDate = getEarlierDate(endDate, addCalendarDays(effectiveFrom, -1));
  await trimBookings(transaction, dispatchId, { startDate, endDate: lastUnchangedDate });
  if (effectiveFrom > endDate) return;
  await bookDispatch(transaction, { ...booking, startDate: getLaterDate(startDate, effectiveFrom) });
}
