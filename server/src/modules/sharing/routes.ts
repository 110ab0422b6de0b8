import type { Route } from '../../http/route.js';

export const sharingRoutes: Route[] = [];
