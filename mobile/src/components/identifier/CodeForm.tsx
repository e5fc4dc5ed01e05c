import type { UseMutationResult } from "@tanstack/react-query";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LIMITS } from "../../api/constants";
import { getErrorCode } from "../../api/errors";
import {
  Button,
  Column,
  IconTile,
  Notice,
  ScrollScreen,
  showToast,
  Text,
} from "../../design-system";
import { formatIdentifier, isEmailIdentifier } from "../../domain/phoneNumber";
import { useIsShortWindow } from "../../hooks/auth/useIsShortWindow";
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
  const isEmail = isEmailIdentifier(identifier);
  const error = codeRequest.error ?? verification.error;

  function submitCode(completeCode: string): void {
    // The field stays editable during a verification, and a code works only once.
    if (verification.isPending) return;
    codeRequest.reset();
    verification.mutate(completeCode, {
      onError(verificationError) {
        if (getErrorCode(verificationError) === "invalid_code") setCode("");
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
        error={error ? t(`errors.${getErrorCode(error)}`) : undefined}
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
