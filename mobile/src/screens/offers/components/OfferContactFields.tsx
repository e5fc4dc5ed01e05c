import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PhoneField } from "../../../components/identifier/PhoneField";
import { TextField } from "../../../design-system";
import { isForeignPhoneNumber } from "../../../domain/phoneNumber";
import { useOfferField } from "../useOfferField";

export function OfferContactFields(): ReactElement {
  const { t } = useTranslation();
  const phone = useOfferField("contactPhone");
  const email = useOfferField("contactEmail");
  const url = useOfferField("contactUrl");
  return (
    <>
      <PhoneField
        label={t("offers.fields.contactPhone")}
        defaultValue={phone.value}
        onChange={phone.onChange}
        error={
          phone.error &&
          t(isForeignPhoneNumber(phone.value) ? "auth.invalidForeignPhone" : "auth.invalidPhone")
        }
      />
      <TextField
        label={t("offers.fields.contactEmail")}
        icon="mail-outline"
        value={email.value}
        onChangeText={email.onChange}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        error={email.error && t("auth.invalidEmail")}
      />
      <TextField
        label={t("offers.fields.contactUrl")}
        icon="link-outline"
        value={url.value}
        onChangeText={url.onChange}
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
        error={url.error && t("offers.form.invalidUrl")}
      />
    </>
  );
}
