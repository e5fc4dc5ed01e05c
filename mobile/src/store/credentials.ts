import AsyncStorage from "@react-native-async-storage/async-storage";
import { jwtDecode } from "jwt-decode";
import { z } from "zod";
import { ENUM_VALUES } from "../api/constants";
import type { Schemas } from "../api/types";
import { readSecureJson, type SecureStorage } from "../device/secureStorage";

const CREDENTIALS_KEY = "credentials.v1";
/** In AsyncStorage, which an uninstall clears; on iOS, SecureStore values can outlive the app. */
const INSTALLATION_MARKER_KEY = "preferences:v1:hasSignedIn";

const credentialsSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  /** Epoch milliseconds on the phone's clock. */
  accessTokenExpiresAt: z.number(),
  role: z.enum(ENUM_VALUES.Role),
  user: z.custom<Schemas["User"]>((user) => z.object({ id: z.string() }).safeParse(user).success),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export function createCredentials(session: Schemas["Session"]): Credentials {
  const { role, iat, exp } = jwtDecode<{ role: Schemas["Role"]; iat: number; exp: number }>(
    session.accessToken,
  );
  // Uses the token's lifetime, because the phone's clock may differ from the server's.
  return { ...session, role, accessTokenExpiresAt: Date.now() + (exp - iat) * 1000 };
}

export async function saveCredentials(
  secureStorage: SecureStorage,
  credentials: Credentials,
): Promise<void> {
  await secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
  await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, "true");
}

export function deleteCredentials(secureStorage: SecureStorage): Promise<void> {
  return secureStorage.removeItem(CREDENTIALS_KEY);
}

export async function loadCredentials(secureStorage: SecureStorage): Promise<Credentials | null> {
  if ((await AsyncStorage.getItem(INSTALLATION_MARKER_KEY)) === null)
    await deleteCredentials(secureStorage);
  return readSecureJson(secureStorage, CREDENTIALS_KEY, credentialsSchema);
}
