import { readFile, writeFile } from "node:fs/promises";

// Writes the OpenAPI file's enum values and input limits as run-time constants; openapi-typescript emits types only.

interface OpenApiDocument {
  "x-limits": object;
  components: { schemas: Record<string, { enum?: string[] }> };
}

const inputUrl = new URL("../backend/openapi.json", import.meta.url);
const outputUrl = new URL("../mobile/src/api/constants.ts", import.meta.url);

const document = JSON.parse(await readFile(inputUrl, "utf8")) as OpenApiDocument;
const enumEntries = Object.entries(document.components.schemas)
  .filter(([, schema]) => schema.enum)
  .map(([name, schema]) => [name, schema.enum]);

await writeFile(
  outputUrl,
  `// Generated from backend/openapi.json by \`npm run generate\`. Do not edit.

export const LIMITS = ${JSON.stringify(document["x-limits"], null, 2)} as const;

export const ENUM_VALUES = ${JSON.stringify(Object.fromEntries(enumEntries), null, 2)} as const;
`,
);
