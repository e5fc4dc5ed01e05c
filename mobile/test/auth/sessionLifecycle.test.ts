import { closeSession, restoreSession, signIn, signOut } from "../../src/session/sessionLifecycle";
import { useSignInStore } from "../../src/store/signInStore";
import { createFakeAdapters } from "../support/adapters";
import { addUser, createSession } from "../support/api/auth";

function getSession() {
  return useSignInStore.getState().session;
}

async function startSession(user = addUser()) {
  const adapters = createFakeAdapters();
  await signIn(adapters, createSession(user));
  return adapters;
}

/** Makes the next call of `methodName` complete after every pending promise, as on a slow keystore. Resolves when it has. */
function deferNextCall(secureStorage, methodName) {
  const method = secureStorage[methodName];
  return new Promise((resolve) => {
    secureStorage[methodName] = async (...callArguments) => {
      secureStorage[methodName] = method;
      await new Promise((resume) => setTimeout(resume));
      resolve(await method(...callArguments));
    };
  });
}

it("stores no credentials when a token refresh overlaps the sign-out", async () => {
  const adapters = await startSession();
  const credentialsWrite = deferNextCall(adapters.secureStorage, "setItem");
  await getSession().tokenProvider.refreshAccessToken();
  await Promise.all([signOut(adapters), credentialsWrite]);
  expect([...adapters.secureStorage.items.keys()]).toEqual([]);
});

it("keeps the data of a session that starts while the previous sign-out is deleting", async () => {
  const user = addUser();
  const adapters = await startSession(user);
  deferNextCall(adapters.secureStorage, "removeItem");
  await Promise.all([signOut(adapters), signIn(adapters, createSession(user))]);
  await getSession().storage.writeEntry("note", "unsent");

  await closeSession();
  await restoreSession(adapters);

  expect(await getSession()?.storage.readEntry("note")).toBe("unsent");
});

it("opens one session when the root mounts twice during startup", async () => {
  const adapters = await startSession();
  await closeSession();
  const listener = jest.fn();
  const unsubscribe = useSignInStore.subscribe(listener);
  await Promise.all([restoreSession(adapters), restoreSession(adapters)]);
  unsubscribe();
  expect(listener).toHaveBeenCalledTimes(1);
});

it("ignores another account's verification that finishes after the sign-in", async () => {
  const user = addUser();
  const adapters = await startSession(user);
  await signIn(adapters, createSession(addUser()));
  expect(getSession().userId).toBe(user.id);
});

it("deletes a data export at sign-out", async () => {
  const adapters = await startSession();
  await signOut(adapters);
  expect(adapters.sharing.deleteTemporaryFiles).toHaveBeenCalledTimes(1);
});
