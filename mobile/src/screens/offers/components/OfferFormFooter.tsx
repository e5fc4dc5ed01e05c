import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useKeyboardState } from "react-native-keyboard-controller";
import { getErrorCode } from "../../../api/errors";
import { Button, ButtonRow, FieldError, Notice } from "../../../design-system";
import { EditConflictError } from "../../../hooks/offers/useSaveOffer";
import { listInvalidGroups } from "../fieldGroups";
import type { OfferFormState } from "../useOfferForm";

/** Names the invalid fields, of which only the first is scrolled into view. */
function ErrorSummary({ error }: { error: Error }): ReactElement {
  const { t } = useTranslation();
  const { errors } = useFormState();
  const labels = listInvalidGroups(Object.keys(errors)).map((group) => t(`offers.fields.${group}`));
  const errorCode = getErrorCode(error);
  return (
    <>
      {labels.length > 0 && (
        <FieldError message={t("offers.form.checkFields", { fields: labels.join(", ") })} />
      )}
      {errorCode !== "validation_failed" && <FieldError message={t(`errors.${errorCode}`)} />}
    </>
  );
}

export function OfferFormFooter({ offerForm }: { offerForm: OfferFormState }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // On a small screen, a message above the keyboard would cover the focused field.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { status, saveOffer } = offerForm;
  const { error, isPending, variables } = offerForm.saveMutation;
  const isPublishRequested = variables?.shouldPublish ?? false;

  if (error instanceof EditConflictError && !isKeyboardVisible) {
    const { storedOffer } = error;
    return (
      <>
        <Notice
          isAlert
          icon="people-outline"
          tone="warning"
          message={t("errors.edit_conflict")}
          action={{
            label: t("offers.form.viewStoredVersion"),
            onPress: () =>
              navigation.navigate("OfferPreview", {
                content: storedOffer,
                isConflictingVersion: true,
              }),
          }}
        />
        <Button
          label={t("offers.form.replaceStoredVersion")}
          onPress={() => saveOffer(isPublishRequested, storedOffer.version)}
        />
      </>
    );
  }

  return (
    <>
      {error && !isKeyboardVisible && <ErrorSummary error={error} />}
      <ButtonRow>
        <Button
          variant={status === "open" ? "primary" : "secondary"}
          label={t(status === "draft" ? "offers.form.saveDraft" : "common.save")}
          isDisabled={isPending}
          isLoading={isPending && !isPublishRequested}
          onPress={() => saveOffer(false)}
        />
        {status !== "open" && (
          <Button
            label={t(status === "closed" ? "offers.form.republish" : "offers.form.publish")}
            isDisabled={isPending}
            isLoading={isPending && isPublishRequested}
            onPress={() => saveOffer(true)}
          />
        )}
      </ButtonRow>
    </>
  );
}
