import type { Route } from "../../http/route.ts";

export const opportunityRoutes: Route[] = [];
