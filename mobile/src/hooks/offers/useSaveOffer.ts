import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useRef, useState } from "react";
import { getErrorCode } from "../../api/errors";
import { createOffer, getOffer, publishOffer, updateOffer } from "../../api/offers";
import type { Schemas } from "../../api/types";
import { invalidateOfferLists } from "./useOffers";

export class EditConflictError extends Error {
  constructor(readonly storedOffer: Schemas["ManagedOpportunity"]) {
    super(`Offer ${storedOffer.id} was changed to version ${storedOffer.version} by another edit.`);
  }
}

export interface SaveOfferInput {
  fields: Omit<Schemas["UpdateOpportunityBody"], "version">;
  shouldPublish: boolean;
  /** The conflicting version that the user chose to replace. */
  replacedVersion?: number;
}

/** Without `editedOffer`, the first save creates a draft and later saves update it. Rejects with `EditConflictError`. */
export function useSaveOffer(
  editedOffer: Schemas["ManagedOpportunity"] | undefined,
): UseMutationResult<void, Error, SaveOfferInput> {
  const queryClient = useQueryClient();
  const [id] = useState(() => editedOffer?.id ?? randomUUID());
  const savedVersion = useRef(editedOffer?.version);

  async function saveOffer({
    fields,
    shouldPublish,
    replacedVersion,
  }: SaveOfferInput): Promise<void> {
    // A replayed create returns the earlier fields, so an update always follows it.
    savedVersion.current ??= (await createOffer({ ...fields, id })).version;
    try {
      savedVersion.current = (
        await updateOffer(id, { ...fields, version: replacedVersion ?? savedVersion.current })
      ).version;
    } catch (error) {
      throw getErrorCode(error) === "edit_conflict"
        ? new EditConflictError(await getOffer(id))
        : error;
    }
    if (shouldPublish) await publishOffer(id);
  }

  return useMutation({ mutationFn: saveOffer, onSettled: () => invalidateOfferLists(queryClient) });
}
