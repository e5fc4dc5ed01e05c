import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import type { ErrorCode } from "../../api/errors";
import {
  EMPTY_PROFILE_VALUES,
  identityStepSchema,
  profileValuesSchema,
  validProfileSchema,
  type ProfileFieldName,
  type ProfileValues,
  type ValidProfileValues,
} from "../../domain/profileForm";
import {
  hasFieldOfStep,
  pickChangedFields,
  STEP_FIELDS,
  type ProfileStep,
} from "../../domain/profileSteps";
import { useDraft } from "../useDraft";
import { useFieldScroll } from "../useFieldScroll";
import { useQueuedWrites } from "../useQueuedWrites";
import { useSession } from "../useSession";
import { useEnqueueProfileUpdate } from "./useEnqueueProfileUpdate";
import { updateProfileWrite } from "./writes";

const draftSchema = profileValuesSchema.partial();

interface ProfileStepFormOptions {
  /** Read once: remount the caller to change it. */
  step: ProfileStep;
  profile: ProfileValues | null;
  /** Stores unsaved input on the phone and restores it. */
  keepsDraft: boolean;
}

export interface ProfileStepForm {
  step: ProfileStep;
  form: UseFormReturn<ProfileValues, unknown, ValidProfileValues>;
  fieldScroll: ReturnType<typeof useFieldScroll<ProfileFieldName>>;
  /** Why the server refused the values that the form starts with. */
  refusalCode: ErrorCode | undefined;
  /** Queues the changed fields, then calls `onSaved`. With invalid input, scrolls to the first error instead. */
  saveStep: (onSaved?: () => void) => Promise<void>;
}

export function useProfileStepForm({
  step,
  profile,
  keepsDraft,
}: ProfileStepFormOptions): ProfileStepForm {
  const { queue } = useSession();
  const updateProfile = useEnqueueProfileUpdate();
  const fieldScroll = useFieldScroll<ProfileFieldName>();
  const { draft, saveDraft } = useDraft(`profileStep:${step}`, draftSchema);
  const refusedWrites = useQueuedWrites(
    updateProfileWrite,
    (write) => write.status === "refused" && hasFieldOfStep(write.payload, step),
  );
  // Fixed at mount, so that a save never reverts a field that another device changed meanwhile.
  const [initialProfile] = useState(profile);
  // After a refused first save the profile is null again, and every field has to be sent.
  const baseline = profile && initialProfile ? initialProfile : EMPTY_PROFILE_VALUES;
  const refusedValues = refusedWrites.reduce(
    (values, write) => ({ ...values, ...write.payload }),
    {},
  );
  const form = useForm({
    resolver: zodResolver(step === 1 ? identityStepSchema : validProfileSchema),
    defaultValues: { ...baseline, ...refusedValues, ...(keepsDraft && draft) },
  });

  useEffect(() => {
    if (!keepsDraft) return;
    return form.subscribe({
      formState: { values: true },
      callback: ({ type, values }) => {
        if (type !== "change") return;
        const changes = pickChangedFields(step, values, baseline);
        // Sign-out would report an empty draft as unsent work.
        saveDraft(Object.keys(changes).length > 0 ? changes : undefined);
      },
    });
  }, [baseline, form, keepsDraft, saveDraft, step]);

  async function queueChanges(values: ValidProfileValues): Promise<boolean> {
    const changes = pickChangedFields(step, values, baseline);
    const isStored = Object.keys(changes).length === 0 || (await updateProfile(changes));
    if (!isStored) return false;
    saveDraft(undefined);
    await Promise.all(refusedWrites.map((write) => queue.discardWrite(write.id)));
    return true;
  }

  async function saveStep(onSaved?: () => void): Promise<void> {
    await form.handleSubmit(
      async (values) => {
        if (await queueChanges(values)) onSaved?.();
      },
      (errors) => fieldScroll.scrollToFields(STEP_FIELDS[step].filter((name) => name in errors)),
    )();
  }

  return { step, form, fieldScroll, refusalCode: refusedWrites[0]?.errorCode, saveStep };
}
