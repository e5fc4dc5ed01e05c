import { expect, it } from "vitest";
import { parseEnvironment, serverEnvironmentSchema } from "../src/environment.ts";

const VALID_VARIABLES = {
  DATABASE_URL: "mysql://sanaga:password@127.0.0.1/sanaga",
  JWT_SECRET: "0123456789abcdef0123456789abcdef",
  SMTP_URL: "smtp://127.0.0.1:2525",
  MAIL_FROM: "Sanaga <no-reply@sanaga.example>",
  STORAGE_DIRECTORY: "/var/lib/sanaga/photos",
  AGENCY_NAME: "Agence Horizon",
  PRIVACY_CONTACT: "privacy@horizon.example",
};

function parseWith(overrides) {
  return parseEnvironment(serverEnvironmentSchema, { ...VALID_VARIABLES, ...overrides });
}

it.each(Object.keys(VALID_VARIABLES))("names %s when it is missing", (name) => {
  expect(() => parseWith({ [name]: undefined })).toThrow(name);
});

it.each([
  ["JWT_SECRET", "short"],
  ["JWT_SECRET", "a".repeat(40)],
  ["DATABASE_URL", "mysql://127.0.0.1"],
  ["DATABASE_URL", "not a url"],
  ["TRUST_PROXY", "not a subnet"],
  ["PORT", "http"],
])("names %s when its value is %s", (name, value) => {
  expect(() => parseWith({ [name]: value })).toThrow(name);
});

it("treats an empty optional variable as unset", () => {
  expect(parseWith({ KANNEL_URL: "" }).KANNEL_URL).toBeUndefined();
});

it("trusts only a loopback proxy by default", () => {
  const isTrustedProxy = parseWith({}).TRUST_PROXY;
  expect([isTrustedProxy("127.0.0.1", 0), isTrustedProxy("192.0.2.1", 0)]).toEqual([true, false]);
});
