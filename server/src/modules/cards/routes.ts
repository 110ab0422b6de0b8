import { z } from 'zod';
import { rawResponseSchema } from '../../http/raw-response.js';
import { definePublicRoute, type Route } from '../../http/route.js';
import { openCard } from './open-card.js';

export const cardRoutes: Route[] = [
  definePublicRoute({
    operationId: 'openCard',
    summary: "Show whether a real-name card's unit and operator are dispatched and in date today",
    method: 'get',
    path: '/cards/{token}',
    // Any other character is replaced rather than refused, so that a damaged address gets the HTML page.
    params: z.object({ token: z.string().overwrite((token) => token.replaceAll(/[^\w-]/g, '?')) }),
    response: rawResponseSchema,
    handler: ({ context, params }) => openCard(context, params.token),
  }),
];
