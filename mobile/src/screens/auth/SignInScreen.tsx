import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { Controller, useForm, type FieldErrors } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { z } from "zod";
import { getErrorCode, isConnectionError } from "../../api/errors";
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
  useIsShortWindow,
} from "../../design-system";
import { useRequestCode } from "../../hooks/auth/useSignInCode";
import { useFieldScroll } from "../../hooks/useFieldScroll";
import type { ScreenProps } from "../../navigation/types";
import { useSignInStore } from "../../store/signInStore";

const formSchema = z.object({
  identifier: z.string().trim().min(1),
  hasConsented: z.boolean().refine(Boolean),
});

export function SignInScreen({ navigation }: ScreenProps<"SignIn">): ReactElement {
  const { t } = useTranslation();
  const endReason = useSignInStore((state) => state.endReason);
  const codeRequest = useRequestCode((pendingSignIn) => navigation.navigate("Code", pendingSignIn));
  const isShortWindow = useIsShortWindow();
  const { scrollRef, recordFieldOffset, scrollToFields } = useFieldScroll<"identifier">();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { identifier: "", hasConsented: false },
  });

  function showRequestError(error: Error): void {
    const errorCode = getErrorCode(error);
    Keyboard.dismiss();
    if (errorCode === "validation_failed") {
      setError("identifier", { type: errorCode });
      scrollToFields(["identifier"]);
    } else {
      setError("root", { message: t(`errors.${errorCode}`) });
    }
  }

  /** On a small screen, a field's error is behind the keyboard or the footer. */
  function revealFieldErrors(errors: FieldErrors): void {
    Keyboard.dismiss();
    if (errors.identifier) scrollToFields(["identifier"]);
    else scrollRef.current?.scrollToEnd({ animated: false });
  }

  function submitForm(): void {
    // The keyboard's submit key stays enabled, and a second request would replace the first code.
    if (codeRequest.isPending) return;
    void handleSubmit(
      ({ identifier }) => codeRequest.mutate(identifier, { onError: showRequestError }),
      revealFieldErrors,
    )();
  }

  // A code can arrive after a lost response or a return to this form; a new request would replace it.
  const canReceiveCode = codeRequest.isSuccess || isConnectionError(codeRequest.error);

  function enterReceivedCode(): void {
    const { variables: identifier, submittedAt: codeSentAt } = codeRequest;
    if (identifier) navigation.navigate("Code", { identifier, codeSentAt });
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
          {canReceiveCode && (
            <Button variant="text" label={t("auth.signIn.enterCode")} onPress={enterReceivedCode} />
          )}
        </>
      }
    >
      {endReason && (
        <Notice
          isAlert
          icon="information-circle-outline"
          tone="info"
          message={t(`auth.sessionEnd.${endReason}`)}
        />
      )}
      {!endReason && !isShortWindow && <Logo size={56} />}
      <Column gap="xs">
        <Text variant="display" role="heading">
          {t("auth.signIn.title")}
        </Text>
        <Text tone="secondary">{t("auth.signIn.message")}</Text>
      </Column>
      <View onLayout={(event) => recordFieldOffset("identifier", event)}>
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
      </View>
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
