import { createPageSchema } from '../../http/pagination.js';
import { defineRoute, idParamsSchema, type Route } from '../../http/route.js';
import { countEquipment } from './count-equipment.js';
import { getEquipment } from './get-equipment.js';
import { listEquipment } from './list-equipment.js';
import {
  catalogFilterSchema,
  catalogListQuerySchema,
  equipmentCountsSchema,
  listedEquipmentDetailSchema,
  listedEquipmentSchema,
} from './schemas.js';

export const catalogRoutes: Route[] = [
  defineRoute({
    operationId: 'listEquipment',
    summary: 'List verified, active units, newest first',
    method: 'get',
    path: '/equipment',
    access: 'signedIn',
    query: catalogListQuerySchema,
    response: createPageSchema(listedEquipmentSchema),
    handler: ({ context, query }) => listEquipment(context.db, query),
  }),
  defineRoute({
    operationId: 'countEquipment',
    summary: 'Count verified, active units by kind, province and district',
    method: 'get',
    path: '/equipment/counts',
    access: 'signedIn',
    query: catalogFilterSchema,
    response: equipmentCountsSchema,
    handler: ({ context, query }) => countEquipment(context.db, query),
  }),
  defineRoute({
    operationId: 'getEquipment',
    summary: 'Get the public details of a verified, active unit',
    method: 'get',
    path: '/equipment/{id}',
    access: 'signedIn',
    params: idParamsSchema,
    response: listedEquipmentDetailSchema,
    handler: ({ context, user, params }) => getEquipment(context, user, params.id),
  }),
];
