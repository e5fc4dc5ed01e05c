import { defineRoute, type Route } from "../../http/route.ts";
import { dataExportSchema } from "./schemas.ts";
import { exportUserData } from "./service.ts";

export const dataExportRoutes: Route[] = [
  defineRoute({
    method: "get",
    path: "/me/export",
    operationId: "exportUserData",
    summary: "Read everything held about the caller, internal notes excepted",
    roles: ["beneficiary"],
    response: dataExportSchema,
    handler: async ({ context, user }) => ({ body: await exportUserData(context, user) }),
  }),
];
