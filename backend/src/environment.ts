import { config } from "dotenv";
import { z } from "zod";
import { exitWithError } from "./cli/exitWithError.ts";
import { parseProxyTrust } from "./http/tls.ts";
import { DEFAULT_EMERGENCY_NUMBERS } from "./modules/system/schemas.ts";

const MIN_SECRET_LENGTH = 32;
const MIN_DISTINCT_SECRET_CHARACTERS = 8;

function createUrlSchema(...protocols: string[]): z.ZodURL {
  return z.url({
    protocol: new RegExp(`^(${protocols.join("|")})$`),
    error: `must be a URL that starts with ${protocols.join(":// or ")}://`,
    abort: true,
  });
}

const dialStringSchema = z.string().regex(/^\+?\d+$/, "must contain only digits");

const proxyTrustSchema = z.string().transform((value, context) => {
  try {
    return parseProxyTrust(value);
  } catch {
    context.addIssue({
      code: "custom",
      message: "must be true, false, a hop count or a list of subnets",
    });
    return z.NEVER;
  }
});

export const databaseEnvironmentSchema = z.object({
  DATABASE_URL: createUrlSchema("mysql").refine(
    (url) => new URL(url).pathname.length > 1,
    "must end with a database name",
  ),
});

export const serverEnvironmentSchema = databaseEnvironmentSchema.extend({
  JWT_SECRET: z
    .string()
    .refine(
      (secret) =>
        secret.length >= MIN_SECRET_LENGTH &&
        new Set(secret).size >= MIN_DISTINCT_SECRET_CHARACTERS,
      `must have at least ${MIN_SECRET_LENGTH} random characters (openssl rand -hex 32)`,
    ),
  SMTP_URL: createUrlSchema("smtp", "smtps"),
  MAIL_FROM: z.string().includes("@", "must contain an e-mail address"),
  STORAGE_DIRECTORY: z.string(),
  AGENCY_NAME: z.string(),
  PRIVACY_CONTACT: z.email("must be an e-mail address"),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUST_PROXY: proxyTrustSchema.prefault("loopback"),
  KANNEL_URL: createUrlSchema("http", "https").optional(),
  SMS_DAILY_LIMIT: z.coerce.number().int().min(1).default(2000),
  REDIS_URL: createUrlSchema("redis", "rediss").optional(),
  POLICE_NUMBER: dialStringSchema.default(DEFAULT_EMERGENCY_NUMBERS.police),
  GENDARMERIE_NUMBER: dialStringSchema.default(DEFAULT_EMERGENCY_NUMBERS.gendarmerie),
  FIRE_NUMBER: dialStringSchema.default(DEFAULT_EMERGENCY_NUMBERS.fire),
  HELPLINE_NUMBER: dialStringSchema.default(DEFAULT_EMERGENCY_NUMBERS.helpline),
});

/** An empty variable counts as unset. The error names each invalid variable and never its value. */
export function parseEnvironment<Environment>(
  schema: z.ZodType<Environment>,
  variables: NodeJS.ProcessEnv,
): Environment {
  const setVariables = Object.entries(variables).filter(([, value]) => value?.trim());
  const result = schema.safeParse(Object.fromEntries(setVariables), {
    error: (issue) => (issue.input === undefined ? "is required" : undefined),
  });
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${issue.path.join(".")}: ${issue.message}`);
  throw new Error(`Invalid environment variables:\n${lines.join("\n")}`);
}

/** Reads the process environment and backend/.env; exits when a variable is invalid. */
export function loadEnvironment<Environment>(schema: z.ZodType<Environment>): Environment {
  config({ path: new URL("../.env", import.meta.url), quiet: true });
  try {
    return parseEnvironment(schema, process.env);
  } catch (error) {
    return exitWithError(error);
  }
}
