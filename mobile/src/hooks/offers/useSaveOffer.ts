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

interface SaveOfferInput {
  fields: Omit<Schemas["UpdateOpportunityBody"], "version">;
  shouldPublish: boolean;
  /** The conflicting version that the user chose to replace. */
  replacedVersion?: number;
  /** Called once the server holds `fields`. Publication follows, and can still fail. */
  onStored: () => void;
}

export type SaveOfferMutation = UseMutationResult<void, Error, SaveOfferInput>;

/** Without `editedOffer`, the first save creates a draft and later saves update it. Rejects with `EditConflictError`. */
export function useSaveOffer(
  editedOffer: Schemas["ManagedOpportunity"] | undefined,
): SaveOfferMutation {
  const queryClient = useQueryClient();
  const [id] = useState(() => editedOffer?.id ?? randomUUID());
  const storedVersion = useRef(editedOffer?.version);
  const hasAttemptedCreation = useRef(false);

  async function storeFields({
    fields,
    replacedVersion,
  }: SaveOfferInput): Promise<Schemas["ManagedOpportunity"]> {
    const version = replacedVersion ?? storedVersion.current;
    if (version !== undefined) return updateOffer(id, { ...fields, version });

    const isRetry = hasAttemptedCreation.current;
    hasAttemptedCreation.current = true;
    const draft = await createOffer({ ...fields, id });
    // If an earlier attempt was committed, `draft` holds the fields of that attempt.
    return isRetry ? updateOffer(id, { ...fields, version: draft.version }) : draft;
  }

  async function saveOffer(input: SaveOfferInput): Promise<void> {
    try {
      storedVersion.current = (await storeFields(input)).version;
    } catch (error) {
      if (getErrorCode(error) === "edit_conflict") throw new EditConflictError(await getOffer(id));
      throw error;
    }
    input.onStored();
    if (input.shouldPublish) await publishOffer(id);
  }

  return useMutation({ mutationFn: saveOffer, onSettled: () => invalidateOfferLists(queryClient) });
}
