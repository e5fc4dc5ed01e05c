import { addUser } from "../support/api/auth";
import { setProfile } from "../support/api/profile";
import { pressControl, renderApp } from "../support/renderApp";

/** Starts the app as a new beneficiary with a complete profile, opens the Profile tab and returns the user. */
export async function openProfileTab(profileOverrides = {}, userOverrides = {}) {
  const user = addUser(userOverrides);
  setProfile(user, profileOverrides);
  await renderApp({ user });
  await pressControl("Profile", "tab");
  return user;
}
