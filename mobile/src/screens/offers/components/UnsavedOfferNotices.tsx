import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../design-system";
import { useFormatters } from "../../../i18n/useFormatters";
import { useUnsavedOffers } from "../unsavedOffers";

/** Links to each form that was open when the app was killed. */
export function UnsavedOfferNotices(): ReactElement[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pickText } = useFormatters();
  return useUnsavedOffers().map(({ id, values }) => {
    const title = pickText(values.titleFr.trim(), values.titleEn.trim());
    return (
      <Notice
        key={id}
        icon="create-outline"
        tone="accent"
        message={t("offers.unsaved.message", { title: title || t("offers.untitled") })}
        action={{
          label: t("offers.unsaved.action"),
          onPress: () => navigation.navigate("OfferForm", { opportunityId: id, mode: "edit" }),
        }}
      />
    );
  });
}
