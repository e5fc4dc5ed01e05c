import fc from "fast-check";
import { expect, it } from "vitest";
import { getRouteName } from "../../dev/routeCases/routeRequest.ts";
import { createScenario, getDefaultCaller } from "../../dev/routeCases/scenario.ts";
import { createValidInput } from "../../dev/routeCases/validInputs.ts";
import { routes } from "../../src/routes.ts";
import { setUpTestServer } from "../support/testServer.ts";
import { callRoute } from "./callRoute.ts";

const server = setUpTestServer();
const SEED = 20_270_110;
const RANDOM_RUN_COUNT = 15;
const TIMEOUT_MS = 240_000;

/** Each call of these runs the whole write again, so they need no new records. */
const REPEATABLE_WRITES = [
  "POST /coordinator/opportunities",
  "PUT /coordinator/opportunities/{id}",
  "PATCH /me/profile",
  "PATCH /me/applications/{opportunityId}",
  "PATCH /coordinator/staff/{id}",
];

const SPECIAL_TEXTS = [
  "👩🏾‍🔧🇨🇲",
  "a\0b",
  "'; DROP TABLE users; --",
  '<b title="x">&amp;</b>',
  "100% _\\ ?",
  "e\u0301 \ud83d",
];
const BOUNDARY_VALUES = [
  ...SPECIAL_TEXTS,
  ...[null, true, [], { length: 1 }, [null, "a\0b"]],
  ...[-1, 0, 0.5, 2 ** 31, 1e308],
  ...[" ", "x".repeat(5000), "0000-01-01", "0000-01-01T00:00:00Z", "9999-12-31T23:59:59-23:00"],
];

/** Returns `[part, fieldName]` for each path parameter, query parameter and body field. */
function listInputFields(route) {
  return ["params", "query", "body"].flatMap((part) => {
    const properties =
      route[part]?.toJSONSchema({ io: "input" }).properties ?? route[part]?.shape ?? {};
    return Object.keys(properties).map((fieldName) => [part, fieldName]);
  });
}

function encodeValue(part, value) {
  if (part === "body") return value;
  return typeof value === "string" ? value.toWellFormed() : JSON.stringify(value);
}

const routeCases = routes.map((route) => ({
  name: getRouteName(route),
  caller: getDefaultCaller(route),
  fields: listInputFields(route),
}));

it.each(routeCases)(
  "$name answers bad input without a server error",
  async ({ name, caller, fields }) => {
    let scenario;
    let input;
    const isRepeatable = name.startsWith("GET") || REPEATABLE_WRITES.includes(name);
    const property = fc.asyncProperty(
      fc.constantFrom(["query", "unknown"], ...fields),
      fc.jsonValue({ maxDepth: 2, stringUnit: "binary" }),
      async ([part, fieldName], value) => {
        scenario ??= await createScenario(server);
        input ??= await createValidInput(name, scenario);

        const response = await callRoute(server, name, scenario[caller], {
          ...input,
          [part]: { ...input[part], [fieldName]: encodeValue(part, value) },
        });

        expect(response.status).toBeLessThan(500);
        // An accepted write changes the records, so the next value needs new ones.
        if (response.ok && !isRepeatable) scenario = input = undefined;
      },
    );
    const examples = fields.flatMap((field) => BOUNDARY_VALUES.map((value) => [field, value]));
    await fc.assert(property, {
      seed: SEED,
      examples,
      numRuns: fields.length > 0 ? examples.length + RANDOM_RUN_COUNT : 1,
      endOnFailure: true,
    });
  },
  TIMEOUT_MS,
);

const textArbitrary = fc.oneof(
  fc.constantFrom(...SPECIAL_TEXTS),
  fc.string({ unit: "grapheme", maxLength: 10 }),
);

it.each(
  [
    ["PATCH /me/profile", "fullName", "GET /me/profile", "owner"],
    ["PATCH /me/profile", "town", "GET /me/profile", "owner"],
    ["PATCH /me/applications/{opportunityId}", "note", "GET /me/applications", "owner"],
    [
      "PATCH /me/applications/{opportunityId}",
      "interviewLocation",
      "GET /me/applications",
      "owner",
    ],
    ["POST /requests", "description", "GET /me/export", "owner"],
    ["POST /requests/{id}/messages", "body", "GET /requests/{id}/messages", "owner"],
    [
      "PUT /coordinator/opportunities/{id}",
      "titleFr",
      "GET /coordinator/opportunities/{id}",
      "coordinator",
    ],
    [
      "PUT /coordinator/opportunities/{id}",
      "descriptionEn",
      "GET /coordinator/opportunities/{id}",
      "coordinator",
    ],
    ["PATCH /coordinator/staff/{id}", "fullName", "GET /me", "coordinator", "otherAdvisor"],
  ].map(([writeRoute, fieldName, readRoute, writer, reader = writer]) => ({
    writeRoute,
    fieldName,
    readRoute,
    writer,
    reader,
  })),
)(
  "$writeRoute stores $fieldName unchanged or rejects it",
  async ({ writeRoute, fieldName, readRoute, writer, reader }) => {
    const property = fc.asyncProperty(textArbitrary, async (fragment) => {
      const text = `Start of text ${fragment} end of text`;
      const scenario = await createScenario(server);
      const { params, body } = await createValidInput(writeRoute, scenario);

      const writeResponse = await callRoute(server, writeRoute, scenario[writer], {
        params,
        body: { ...body, [fieldName]: text },
      });

      const isStorable = text.isWellFormed() && !text.includes("\0");
      const readResponse = await callRoute(server, readRoute, scenario[reader], { params });
      expect([writeResponse.ok, readResponse.text.includes(JSON.stringify(text))]).toEqual([
        isStorable,
        isStorable,
      ]);
    });
    await fc.assert(property, {
      seed: SEED,
      examples: SPECIAL_TEXTS.map((text) => [text]),
      numRuns: SPECIAL_TEXTS.length + RANDOM_RUN_COUNT,
    });
  },
);
