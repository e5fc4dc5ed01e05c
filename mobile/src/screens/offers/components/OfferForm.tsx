import { useNavigation } from "@react-navigation/native";
import { useEffect, type ReactElement } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { ApiError } from "../../../api/errors";
import type { Schemas } from "../../../api/types";
import { DiscardChangesGuard } from "../../../components/DiscardChangesGuard";
import { StatusNotices } from "../../../components/StatusNotices";
import {
  IconButton,
  ScrollScreen,
  SectionTitle,
  showToast,
  StackHeader,
} from "../../../design-system";
import { useSaveOffer } from "../../../hooks/offers/useSaveOffer";
import { convertToOfferFields, OFFER_FIELD_NAMES, type OfferFormValues } from "../formValues";
import { OfferContactFields } from "./OfferContactFields";
import { OfferCriteriaFields } from "./OfferCriteriaFields";
import { OfferFormFooter } from "./OfferFormFooter";
import { OfferLocationFields } from "./OfferLocationFields";
import { OfferStatusBadge } from "./OfferStatusBadge";
import { OfferTextFields } from "./OfferTextFields";

interface OfferFormProps {
  initialValues: OfferFormValues;
  /** Undefined for a new offer and for a duplicate. */
  editedOffer?: Schemas["ManagedOpportunity"];
}

export function OfferForm({ initialValues, editedOffer }: OfferFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({ defaultValues: initialValues });
  const saving = useSaveOffer(editedOffer);
  const status = editedOffer?.status ?? "draft";

  // In an effect, so that the guard below has been released first.
  useEffect(() => {
    if (saving.isSuccess) navigation.goBack();
  }, [navigation, saving.isSuccess]);

  function showFieldErrors(error: Error): void {
    if (!(error instanceof ApiError)) return;
    for (const name of OFFER_FIELD_NAMES.filter((fieldName) => fieldName in error.fields)) {
      form.setError(name, {
        message: t(form.getValues(name) ? "offers.form.invalid" : "offers.form.required"),
      });
    }
  }

  function saveOffer(shouldPublish: boolean, replacedVersion?: number): void {
    Keyboard.dismiss();
    form.clearErrors();
    saving.mutate(
      { fields: convertToOfferFields(form.getValues()), shouldPublish, replacedVersion },
      {
        onSuccess: () =>
          showToast({ message: t(shouldPublish ? "offers.form.published" : "offers.form.saved") }),
        onError: showFieldErrors,
      },
    );
  }

  function openPreview(): void {
    navigation.navigate("OfferPreview", { content: convertToOfferFields(form.getValues()) });
  }

  return (
    <FormProvider {...form}>
      <ScrollScreen
        header={
          <>
            <StackHeader
              backKind="close"
              title={t(editedOffer ? "offers.form.editTitle" : "offers.form.newTitle")}
              trailing={
                <IconButton icon="eye-outline" label={t("offers.preview")} onPress={openPreview} />
              }
            />
            <StatusNotices />
          </>
        }
        footer={<OfferFormFooter status={status} saving={saving} onSave={saveOffer} />}
      >
        <SectionTitle
          title={t("offers.form.textSection")}
          trailing={<OfferStatusBadge status={status} />}
        />
        <OfferTextFields />
        <SectionTitle title={t("offers.form.locationSection")} />
        <OfferLocationFields />
        <SectionTitle
          title={t("offers.form.criteriaSection")}
          subtitle={t("offers.form.criteriaHint")}
        />
        <OfferCriteriaFields />
        <SectionTitle
          title={t("offers.form.contactSection")}
          subtitle={t("offers.form.contactHint")}
        />
        <OfferContactFields />
      </ScrollScreen>
      <DiscardChangesGuard hasUnsavedChanges={form.formState.isDirty && !saving.isSuccess} />
    </FormProvider>
  );
}
