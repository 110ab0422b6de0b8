import { Router } from 'express';
import type { AppContext } from '../context.js';
import { rawResponseSchema, sendRawResponse } from './raw-response.js';
import { getSuccessStatus, type Route } from './route.js';

export function createRouter(context: AppContext, routes: Route[]): Router {
  const router = Router();
  for (const route of routes) {
    const expressPath = route.path.replaceAll(/\{(\w+)\}/g, ':$1');
    router[route.method](expressPath, async (request, response) => {
      response.locals.operationId = route.operationId;
      const body = await route.execute({ ...context, logger: request.log }, request, response);
      response.set('X-Server-Time', context.clock.getNow().toISOString());
      if (route.response === rawResponseSchema) sendRawResponse(response, rawResponseSchema.parse(body));
      else response.status(getSuccessStatus(route)).json(body);
    });
  }
  return router;
}
