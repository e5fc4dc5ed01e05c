import { waitFor } from "@testing-library/react-native";
import { AxiosError } from "axios";
import { convertAxiosError } from "../../src/api/errors";
import { getCurrentUser } from "../../src/api/user";
import { signIn, signOut } from "../../src/session/sessionLifecycle";
import { useSignInStore } from "../../src/store/signInStore";
import { createFakeAdapters } from "../support/adapters";
import { addUser, authState, createSession } from "../support/api/auth";
import { getRequests, refuseRoute } from "../support/api/server";

/** Signs in, then makes the server forget the access token. */
async function signInWithExpiredToken() {
  const adapters = createFakeAdapters();
  await signIn(adapters, createSession(addUser()));
  authState.usersByAccessToken.clear();
  return adapters;
}

it("shares one refresh between concurrent requests", async () => {
  await signInWithExpiredToken();
  await Promise.all([getCurrentUser(), getCurrentUser(), getCurrentUser()]);
  expect(getRequests("POST /auth/refresh")).toHaveLength(1);
});

it("keeps the session when the refresh meets a server error", async () => {
  await signInWithExpiredToken();
  refuseRoute("POST /auth/refresh", 503, "service_unavailable");
  await expect(getCurrentUser()).rejects.toMatchObject({ status: 503 });
  expect(useSignInStore.getState().session).not.toBeNull();
});

it("asks for a new sign-in when the refresh token is revoked", async () => {
  await signInWithExpiredToken();
  authState.usersByRefreshToken.clear();
  await expect(getCurrentUser()).rejects.toMatchObject({ status: 401 });
  expect(useSignInStore.getState()).toEqual({ session: null, endReason: "expired" });
});

it("deletes the account's keys when the server reports it erased", async () => {
  const adapters = await signInWithExpiredToken();
  refuseRoute("POST /auth/refresh", 401, "account_erased");
  await expect(getCurrentUser()).rejects.toMatchObject({ code: "account_erased" });
  await waitFor(() => expect([...adapters.secureStorage.items.keys()]).toEqual([]));
});

it("revokes the refresh token at sign-out", async () => {
  await signOut(await signInWithExpiredToken());
  await waitFor(() => expect(authState.usersByRefreshToken.size).toBe(0));
});

it("distinguishes a timeout from an unreachable server", () => {
  const errors = ["ETIMEDOUT", "ERR_NETWORK"].map((code) =>
    convertAxiosError(new AxiosError("failed", code)),
  );
  expect(errors).toMatchObject([{ code: "timeout" }, { code: "network_error" }]);
});
