import { z } from 'zod';
import { defineRoute, idParamsSchema, type Route } from '../../http/route.js';
import { listCalendarEntries } from './list-calendar-entries.js';
import { calendarEntrySchema, calendarQuerySchema, unavailableDatesInputSchema } from './schemas.js';
import { addUnavailableDates, deleteUnavailableDates } from './unavailable-dates.js';

export const availabilityRoutes: Route[] = [
  defineRoute({
    operationId: 'listCalendarEntries',
    summary: 'List the dispatches and unavailable dates of a unit or an operator in one month',
    method: 'get',
    path: '/my/calendar',
    access: ['supplier'],
    query: calendarQuerySchema,
    response: z.object({ items: z.array(calendarEntrySchema) }),
    handler: async ({ context, user, query }) => ({ items: await listCalendarEntries(context, user, query) }),
  }),
  defineRoute({
    operationId: 'addUnavailableDates',
    summary: 'Mark a unit or an operator unavailable',
    method: 'post',
    path: '/unavailable-dates',
    access: ['supplier'],
    idempotency: 'expiring',
    body: unavailableDatesInputSchema,
    response: calendarEntrySchema,
    status: 201,
    handler: ({ context, user, body }) => addUnavailableDates(context, user, body),
  }),
  defineRoute({
    operationId: 'deleteUnavailableDates',
    summary: 'Make the dates available again',
    method: 'delete',
    path: '/unavailable-dates/{id}',
    access: ['supplier'],
    params: idParamsSchema,
    handler: ({ context, user, params }) => deleteUnavailableDates(context, user, params.id),
  }),
];
