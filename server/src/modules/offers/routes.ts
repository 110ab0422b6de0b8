import type { Route } from '../../http/route.js';

export const offerRoutes: Route[] = [];
