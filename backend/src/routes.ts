import type { Route } from "./http/route.ts";
import { accessLogRoutes } from "./modules/accessLog/routes.ts";
import { applicationRoutes } from "./modules/applications/routes.ts";
import { authRoutes } from "./modules/auth/routes.ts";
import { catalogRoutes } from "./modules/catalog/routes.ts";
import { dataExportRoutes } from "./modules/dataExport/routes.ts";
import { deletionRoutes } from "./modules/deletions/routes.ts";
import { favouriteRoutes } from "./modules/favourites/routes.ts";
import { geocodingRoutes } from "./modules/geocoding/routes.ts";
import { identifierChangeRoutes } from "./modules/identifierChange/routes.ts";
import { markerRoutes } from "./modules/markers/routes.ts";
import { matchingRoutes } from "./modules/matching/routes.ts";
import { opportunityRoutes } from "./modules/opportunities/routes.ts";
import { opportunityAdminRoutes } from "./modules/opportunityAdmin/routes.ts";
import { photoRoutes } from "./modules/photos/routes.ts";
import { profileRoutes } from "./modules/profiles/routes.ts";
import { questionnaireRoutes } from "./modules/questionnaires/routes.ts";
import { requestRoutes } from "./modules/requests/routes.ts";
import { staffRoutes } from "./modules/staff/routes.ts";
import { systemRoutes } from "./modules/system/routes.ts";
import { userRoutes } from "./modules/users/routes.ts";

/** Matched in order: `/opportunities/markers` must precede `/opportunities/:id`. */
export const routes: Route[] = [
  ...systemRoutes,
  ...authRoutes,
  ...userRoutes,
  ...catalogRoutes,
  ...profileRoutes,
  ...matchingRoutes,
  ...markerRoutes,
  ...opportunityRoutes,
  ...opportunityAdminRoutes,
  ...geocodingRoutes,
  ...favouriteRoutes,
  ...applicationRoutes,
  ...questionnaireRoutes,
  ...requestRoutes,
  ...photoRoutes,
  ...staffRoutes,
  ...accessLogRoutes,
  ...identifierChangeRoutes,
  ...dataExportRoutes,
  ...deletionRoutes,
];
