import type { UseMutationResult } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getErrorCode } from "../../../api/errors";
import { IdentifierField } from "../../../components/identifier/IdentifierField";
import { Introduction } from "../../../components/Introduction";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { Button, Card, FieldError, Notice, ScrollScreen } from "../../../design-system";
import { formatIdentifier } from "../../../domain/phoneNumber";
import { useCurrentUser, useIsReadOnly } from "../../../hooks/user/useCurrentUser";

interface NewIdentifierFormProps {
  codeRequest: UseMutationResult<void, Error, string>;
}

export function NewIdentifierForm({ codeRequest }: NewIdentifierFormProps): ReactElement {
  const { t } = useTranslation();
  const currentIdentifier = useCurrentUser().identifier;
  const isReadOnly = useIsReadOnly();
  const [identifier, setIdentifier] = useState("");
  const errorCode = codeRequest.error && getErrorCode(codeRequest.error);
  const canSubmit = !isReadOnly && identifier.trim() !== "";

  function getErrorMessage(): string | undefined {
    if (!errorCode || errorCode === "validation_failed") return undefined;
    // Before a code is verified, the server reports only the caller's own identifier as in use.
    return errorCode === "identifier_in_use"
      ? t("settings.identifier.unchanged")
      : t(`errors.${errorCode}`);
  }

  function editIdentifier(nextIdentifier: string): void {
    setIdentifier(nextIdentifier);
    if (codeRequest.isError) codeRequest.reset();
  }

  function submitForm(): void {
    if (canSubmit && !codeRequest.isPending) codeRequest.mutate(identifier.trim());
  }

  return (
    <ScrollScreen
      header={<ScreenHeader title={t("settings.identifier.title")} />}
      footer={
        <>
          <FieldError message={getErrorMessage()} />
          <Button
            label={t("auth.signIn.sendCode")}
            isDisabled={!canSubmit}
            isLoading={codeRequest.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <Introduction
        icon="swap-horizontal"
        title={t("settings.identifier.heading")}
        message={t("settings.identifier.message")}
      />
      <Card>
        <IdentifierField
          value={identifier}
          onChange={editIdentifier}
          onSubmit={submitForm}
          isInvalid={errorCode === "validation_failed"}
        />
      </Card>
      <Notice
        icon="key-outline"
        tone="info"
        message={t("settings.identifier.current", {
          identifier: formatIdentifier(currentIdentifier),
        })}
      />
    </ScrollScreen>
  );
}
