import type { OfferStatus } from '../../db/generated/schema.js';
import type { SentOffer, TimelineEvent } from './schemas.js';
import { getExpiryTime, type RequestRow } from './status.js';

const OUTCOME_EVENT_TYPES: Record<Exclude<OfferStatus, 'sent'>, TimelineEvent['type']> = {
  accepted: 'offerAccepted',
  declined: 'offerDeclined',
  withdrawn: 'offerWithdrawn',
  lapsed: 'offerLapsed',
};

function listOfferEvents(offer: SentOffer): TimelineEvent[] {
  const sentEvent: TimelineEvent = { type: 'offerSent', occurredAt: offer.sentAt };
  if (offer.status === 'sent') return [sentEvent];
  return [sentEvent, { type: OUTCOME_EVENT_TYPES[offer.status], occurredAt: offer.respondedAt ?? offer.lapsesAt }];
}

/** `request` and `offers` carry their current statuses, and `offers` is newest first. */
export function buildTimeline(request: RequestRow, offers: SentOffer[]): TimelineEvent[] {
  const events: TimelineEvent[] = [
    { type: 'requested', occurredAt: request.createdAt },
    ...offers.toReversed().flatMap(listOfferEvents),
  ];
  if (request.reopenedAt) events.push({ type: 'reopened', occurredAt: request.reopenedAt });
  if (request.cancelledAt) events.push({ type: 'cancelled', occurredAt: request.cancelledAt });
  if (request.status === 'expired') events.push({ type: 'expired', occurredAt: getExpiryTime(request) });
  return events.toSorted((first, second) => first.occurredAt.getTime() - second.occurredAt.getTime());
}
