import type { UseMutationResult } from "@tanstack/react-query";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LIMITS } from "../../api/constants";
import { getErrorCode, isConnectionError } from "../../api/errors";
import {
  Button,
  Column,
  IconTile,
  Notice,
  ScrollScreen,
  showToast,
  Text,
  useIsShortWindow,
} from "../../design-system";
import { formatIdentifier, isEmailIdentifier } from "../../domain/phoneNumber";
import { CodeField } from "./CodeField";
import { ResendCodeButton } from "./ResendCodeButton";

interface CodeFormProps {
  header: ReactNode;
  identifier: string;
  /** Epoch milliseconds. The caller updates it when `codeRequest` succeeds. */
  codeSentAt: number;
  submitLabel: string;
  /** Its variable is the code. */
  verification: UseMutationResult<unknown, Error, string>;
  /** Its variable is the identifier. */
  codeRequest: UseMutationResult<unknown, Error, string>;
}

/** The full-screen form for a one-time code. */
export function CodeForm({
  header,
  identifier,
  codeSentAt,
  submitLabel,
  verification,
  codeRequest,
}: CodeFormProps): ReactElement {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const [code, setCode] = useState("");
  // The server may have consumed a code whose verification got no response.
  const [unconfirmedCode, setUnconfirmedCode] = useState<string | null>(null);
  const isEmail = isEmailIdentifier(identifier);

  function getErrorMessage(): string | undefined {
    const error = codeRequest.error ?? verification.error;
    if (!error) return undefined;
    const errorCode = getErrorCode(error);
    return errorCode === "invalid_code" && verification.variables === unconfirmedCode
      ? t("auth.code.interrupted")
      : t(`errors.${errorCode}`);
  }

  function submitCode(completeCode: string): void {
    // The field stays editable during a verification, and a code works only once.
    if (verification.isPending) return;
    codeRequest.reset();
    verification.mutate(completeCode, {
      onError(error) {
        if (isConnectionError(error)) setUnconfirmedCode(completeCode);
        if (getErrorCode(error) === "invalid_code") setCode("");
      },
    });
  }

  function resendCode(): void {
    codeRequest.mutate(identifier, {
      onSuccess() {
        verification.reset();
        setCode("");
        showToast({ message: t("auth.code.resent") });
      },
    });
  }

  return (
    <ScrollScreen
      header={header}
      footer={
        <Button
          label={submitLabel}
          isDisabled={code.length < LIMITS.signInCodeLength}
          isLoading={verification.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      {!isShortWindow && <IconTile name={isEmail ? "mail-unread" : "chatbox-ellipses"} size={56} />}
      <Column gap="xs">
        <Text variant="display" role="heading">
          {t("auth.code.title")}
        </Text>
        <Column accessible>
          <Text tone="secondary">
            {t(isEmail ? "auth.code.sentByEmail" : "auth.code.sentBySms")}
          </Text>
          <Text variant="bodyBold">{formatIdentifier(identifier)}</Text>
        </Column>
      </Column>
      <CodeField
        value={code}
        onChange={setCode}
        onComplete={submitCode}
        error={getErrorMessage()}
      />
      {isEmail && (
        <Text tone="secondary" align="center">
          {t("auth.code.spamHint")}
        </Text>
      )}
      <ResendCodeButton
        codeSentAt={codeSentAt}
        isLoading={codeRequest.isPending}
        onPress={resendCode}
      />
      <Notice icon="shield-checkmark-outline" message={t("auth.code.warning")} />
    </ScrollScreen>
  );
}
