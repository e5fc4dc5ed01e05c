import { useNavigation } from "@react-navigation/native";
import { useEffect, type ReactElement } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ScreenHeader } from "../../../components/ScreenHeader";
import {
  Column,
  Divider,
  hideToast,
  IconButton,
  ScrollScreen,
  SectionTitle,
} from "../../../design-system";
import { convertToOfferFields } from "../formValues";
import { useOfferForm, type OfferFormOptions } from "../useOfferForm";
import { OfferContactFields } from "./OfferContactFields";
import { OfferCriteriaFields } from "./OfferCriteriaFields";
import { OfferFormFooter } from "./OfferFormFooter";
import { OfferLocationFields } from "./OfferLocationFields";
import { OfferStatusBadge } from "./OfferStatusBadge";
import { OfferTextFields } from "./OfferTextFields";
import { OfferTypeField } from "./OfferTypeField";
import { UnsavedOfferGuard } from "./UnsavedOfferGuard";

export function OfferForm(props: OfferFormOptions): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offerForm = useOfferForm(props);
  const { form, status, textLanguage, setTextLanguage, saveMutation } = offerForm;
  const { scrollRef, ...fieldScroll } = offerForm.fieldScroll;
  const isNewOffer = props.initialOffer.version === null;

  // The toast about the previous offer would seem to describe this one.
  useEffect(() => hideToast(), []);

  // In an effect, so that the guard below has been released first.
  useEffect(() => {
    if (saveMutation.isSuccess) navigation.goBack();
  }, [navigation, saveMutation.isSuccess]);

  function openPreview(): void {
    const fields = convertToOfferFields(form.getValues());
    const titleFr = fields.titleFr || fields.titleEn || t("offers.untitled");
    navigation.navigate("OfferPreview", { content: { ...fields, titleFr } });
  }

  return (
    <FormProvider {...form}>
      <ScrollScreen
        scrollRef={scrollRef}
        header={
          <ScreenHeader
            backKind="close"
            title={t(isNewOffer ? "offers.form.newTitle" : "offers.form.editTitle")}
            trailing={
              <IconButton icon="eye-outline" label={t("offers.preview")} onPress={openPreview} />
            }
          />
        }
        footer={<OfferFormFooter offerForm={offerForm} />}
      >
        {/* The form closes once it is saved, which would discard text typed during the request. */}
        <Column gap="lg" collapsable={false} style={saveMutation.isPending && styles.disabled}>
          <SectionTitle
            title={t("offers.form.textSection")}
            trailing={<OfferStatusBadge status={status} />}
          />
          <OfferTypeField />
          <OfferTextFields
            {...fieldScroll}
            language={textLanguage}
            onChangeLanguage={setTextLanguage}
          />
          <Divider />
          <SectionTitle title={t("offers.form.locationSection")} />
          <OfferLocationFields {...fieldScroll} />
          <Divider />
          <SectionTitle
            title={t("offers.form.criteriaSection")}
            subtitle={t("offers.form.criteriaHint")}
          />
          <OfferCriteriaFields {...fieldScroll} />
          <Divider />
          <SectionTitle
            title={t("offers.form.contactSection")}
            subtitle={t("offers.form.contactHint")}
          />
          <OfferContactFields {...fieldScroll} />
        </Column>
      </ScrollScreen>
      <UnsavedOfferGuard id={props.initialOffer.id} offerForm={offerForm} />
    </FormProvider>
  );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.6, pointerEvents: "none" } });
