import { useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { ApiError } from "../../api/errors";
import type { Schemas } from "../../api/types";
import { showToast } from "../../design-system";
import { useSaveOffer, type SaveOfferMutation } from "../../hooks/offers/useSaveOffer";
import { useFieldScroll } from "../../hooks/useFieldScroll";
import type { Language } from "../../i18n";
import { useFormatters } from "../../i18n/useFormatters";
import { listInvalidGroups, type FieldGroup } from "./fieldGroups";
import { convertToOfferFields, OFFER_FIELD_NAMES, type OfferFormValues } from "./formValues";
import { findInvalidLanguage, getInitialLanguage } from "./textLanguage";

export interface OfferFormOptions {
  initialValues: OfferFormValues;
  /** Undefined for a new offer and for a duplicate. */
  editedOffer?: Schemas["ManagedOpportunity"];
}

export interface OfferFormState {
  form: UseFormReturn<OfferFormValues>;
  status: Schemas["OpportunityStatus"];
  /** The language whose text fields are shown. */
  textLanguage: Language;
  setTextLanguage: (language: Language) => void;
  fieldScroll: ReturnType<typeof useFieldScroll<FieldGroup>>;
  saveMutation: SaveOfferMutation;
  /** True when the last save reached the server and nothing has changed since. */
  isStored: boolean;
  /** When the server refuses a field, shows its error and scrolls to it. */
  saveOffer: (shouldPublish: boolean, replacedVersion?: number) => void;
}

export function useOfferForm({ initialValues, editedOffer }: OfferFormOptions): OfferFormState {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const form = useForm({ defaultValues: initialValues });
  const saveMutation = useSaveOffer(editedOffer);
  const fieldScroll = useFieldScroll<FieldGroup>();
  const [textLanguage, setTextLanguage] = useState(getInitialLanguage(initialValues, language));
  const [isLastSaveStored, setIsLastSaveStored] = useState(false);
  const status = editedOffer?.status ?? "draft";
  const isStored = !form.formState.isDirty && isLastSaveStored;

  function markAsStored(values: OfferFormValues): void {
    form.reset(values, { keepValues: true });
    setIsLastSaveStored(true);
  }

  function showFieldErrors(errors: ApiError["fields"]): void {
    const values = form.getValues();
    for (const name of OFFER_FIELD_NAMES.filter((fieldName) => fieldName in errors)) {
      form.setError(name, {
        message: t(values[name] ? "offers.form.invalid" : "offers.form.required"),
      });
    }
    const invalidLanguage = findInvalidLanguage(values, errors);
    if (invalidLanguage) setTextLanguage(invalidLanguage);
    fieldScroll.scrollToFields(listInvalidGroups(errors));
  }

  function saveOffer(shouldPublish: boolean, replacedVersion?: number): void {
    const values = form.getValues();
    const savedMessage = t(status === "draft" ? "offers.form.draftSaved" : "offers.form.saved");
    Keyboard.dismiss();
    form.clearErrors();
    setIsLastSaveStored(false);
    saveMutation.mutate(
      {
        fields: convertToOfferFields(values),
        shouldPublish,
        replacedVersion,
        onStored: () => markAsStored(values),
      },
      {
        onSuccess: () =>
          showToast({ message: shouldPublish ? t("offers.form.published") : savedMessage }),
        onError(error) {
          if (error instanceof ApiError) showFieldErrors(error.fields);
        },
      },
    );
  }

  return {
    form,
    status,
    textLanguage,
    setTextLanguage,
    fieldScroll,
    saveMutation,
    isStored,
    saveOffer,
  };
}
