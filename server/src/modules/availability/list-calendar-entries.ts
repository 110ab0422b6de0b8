import type { AppContext } from '../../context.js';
import { addCalendarDays, getMonthRange } from '../../domain/calendar.js';
import type { CurrentUser } from '../../http/authentication.js';
import { BOOKING_COLUMNS, requireOwnSubject } from '../qual-docs/subjects.js';
import { isBookingWithin } from './bookings.js';
import type { CalendarEntry, CalendarQuery } from './schemas.js';

/** A revision splits a dispatch into consecutive bookings, which the calendar shows as one entry. */
function joinRevisedBookings(bookings: CalendarEntry[]): CalendarEntry[] {
  const entries: CalendarEntry[] = [];
  for (const booking of bookings) {
    const previous = entries.at(-1);
    const isSameDispatch = booking.dispatchId !== null && previous?.dispatchId === booking.dispatchId;
    if (isSameDispatch && addCalendarDays(previous.endDate, 1) === booking.startDate) {
      previous.endDate = booking.endDate;
    } else {
      entries.push({ ...booking });
    }
  }
  return entries;
}

export async function listCalendarEntries(
  { db }: AppContext,
  user: CurrentUser,
  query: CalendarQuery,
): Promise<CalendarEntry[]> {
  await requireOwnSubject(db, user.id, query);
  const bookings = await db
    .selectFrom('bookings')
    .leftJoin('dispatches', 'dispatches.id', 'bookings.dispatchId')
    .leftJoin('sites', 'sites.id', 'dispatches.siteId')
    .select(['bookings.id', 'bookings.startDate', 'bookings.endDate', 'bookings.dispatchId', 'sites.name as siteName'])
    .where(`bookings.${BOOKING_COLUMNS[query.subjectType]}`, '=', query.subjectId)
    .where(isBookingWithin(getMonthRange(query.month)))
    .orderBy('bookings.startDate')
    .execute();
  return joinRevisedBookings(bookings);
}
