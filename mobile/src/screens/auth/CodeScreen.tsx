import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LIMITS } from "../../api/constants";
import { getErrorCode } from "../../api/errors";
import { CodeField } from "../../components/identifier/CodeField";
import { ResendCodeButton } from "../../components/identifier/ResendCodeButton";
import {
  Button,
  Column,
  IconTile,
  Notice,
  ScrollScreen,
  showToast,
  StackHeader,
  Text,
} from "../../design-system";
import { formatIdentifier } from "../../domain/phoneNumber";
import { useRequestCode, useVerifyCode } from "../../hooks/auth/useSignInCode";
import { useDevice } from "../../hooks/useDevice";
import type { ScreenProps } from "../../navigation/types";
import { signIn } from "../../session/sessionLifecycle";
import { deletePendingSignIn } from "../../store/pendingSignIn";

export function CodeScreen({ navigation, route }: ScreenProps<"Code">): ReactElement {
  const { t } = useTranslation();
  const adapters = useDevice();
  const { identifier } = route.params;
  const [code, setCode] = useState("");
  const verification = useVerifyCode(identifier, (session) => signIn(adapters, session));
  const codeRequest = useRequestCode();
  const error = codeRequest.error ?? verification.error;

  useEffect(
    () =>
      navigation.addListener(
        "beforeRemove",
        () => void deletePendingSignIn(adapters.secureStorage),
      ),
    [adapters, navigation],
  );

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
      onSuccess(pendingSignIn) {
        navigation.setParams(pendingSignIn);
        verification.reset();
        setCode("");
        showToast({ message: t("auth.code.resent") });
      },
    });
  }

  return (
    <ScrollScreen
      header={<StackHeader />}
      footer={
        <Button
          label={t("auth.code.submit")}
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
        codeSentAt={route.params.codeSentAt}
        isLoading={codeRequest.isPending}
        onPress={resendCode}
      />
      <Notice icon="shield-checkmark-outline" message={t("auth.code.warning")} />
    </ScrollScreen>
  );
}
