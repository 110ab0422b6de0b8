import { getToday } from '../../clock.js';
import type { AppContext } from '../../context.js';
import { runInTransaction } from '../../db/database.js';
import { createFieldError, createNotFoundError } from '../../http/api-error.js';
import type { CurrentUser } from '../../http/authentication.js';
import { lockOverlappingRequests, withdrawClashingOffers } from '../offers/clashing-offers.js';
import { getSubjectFilter, requireOwnSubject } from '../qual-docs/subjects.js';
import { insertBooking } from './bookings.js';
import type { CalendarEntry, UnavailableDatesInput } from './schemas.js';

export async function addUnavailableDates(
  context: AppContext,
  user: CurrentUser,
  input: UnavailableDatesInput,
): Promise<CalendarEntry> {
  const { startDate, endDate } = input;
  if (startDate < getToday(context.clock)) {
    throw createFieldError('startDate', 'dateInPast', `startDate ${startDate} is before today.`);
  }
  const id = await runInTransaction(context.db, async (transaction) => {
    await requireOwnSubject(transaction, user.id, input);
    const overlappingRequestIds = await lockOverlappingRequests(transaction, {
      supplierId: user.id,
      startDate,
      endDate,
    });
    const bookingId = await insertBooking(transaction, { ...getSubjectFilter(input), startDate, endDate });
    await withdrawClashingOffers(context, transaction, overlappingRequestIds);
    return bookingId;
  });
  return { id, startDate, endDate, dispatchId: null, siteName: null };
}

export async function deleteUnavailableDates({ db }: AppContext, user: CurrentUser, id: string): Promise<void> {
  const ownEquipment = db.selectFrom('equipment').select('id').where('ownerUserId', '=', user.id);
  const ownOperators = db.selectFrom('operators').select('id').where('ownerUserId', '=', user.id);
  const { numDeletedRows } = await db
    .deleteFrom('bookings')
    .where('id', '=', id)
    .where('dispatchId', 'is', null)
    .where((builder) => builder('equipmentId', 'in', ownEquipment).or('operatorId', 'in', ownOperators))
    .executeTakeFirst();
  if (numDeletedRows === 0n) throw createNotFoundError('Unavailable date range', id);
}
