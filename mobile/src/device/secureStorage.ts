import type { z } from "zod";

/** Keys contain only letters, digits, ".", "-" and "_". Values stay under 2 KB. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Resolves to null when the item is missing or does not match `schema`. */
export async function readSecureJson<Value>(
  secureStorage: SecureStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const json = await secureStorage.getItem(key);
  return json === null ? null : (schema.safeParse(JSON.parse(json)).data ?? null);
}
