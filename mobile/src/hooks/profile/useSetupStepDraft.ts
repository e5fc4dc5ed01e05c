import { z } from "zod";
import { PROFILE_STEPS, type ProfileStep } from "../../domain/profileSteps";
import { useDraft } from "../useDraft";

const stepSchema = z.literal(PROFILE_STEPS);

/** Holds the current step while guided setup is open, so that a restart reopens it. */
export function useSetupStepDraft(): ReturnType<typeof useDraft<ProfileStep>> {
  return useDraft("profileSetupStep", stepSchema);
}
