import { expect, it } from "vitest";
import { createOpenApiDocument } from "../src/http/openApi.ts";
import { routes } from "../src/routes.ts";

// `.nullable()` on a schema that has an id generates a wrong type for the app; write `.or(z.null())`.

it("never intersects a reference with a nullable type", () => {
  expect(
    JSON.stringify(createOpenApiDocument(routes)).match(
      /"allOf":\[\{"\$ref":"[^"]+"\},\{"type":\[[^\]]*"null"/g,
    ),
  ).toBeNull();
});

it("has no nullable named schema", () => {
  const schemas = Object.entries(createOpenApiDocument(routes).components.schemas);
  expect(
    schemas.filter(([, schema]) => schema.type?.includes("null")).map(([name]) => name),
  ).toEqual([]);
});
