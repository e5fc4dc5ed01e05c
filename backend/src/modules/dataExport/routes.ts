import type { Route } from "../../http/route.ts";

export const dataExportRoutes: Route[] = [];
