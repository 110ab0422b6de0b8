import express, { type Express } from 'express';
import helmet from 'helmet';
import type { AppContext } from './context.js';
import { handleError, handleUnknownRoute } from './http/error-handler.js';
import { createRequestLogger } from './http/request-logger.js';
import type { Route } from './http/route.js';
import { createRouter } from './http/router.js';

export function createApp(context: AppContext, routes: Route[]): Express {
  const app = express();
  app.set('trust proxy', context.config.TRUSTED_PROXY_COUNT);
  app.set('etag', false);

  app.use(createRequestLogger(context.logger));
  // Links on the public pages are relative, so they already use the scheme of PUBLIC_URL.
  app.use(helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }));
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(express.json());
  app.use(createRouter(context, routes));
  app.use(handleUnknownRoute);
  app.use(handleError);
  return app;
}
