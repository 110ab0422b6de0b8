import { defineRoute, idParamsSchema, type Route } from '../../http/route.js';
import { requestSchema } from '../requests/schemas.js';
import { acceptOffer } from './accept-offer.js';
import { declineOffer, withdrawOffer } from './close-offer.js';
import { getIncomingOffer, listIncomingOffers } from './incoming-offers.js';
import {
  acceptanceInputSchema,
  acceptanceSchema,
  offerInputSchema,
  offerPageSchema,
  offerQuerySchema,
  offerSchema,
} from './schemas.js';
import { sendOffer } from './send-offer.js';

export const offerRoutes: Route[] = [
  defineRoute({
    operationId: 'sendOffer',
    summary: 'Send an offer to a candidate',
    method: 'post',
    path: '/requests/{id}/offers',
    access: ['requester'],
    idempotency: 'expiring',
    params: idParamsSchema,
    body: offerInputSchema,
    response: requestSchema,
    status: 201,
    handler: ({ context, user, params, body }) => sendOffer(context, user, params.id, body),
  }),
  defineRoute({
    operationId: 'withdrawOffer',
    summary: 'Withdraw an open offer',
    method: 'post',
    path: '/offers/{id}/withdraw',
    access: ['requester'],
    params: idParamsSchema,
    response: requestSchema,
    handler: ({ context, user, params }) => withdrawOffer(context, user, params.id),
  }),
  defineRoute({
    operationId: 'listOffers',
    summary: "List the supplier's incoming offers",
    method: 'get',
    path: '/offers',
    access: ['supplier'],
    query: offerQuerySchema,
    response: offerPageSchema,
    handler: ({ context, user, query }) => listIncomingOffers(context, user, query),
  }),
  defineRoute({
    operationId: 'getOffer',
    summary: 'Get an incoming offer with its full terms and eligible operators',
    method: 'get',
    path: '/offers/{id}',
    access: ['supplier'],
    params: idParamsSchema,
    response: offerSchema,
    handler: ({ context, user, params }) => getIncomingOffer(context, user, params.id),
  }),
  defineRoute({
    operationId: 'declineOffer',
    summary: 'Decline an offer',
    method: 'post',
    path: '/offers/{id}/decline',
    access: ['supplier'],
    params: idParamsSchema,
    response: offerSchema,
    handler: ({ context, user, params }) => declineOffer(context, user, params.id),
  }),
  defineRoute({
    operationId: 'acceptOffer',
    summary: 'Accept an offer, creating its dispatch and documents. A repetition returns the same dispatch.',
    method: 'post',
    path: '/offers/{id}/accept',
    access: ['supplier'],
    params: idParamsSchema,
    body: acceptanceInputSchema,
    response: acceptanceSchema,
    handler: ({ context, user, params, body }) => acceptOffer(context, user, params.id, body),
  }),
];
