import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ENUM_VALUES } from "../../api/constants";
import type { Schemas } from "../../api/types";
import { Column, SegmentedControl, TextField } from "../../design-system";
import { isForeignPhoneNumber } from "../../domain/phoneNumber";
import { useConfig } from "../../hooks/useConfig";
import { PhoneField } from "./PhoneField";

interface IdentifierFieldProps {
  value: string;
  onChange: (identifier: string) => void;
  onSubmit?: () => void;
  /** Shows how to write a valid number or address. */
  isInvalid: boolean;
}

/** A phone number or an e-mail address; only the latter when the server has no SMS gateway. */
export function IdentifierField({
  value,
  onChange,
  onSubmit,
  isInvalid,
}: IdentifierFieldProps): ReactElement {
  const { t } = useTranslation();
  const channels = useConfig().data?.signInChannels ?? ENUM_VALUES.SignInChannel;
  const [selectedChannel, setSelectedChannel] = useState<Schemas["SignInChannel"]>("phone");
  const channel = channels.includes(selectedChannel) ? selectedChannel : "email";
  const phoneError = t(
    isForeignPhoneNumber(value) ? "auth.invalidForeignPhone" : "auth.invalidPhone",
  );

  function selectChannel(nextChannel: Schemas["SignInChannel"]): void {
    if (nextChannel !== channel) onChange("");
    setSelectedChannel(nextChannel);
  }

  return (
    <Column gap="lg">
      {channels.length > 1 && (
        <SegmentedControl
          label={t("auth.channelLabel")}
          options={channels.map((option) => ({
            value: option,
            label: t(`auth.channel.${option}`),
          }))}
          value={channel}
          onChange={selectChannel}
        />
      )}
      {channel === "phone" ? (
        <PhoneField
          label={t("auth.phoneNumber")}
          onChange={onChange}
          onSubmit={onSubmit}
          error={isInvalid ? phoneError : undefined}
        />
      ) : (
        <TextField
          label={t("auth.emailAddress")}
          value={value}
          onChangeText={onChange}
          onSubmitEditing={onSubmit}
          placeholder={t("auth.emailPlaceholder")}
          keyboardType="email-address"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          error={isInvalid ? t("auth.invalidEmail") : undefined}
        />
      )}
    </Column>
  );
}
