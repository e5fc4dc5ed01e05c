import { zodResolver } from "@hookform/resolvers/zod";
import { useRef, type ReactElement } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { z } from "zod";
import { getErrorCode } from "../../api/errors";
import { IdentifierField } from "../../components/identifier/IdentifierField";
import {
  Button,
  Card,
  Checkbox,
  Column,
  FieldError,
  Logo,
  Notice,
  ScrollScreen,
  StackHeader,
  Text,
} from "../../design-system";
import { useRequestCode } from "../../hooks/auth/useSignInCode";
import type { ScreenProps } from "../../navigation/types";
import { useAuthStore } from "../../store/authStore";

const formSchema = z.object({
  identifier: z.string().trim().min(1),
  hasConsented: z.boolean().refine(Boolean),
});

export function SignInScreen({ navigation }: ScreenProps<"SignIn">): ReactElement {
  const { t } = useTranslation();
  const endReason = useAuthStore((state) => state.endReason);
  const codeRequest = useRequestCode((pendingSignIn) => navigation.navigate("Code", pendingSignIn));
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { identifier: "", hasConsented: false },
  });

  function showRequestError(error: Error): void {
    const errorCode = getErrorCode(error);
    setError(errorCode === "validation_failed" ? "identifier" : "root", {
      message: t(`errors.${errorCode}`),
    });
  }

  /** On a small screen, the consent checkbox is behind the keyboard or the footer. */
  function revealFieldErrors(): void {
    Keyboard.dismiss();
    scrollRef.current?.scrollToEnd({ animated: false });
  }

  function submitForm(): void {
    // The keyboard's submit key stays enabled, and a second request would replace the first code.
    if (codeRequest.isPending) return;
    void handleSubmit(
      ({ identifier }) => codeRequest.mutate(identifier, { onError: showRequestError }),
      revealFieldErrors,
    )();
  }

  return (
    <ScrollScreen
      scrollRef={scrollRef}
      header={<StackHeader />}
      footer={
        <>
          <FieldError message={formState.errors.root?.message} />
          <Button
            label={t("auth.signIn.sendCode")}
            isLoading={codeRequest.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      {endReason ? (
        <Notice
          isAlert
          icon="information-circle-outline"
          tone="info"
          message={t(`auth.sessionEnd.${endReason}`)}
        />
      ) : (
        <Logo size={56} />
      )}
      <Column gap="xs">
        <Text variant="display" role="heading">
          {t("auth.signIn.title")}
        </Text>
        <Text tone="secondary">{t("auth.signIn.message")}</Text>
      </Column>
      <Card>
        <Controller
          control={control}
          name="identifier"
          render={({ field, fieldState }) => (
            <IdentifierField
              value={field.value}
              onChange={field.onChange}
              onSubmit={submitForm}
              isInvalid={fieldState.invalid}
            />
          )}
        />
        <Controller
          control={control}
          name="hasConsented"
          render={({ field, fieldState }) => (
            <Checkbox
              label={t("auth.signIn.consent")}
              isChecked={field.value}
              onChange={field.onChange}
              error={fieldState.invalid ? t("auth.signIn.consentRequired") : undefined}
            />
          )}
        />
      </Card>
      <Notice
        icon="shield-checkmark-outline"
        message={t("auth.signIn.assurance")}
        action={{
          label: t("auth.signIn.readNotice"),
          onPress: () => navigation.navigate("PrivacyNotice"),
        }}
      />
    </ScrollScreen>
  );
}
