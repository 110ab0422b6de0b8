import type { Route } from '../http/route.js';
import { accountRoutes } from './accounts/routes.js';
import { appLinkRoutes } from './app-links/routes.js';
import { availabilityRoutes } from './availability/routes.js';
import { cardRoutes } from './cards/routes.js';
import { catalogRoutes } from './catalog/routes.js';
import { companyRoutes } from './companies/routes.js';
import { dispatchRoutes } from './dispatches/routes.js';
import { documentRoutes } from './documents/routes.js';
import { equipmentRoutes } from './equipment/routes.js';
import { fileRoutes } from './files/routes.js';
import { guaranteeRoutes } from './guarantees/routes.js';
import { healthRoutes } from './health/routes.js';
import { offerRoutes } from './offers/routes.js';
import { operatorRoutes } from './operators/routes.js';
import { qualDocRoutes } from './qual-docs/routes.js';
import { requestRoutes } from './requests/routes.js';
import { sharingRoutes } from './sharing/routes.js';
import { siteRoutes } from './sites/routes.js';
import { statementRoutes } from './statements/routes.js';
import { taskRoutes } from './tasks/routes.js';
import { workReportRoutes } from './work-reports/routes.js';

export const apiRoutes: Route[] = [
  ...accountRoutes,
  ...appLinkRoutes,
  ...availabilityRoutes,
  ...cardRoutes,
  ...catalogRoutes,
  ...companyRoutes,
  ...dispatchRoutes,
  ...documentRoutes,
  ...equipmentRoutes,
  ...fileRoutes,
  ...guaranteeRoutes,
  ...healthRoutes,
  ...offerRoutes,
  ...operatorRoutes,
  ...qualDocRoutes,
  ...requestRoutes,
  ...sharingRoutes,
  ...siteRoutes,
  ...statementRoutes,
  ...taskRoutes,
  ...workReportRoutes,
];
