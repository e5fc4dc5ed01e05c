import { useEffect, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { DiscardChangesGuard } from "../../../components/DiscardChangesGuard";
import type { OfferFormValues } from "../formValues";
import { useUnsavedOffer } from "../unsavedOffers";
import type { OfferFormState } from "../useOfferForm";

interface UnsavedOfferGuardProps {
  id: string;
  offerForm: OfferFormState;
}

/** Stores each change, because Android can kill the app while the user copies text from another. Asks before the form is closed. */
export function UnsavedOfferGuard({ id, offerForm }: UnsavedOfferGuardProps): ReactElement {
  const { status, version, hasUnsavedChanges } = offerForm;
  const values = useWatch() as OfferFormValues;
  const { saveDraft } = useUnsavedOffer(id);

  useEffect(() => {
    saveDraft(hasUnsavedChanges ? { id, status, version, values } : undefined);
  }, [hasUnsavedChanges, id, saveDraft, status, values, version]);

  return (
    <DiscardChangesGuard
      hasUnsavedChanges={hasUnsavedChanges}
      onDiscard={() => saveDraft(undefined)}
    />
  );
}
