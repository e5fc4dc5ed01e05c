import { useMemo, useState } from "react";
import { z } from "zod";
import { useStore } from "zustand";
import { ENUM_VALUES } from "../../api/constants";
import { useDraft } from "../../hooks/useDraft";
import { useSession } from "../../hooks/useSession";
import { OFFER_DRAFT_KEY_PREFIX } from "../../offline/coordinatorStorage";
import { offerFormValuesSchema } from "./formValues";

const editedOfferSchema = z.object({
  id: z.string(),
  status: z.enum(ENUM_VALUES.OpportunityStatus),
  /** The server's version that `values` started from. Null until the server has confirmed the creation. */
  version: z.number().nullable(),
  values: offerFormValuesSchema,
});
export type EditedOffer = z.infer<typeof editedOfferSchema>;

/** The form of offer `id` as typed, until the server holds it. */
export function useUnsavedOffer(id: string): ReturnType<typeof useDraft<EditedOffer>> {
  return useDraft(OFFER_DRAFT_KEY_PREFIX + id, editedOfferSchema);
}

/** Reads the unsaved form of offer `id` on mount only, so that typing does not render the caller. */
export function useRestoredOffer(id: string): EditedOffer | undefined {
  const { draftStore } = useSession();
  const [restoredOffer] = useState(
    () =>
      editedOfferSchema.safeParse(draftStore.getState().drafts[OFFER_DRAFT_KEY_PREFIX + id]).data,
  );
  return restoredOffer;
}

export function useUnsavedOffers(): EditedOffer[] {
  const { draftStore } = useSession();
  const drafts = useStore(draftStore, (state) => state.drafts);
  return useMemo(
    () =>
      Object.keys(drafts)
        .filter((key) => key.startsWith(OFFER_DRAFT_KEY_PREFIX))
        .flatMap((key) => editedOfferSchema.safeParse(drafts[key]).data ?? []),
    [drafts],
  );
}
