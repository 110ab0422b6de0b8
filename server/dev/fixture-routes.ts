import { z } from 'zod';
import type { AppContext } from '../src/context.js';
import { equipmentKindSchema } from '../src/domain/equipment.js';
import { roleSchema } from '../src/domain/roles.js';
import { definePublicRoute, defineRoute, type Route } from '../src/http/route.js';
import type { CurrentUser } from '../src/http/authentication.js';
import { createAccount } from './factories/accounts.js';
import { createEquipment, createOperator } from './factories/fleet.js';
import { createSite } from './factories/sites.js';

// These routes give end-to-end tests their starting state without the uploads that verification needs.

const locationShape = { region: z.string(), district: z.string() };

function defineFixtureRoute<Overrides>(
  resourceName: string,
  body: z.ZodType<Overrides>,
  createRow: (context: AppContext, owner: CurrentUser, overrides: Overrides) => Promise<{ id: string }>,
): Route {
  return defineRoute({
    operationId: `createFixture:${resourceName}`,
    summary: `Insert a row into ${resourceName} for the caller`,
    method: 'post',
    path: `/dev/${resourceName}`,
    access: 'signedIn',
    body,
    response: z.looseObject({ id: z.string() }),
    handler: (input) => createRow(input.context, input.user, input.body),
  });
}

export const fixtureRoutes: Route[] = [
  definePublicRoute({
    operationId: 'createFixture:accounts',
    summary: 'Insert an account, and return its credentials and an access token',
    method: 'post',
    path: '/dev/accounts',
    body: z.object({
      roles: z.array(roleSchema),
      displayName: z.string().optional(),
      language: z.enum(['ko', 'en']).optional(),
      companyId: z.uuid().optional(),
      companyName: z.string().optional(),
    }),
    response: z.unknown(),
    handler: ({ context, body }) => createAccount(context, body),
  }),
  defineFixtureRoute(
    'sites',
    z.object({ name: z.string(), address: z.string(), lat: z.number(), lng: z.number(), ...locationShape }).partial(),
    createSite,
  ),
  defineFixtureRoute(
    'equipment',
    z
      .object({
        kind: equipmentKindSchema,
        model: z.string(),
        tonnage: z.number(),
        plateNo: z.string(),
        dailyRate: z.int(),
        baseLat: z.number(),
        baseLng: z.number(),
        documentsValidUntil: z.iso.date(),
        ...locationShape,
      })
      .partial(),
    createEquipment,
  ),
  defineFixtureRoute(
    'operators',
    z.object({ name: z.string(), licenseKinds: z.array(equipmentKindSchema) }).partial(),
    createOperator,
  ),
];
