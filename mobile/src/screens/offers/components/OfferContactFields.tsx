import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PhoneField } from "../../../components/identifier/PhoneField";
import { TextField } from "../../../design-system";
import { isForeignPhoneNumber } from "../../../domain/phoneNumber";
import type { FieldScroll } from "../../../hooks/useFieldScroll";
import type { FieldGroup } from "../fieldGroups";
import { useOfferField } from "../useOfferField";

export function OfferContactFields({ recordFieldOffset }: FieldScroll<FieldGroup>): ReactElement {
  const { t } = useTranslation();
  const phone = useOfferField("contactPhone");
  const email = useOfferField("contactEmail");
  const url = useOfferField("contactUrl");
  return (
    <>
      <View onLayout={(event) => recordFieldOffset("contactPhone", event)}>
        <PhoneField
          label={t("offers.fields.contactPhone")}
          hint={t("offers.form.phoneHint")}
          defaultValue={phone.value}
          onChange={phone.onChange}
          error={
            phone.error &&
            t(
              isForeignPhoneNumber(phone.value)
                ? "auth.invalidForeignPhone"
                : "offers.form.invalidPhone",
            )
          }
        />
      </View>
      <View onLayout={(event) => recordFieldOffset("contactEmail", event)}>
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
      </View>
      <View onLayout={(event) => recordFieldOffset("contactUrl", event)}>
        <TextField
          label={t("offers.fields.contactUrl")}
          icon="link-outline"
          value={url.value}
          onChangeText={url.onChange}
          placeholder={t("offers.placeholders.contactUrl")}
          keyboardType="url"
          autoCapitalize="none"
          autoCorrect={false}
          error={url.error && t("offers.form.invalidUrl")}
        />
      </View>
    </>
  );
}
