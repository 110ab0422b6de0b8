import { addHours, min } from 'date-fns';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Offers, OfferStatus } from '../../db/generated/schema.js';
import type { StatusMachine } from '../../domain/status-machine.js';
import { getExpiryTime } from '../requests/status.js';

export type OfferRow = Selectable<Offers>;
export type OfferAction = 'accept' | 'decline' | 'withdraw' | 'lapse';
type OfferActor = 'supplier' | 'requester' | 'system';

const REPLY_HOURS = 12;

export const OFFER_MACHINE: StatusMachine<OfferAction, OfferStatus, OfferActor> = {
  accept: { from: ['sent'], to: 'accepted', by: ['supplier'] },
  decline: { from: ['sent'], to: 'declined', by: ['supplier'] },
  withdraw: { from: ['sent'], to: 'withdrawn', by: ['requester', 'system'] },
  lapse: { from: ['sent'], to: 'lapsed', by: ['system'] },
};

/** An offer never outlives its request. */
export function getLapseTime(sentAt: Date, request: { startDate: string }): Date {
  return min([addHours(sentAt, REPLY_HOURS), getExpiryTime(request)]);
}

/** The status at `now`, whether or not the job that stores a lapse has run. */
export function getCurrentOfferStatus(offer: Pick<OfferRow, 'status' | 'lapsesAt'>, now: Date): OfferStatus {
  return offer.status === 'sent' && offer.lapsesAt <= now ? 'lapsed' : offer.status;
}

/** True for a row of `offers` that can still be answered at `now`. */
export function isOfferOpen(now: Date): RawBuilder<boolean> {
  return sql`(offers.status = 'sent' and offers.lapses_at > ${now})`;
}
