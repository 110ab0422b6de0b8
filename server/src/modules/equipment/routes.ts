import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { defineRoute, idParamsSchema, type Route } from '../../http/route.js';
import { deleteOwnSubject } from './delete-fleet.js';
import { getFleetSummary, getOwnEquipment, listOwnEquipment } from './read-equipment.js';
import { createEquipment, setEquipmentActive, updateEquipment } from './save-equipment.js';
import { equipmentInputSchema, fleetSummarySchema, ownEquipmentSchema } from './schemas.js';

export const equipmentRoutes: Route[] = [
  defineRoute({
    operationId: 'getFleetSummary',
    summary: "Count the caller's units and operators",
    method: 'get',
    path: '/my/fleet',
    access: ['supplier'],
    response: fleetSummarySchema,
    handler: ({ context, user }) => getFleetSummary(context, user),
  }),
  defineRoute({
    operationId: 'listOwnEquipment',
    summary: "List the caller's units, newest first",
    method: 'get',
    path: '/my/equipment',
    access: ['supplier'],
    query: pageQuerySchema,
    response: createPageSchema(ownEquipmentSchema),
    handler: ({ context, user, query }) => listOwnEquipment(context, user, query),
  }),
  defineRoute({
    operationId: 'createEquipment',
    summary: 'Add a unit',
    method: 'post',
    path: '/my/equipment',
    access: ['supplier'],
    idempotency: 'expiring',
    body: equipmentInputSchema,
    response: ownEquipmentSchema,
    status: 201,
    handler: ({ context, user, body }) => createEquipment(context, user, body),
  }),
  defineRoute({
    operationId: 'getOwnEquipment',
    summary: "Get one of the caller's units with its documents",
    method: 'get',
    path: '/my/equipment/{id}',
    access: ['supplier'],
    params: idParamsSchema,
    response: ownEquipmentSchema,
    handler: ({ context, user, params }) => getOwnEquipment(context, user, params.id),
  }),
  defineRoute({
    operationId: 'updateEquipment',
    summary: 'Edit a unit. Another plate or kind needs new documents',
    method: 'put',
    path: '/my/equipment/{id}',
    access: ['supplier'],
    params: idParamsSchema,
    body: equipmentInputSchema,
    response: ownEquipmentSchema,
    handler: ({ context, user, params, body }) => updateEquipment(context, user, params.id, body),
  }),
  defineRoute({
    operationId: 'setEquipmentActive',
    summary: "Pause or resume a unit's listing",
    method: 'put',
    path: '/my/equipment/{id}/active',
    access: ['supplier'],
    params: idParamsSchema,
    body: z.object({ active: z.boolean() }),
    response: ownEquipmentSchema,
    handler: ({ context, user, params, body }) => setEquipmentActive(context, user, params.id, body.active),
  }),
  defineRoute({
    operationId: 'deleteEquipment',
    summary: 'Delete a unit and its documents',
    method: 'delete',
    path: '/my/equipment/{id}',
    access: ['supplier'],
    params: idParamsSchema,
    handler: ({ context, user, params }) =>
      deleteOwnSubject(context, user, { subjectType: 'equipment', subjectId: params.id }),
  }),
];
