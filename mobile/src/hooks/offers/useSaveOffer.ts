import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import { useRef } from "react";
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
  /** The version that `fields` replaces. Null creates a draft. */
  version: number | null;
  shouldPublish: boolean;
  /** Called once the server holds `fields`. Publication follows, and can still fail. */
  onStored: (version: number) => void;
}

export type SaveOfferMutation = UseMutationResult<void, Error, SaveOfferInput>;

/**
 * `isRestored` is true when an earlier run of the app may have sent the creation of offer `id`.
 * The mutation rejects with `EditConflictError` when `version` is outdated.
 */
export function useSaveOffer(id: string, isRestored: boolean): SaveOfferMutation {
  const queryClient = useQueryClient();
  const hasAttemptedCreation = useRef(isRestored);

  async function storeFields({
    fields,
    version,
  }: SaveOfferInput): Promise<Schemas["ManagedOpportunity"]> {
    if (version !== null) return updateOffer(id, { ...fields, version });

    const isRetry = hasAttemptedCreation.current;
    hasAttemptedCreation.current = true;
    const draft = await createOffer({ ...fields, id });
    // If an earlier attempt was committed, `draft` holds the fields of that attempt.
    return isRetry ? updateOffer(id, { ...fields, version: draft.version }) : draft;
  }

  async function saveOffer(input: SaveOfferInput): Promise<void> {
    try {
      input.onStored((await storeFields(input)).version);
    } catch (error) {
      if (getErrorCode(error) === "edit_conflict") throw new EditConflictError(await getOffer(id));
      throw error;
    }
    if (input.shouldPublish) await publishOffer(id);
  }

  return useMutation({ mutationFn: saveOffer, onSettled: () => invalidateOfferLists(queryClient) });
}
