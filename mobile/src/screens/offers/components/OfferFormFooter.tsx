import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useKeyboardState } from "react-native-keyboard-controller";
import { getErrorCode } from "../../../api/errors";
import { Button, FieldError, IconLabel, Notice, Row, useIsLargeText } from "../../../design-system";
import { EditConflictError } from "../../../hooks/offers/useSaveOffer";
import { listInvalidGroups } from "../fieldGroups";
import type { OfferFormState } from "../useOfferForm";

/** Names the invalid fields, of which only the first is scrolled into view. */
function ErrorSummary({ error, isStored }: { error: Error; isStored: boolean }): ReactElement {
  const { t } = useTranslation();
  const { errors } = useFormState();
  const labels = listInvalidGroups(errors).map((group) => t(`offers.fields.${group}`));
  const errorCode = getErrorCode(error);
  return (
    <>
      {isStored && <IconLabel icon="save-outline" label={t("offers.form.savedNotPublished")} />}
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
  const isLargeText = useIsLargeText();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { status, isStored, saveOffer } = offerForm;
  const { error, isPending, variables } = offerForm.saveMutation;
  const isPublishRequested = variables?.shouldPublish ?? false;

  if (error instanceof EditConflictError) {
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
      {/* On a small screen, the summary above the keyboard would cover the focused field. */}
      {error && !isKeyboardVisible && <ErrorSummary error={error} isStored={isStored} />}
      <Row gap="sm" align="stretch" style={isLargeText && { flexDirection: "column" }}>
        <Button
          fill={!isLargeText}
          variant={status === "open" ? "primary" : "secondary"}
          label={t(status === "draft" ? "offers.form.saveDraft" : "common.save")}
          isDisabled={isPending}
          isLoading={isPending && !isPublishRequested}
          onPress={() => saveOffer(false)}
        />
        {status !== "open" && (
          <Button
            fill={!isLargeText}
            label={t("offers.form.publish")}
            isDisabled={isPending}
            isLoading={isPending && isPublishRequested}
            onPress={() => saveOffer(true)}
          />
        )}
      </Row>
    </>
  );
}
