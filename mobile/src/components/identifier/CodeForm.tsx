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
import { formatIdentifier } from "../../domain/phoneNumber";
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
  const [code, setCode] = useState("");
  const error = codeRequest.error ?? verification.error;

  function submitCode(completeCode: string): void {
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
      <IconTile name={identifier.includes("@") ? "mail-unread" : "chatbox-ellipses"} size={56} />
      <Column gap="xs">
        <Text variant="display" role="heading">
          {t("auth.code.title")}
        </Text>
        <Text tone="secondary">
          {t("auth.code.message", { identifier: formatIdentifier(identifier) })}
        </Text>
      </Column>
      <CodeField
        value={code}
        onChange={setCode}
        onComplete={submitCode}
        error={error ? t(`errors.${getErrorCode(error)}`) : undefined}
      />
      <ResendCodeButton
        codeSentAt={codeSentAt}
        isLoading={codeRequest.isPending}
        onPress={resendCode}
      />
      <Notice icon="shield-checkmark-outline" message={t("auth.code.warning")} />
    </ScrollScreen>
  );
}
