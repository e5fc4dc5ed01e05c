import { useEffect, useEffectEvent, useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { ApiError } from "../../api/errors";
import type { Schemas } from "../../api/types";
import { hideToast, showToast } from "../../design-system";
import { useSaveOffer, type SaveOfferMutation } from "../../hooks/offers/useSaveOffer";
import { useFieldScroll } from "../../hooks/useFieldScroll";
import type { Language } from "../../i18n";
import { useFormatters } from "../../i18n/useFormatters";
import { listInvalidGroups, type FieldGroup } from "./fieldGroups";
import {
  convertToOfferFields,
  OFFER_FIELD_NAMES,
  type OfferFieldName,
  type OfferFormValues,
} from "./formValues";
import { findInvalidLanguage, getInitialLanguage } from "./textLanguage";
import type { EditedOffer } from "./unsavedOffers";

export interface OfferFormOptions {
  initialOffer: EditedOffer;
  /** True when `initialOffer` is an unsaved form from an earlier run of the app. */
  isRestored?: boolean;
}

export interface OfferFormState {
  form: UseFormReturn<OfferFormValues>;
  status: Schemas["OpportunityStatus"];
  version: EditedOffer["version"];
  /** The language whose text fields are shown. */
  textLanguage: Language;
  setTextLanguage: (language: Language) => void;
  fieldScroll: ReturnType<typeof useFieldScroll<FieldGroup>>;
  saveMutation: SaveOfferMutation;
  hasUnsavedChanges: boolean;
  /** When the server refuses a field, shows its error and scrolls to it. */
  saveOffer: (shouldPublish: boolean, replacedVersion?: number) => void;
}

function listRefusedFields(error: Error | null): OfferFieldName[] {
  if (!(error instanceof ApiError) || error.code !== "validation_failed") return [];
  return OFFER_FIELD_NAMES.filter((name) => name in error.fields);
}

export function useOfferForm({
  initialOffer,
  isRestored = false,
}: OfferFormOptions): OfferFormState {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const { id, status, values: initialValues } = initialOffer;
  const form = useForm({ defaultValues: initialValues });
  const saveMutation = useSaveOffer(id, isRestored);
  const fieldScroll = useFieldScroll<FieldGroup>();
  const [textLanguage, setTextLanguage] = useState(getInitialLanguage(initialValues, language));
  const [version, setVersion] = useState(initialOffer.version);
  const [hasRestoredChanges, setHasRestoredChanges] = useState(isRestored);
  const hasUnsavedChanges =
    (form.formState.isDirty || hasRestoredChanges) && !saveMutation.isSuccess;

  const scrollToRefusedFields = useEffectEvent(() =>
    fieldScroll.scrollToFields(listInvalidGroups(listRefusedFields(saveMutation.error))),
  );
  // Until the error lines are laid out, the content is too short to scroll to the last of them.
  useEffect(() => {
    const frameId = requestAnimationFrame(() => scrollToRefusedFields());
    return () => cancelAnimationFrame(frameId);
  }, [saveMutation.error]);

  function markAsStored(values: OfferFormValues, storedVersion: number): void {
    form.reset(values, { keepValues: true });
    setVersion(storedVersion);
    setHasRestoredChanges(false);
  }

  function showFieldErrors(names: OfferFieldName[]): void {
    const values = form.getValues();
    for (const name of names) {
      form.setError(name, {
        message: t(values[name] ? "offers.form.invalid" : "offers.form.required"),
      });
    }
    const invalidLanguage = findInvalidLanguage(values, names);
    if (invalidLanguage) setTextLanguage(invalidLanguage);
  }

  function saveOffer(shouldPublish: boolean, replacedVersion?: number): void {
    const values = form.getValues();
    let isStored = false;
    Keyboard.dismiss();
    hideToast();
    form.clearErrors();
    saveMutation.mutate(
      {
        fields: convertToOfferFields(values),
        version: replacedVersion ?? version,
        shouldPublish,
        onStored(storedVersion) {
          isStored = true;
          markAsStored(values, storedVersion);
        },
      },
      {
        onSuccess: () =>
          showToast({
            message: t(shouldPublish ? "offers.form.published" : `offers.form.saved.${status}`),
          }),
        onError(error) {
          if (isStored) showToast({ kind: "info", message: t("offers.form.savedNotPublished") });
          showFieldErrors(listRefusedFields(error));
        },
      },
    );
  }

  return {
    form,
    status,
    version,
    textLanguage,
    setTextLanguage,
    fieldScroll,
    saveMutation,
    hasUnsavedChanges,
    saveOffer,
  };
}
