import { zodResolver } from "@hookform/resolvers/zod";
import { randomUUID } from "expo-crypto";
import { useEffect, useState, type ReactElement } from "react";
import { useForm, type FieldErrors } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useKeyboardState } from "react-native-keyboard-controller";
import type { Schemas } from "../../../api/types";
import { PinOffer } from "../../../components/pin/PinOffer";
import { Button, Column, Notice, ScrollScreen, useIsLargeText } from "../../../design-system";
import { useRequestDraft, type RequestFields } from "../../../hooks/newRequest/useRequestDraft";
import { useActiveImports } from "../../../hooks/photos/usePhotoImport";
import { useFieldScroll } from "../../../hooks/useFieldScroll";
import { useCurrentUser, useIsReadOnly } from "../../../hooks/user/useCurrentUser";
import {
  createEmptyFields,
  createRequestFormSchema,
  type ValidRequestFields,
} from "../requestFormSchema";
import { ContactFields } from "./ContactFields";
import { DiscardDraftButton } from "./DiscardDraftButton";
import { DraftPhotosField } from "./DraftPhotosField";
import { NewRequestHeader } from "./NewRequestHeader";
import { NotifyCheckbox } from "./NotifyCheckbox";
import { SubjectFields } from "./SubjectFields";

interface RequestFormProps {
  initialTheme: Schemas["Theme"] | undefined;
  isAtLimit: boolean;
  /** A number that the server refused, which the form does not send again. */
  refusedPhone: string | undefined;
  onSubmitted: (requestId: string) => void;
  onDiscarded: () => void;
  onShowRequests: () => void;
}

export function RequestForm({
  initialTheme,
  isAtLimit,
  refusedPhone,
  onSubmitted,
  onDiscarded,
  onShowRequests,
}: RequestFormProps): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isReadOnly = useIsReadOnly();
  const isLargeText = useIsLargeText();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const { fields, photos, hasContent, saveFields, clearDraft, submitDraft } = useRequestDraft();
  const isPreparingPhoto = useActiveImports({ kind: "draft" }).length > 0;
  // Fixed for the life of the form, so that a double tap sends a replay and not a second request.
  const [requestId] = useState(() => randomUUID());
  const { scrollRef, recordFieldOffset, scrollToFields } = useFieldScroll<"subject" | "contact">();

  const storedFields = fields ?? createEmptyFields(user);
  const { control, handleSubmit, subscribe, formState } = useForm({
    resolver: zodResolver(createRequestFormSchema(refusedPhone)),
    defaultValues: { ...storedFields, theme: initialTheme ?? storedFields.theme },
  });
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isSending = formState.isSubmitting || isSubmitted;

  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => saveFields(values) }),
    [subscribe, saveFields],
  );

  async function sendRequest(validFields: ValidRequestFields): Promise<void> {
    if (!(await submitDraft({ id: requestId, ...validFields }))) return;
    setIsSubmitted(true);
    onSubmitted(requestId);
  }

  function scrollToError(errors: FieldErrors<RequestFields>): void {
    scrollToFields([errors.theme || errors.description ? "subject" : "contact"]);
  }

  return (
    <ScrollScreen
      scrollRef={scrollRef}
      header={<NewRequestHeader isDraftSaved={hasContent} />}
      footer={
        <>
          {/* Beside Send, where it is seen without scrolling, unless the fields need the room. */}
          {!isLargeText && !isKeyboardVisible && <NotifyCheckbox control={control} />}
          <Button
            icon="paper-plane"
            label={t("newRequest.send")}
            isLoading={isSending || isPreparingPhoto}
            isDisabled={isAtLimit || isReadOnly}
            onPress={() => void handleSubmit(sendRequest, scrollToError)()}
          />
        </>
      }
    >
      {isAtLimit && !isSending && (
        <Notice
          isAlert
          icon="hourglass-outline"
          tone="warning"
          message={t("errors.request_limit")}
          action={{ label: t("newRequest.limit.showRequests"), onPress: onShowRequests }}
        />
      )}
      <PinOffer />
      <Column gap="lg" onLayout={(event) => recordFieldOffset("subject", event)}>
        <SubjectFields control={control} />
      </Column>
      <DraftPhotosField photos={photos} isEditable={!isReadOnly} />
      <Column gap="md" onLayout={(event) => recordFieldOffset("contact", event)}>
        <ContactFields control={control} refusedPhone={refusedPhone} />
        {isLargeText && <NotifyCheckbox control={control} />}
      </Column>
      <Notice icon="lock-closed-outline" message={t("newRequest.visibility")} />
      {hasContent && <DiscardDraftButton onConfirm={() => void clearDraft().then(onDiscarded)} />}
    </ScrollScreen>
  );
}
