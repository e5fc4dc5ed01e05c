import type { ProfileStep } from "../../domain/profileSteps";
import { ProfileSetupScreen } from "../../screens/profile/ProfileSetupScreen";
import { Stack } from "../Stack";

export type ProfileParamList = {
  /** With `step`, edits that step alone. Without it, guides the user from the first incomplete step. */
  ProfileSetup: { step?: ProfileStep } | undefined;
};

export const profileScreens = <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />;
