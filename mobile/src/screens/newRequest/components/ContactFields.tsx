import type { ReactElement } from "react";
import { Controller, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ENUM_VALUES } from "../../../api/constants";
import { PhoneField } from "../../../components/identifier/PhoneField";
import { Field, SegmentedControl, Text } from "../../../design-system";
import { isForeignPhoneNumber } from "../../../domain/phoneNumber";
import type { RequestFormControl } from "../requestFormSchema";

interface ContactFieldsProps {
  control: RequestFormControl;
  refusedPhone: string | undefined;
}

export function ContactFields({ control, refusedPhone }: ContactFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { value: channel, onChange: setChannel } = useController({
    control,
    name: "contactChannel",
  }).field;

  function getPhoneError(phoneNumber: string): string {
    if (phoneNumber === refusedPhone) return t("newRequest.contact.refusedPhone");
    return t(isForeignPhoneNumber(phoneNumber) ? "auth.invalidForeignPhone" : "auth.invalidPhone");
  }

  return (
    <>
      <Field label={t("newRequest.contact.label")}>
        <SegmentedControl
          label={t("newRequest.contact.label")}
          options={ENUM_VALUES.ContactChannel.map((value) => ({
            value,
            label: t(`enums.contactChannel.${value}`),
          }))}
          value={channel}
          onChange={setChannel}
        />
      </Field>
      {channel !== "in_app" && (
        <Controller
          control={control}
          name="contactPhone"
          render={({ field, fieldState }) => (
            <PhoneField
              label={t("newRequest.contact.phone")}
              defaultValue={field.value}
              onChange={field.onChange}
              error={fieldState.invalid ? getPhoneError(field.value) : undefined}
            />
          )}
        />
      )}
      <Text variant="caption" tone="tertiary">
        {t(channel === "sms" ? "newRequest.contact.smsHint" : "newRequest.contact.notifyHint")}
      </Text>
    </>
  );
}
