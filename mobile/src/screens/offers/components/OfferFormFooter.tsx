import { useNavigation } from "@react-navigation/native";
import type { UseMutationResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { getErrorCode } from "../../../api/errors";
import type { Schemas } from "../../../api/types";
import { Button, FieldError, Notice, Row } from "../../../design-system";
import { EditConflictError, type SaveOfferInput } from "../../../hooks/offers/useSaveOffer";
import { OFFER_FIELD_NAMES, type OfferFormValues } from "../formValues";

interface OfferFormFooterProps {
  status: Schemas["OpportunityStatus"];
  saving: UseMutationResult<void, Error, SaveOfferInput>;
  onSave: (shouldPublish: boolean, replacedVersion?: number) => void;
}

/** Names the invalid fields, which may be off screen or in the other language. */
function useErrorSummary(error: Error | null): string | undefined {
  const { t } = useTranslation();
  const { errors } = useFormState<OfferFormValues>();
  const labels = OFFER_FIELD_NAMES.filter((name) => errors[name]).map((name) =>
    t(`offers.fields.${name}`),
  );
  if (labels.length > 0) return t("offers.form.checkFields", { fields: labels.join(", ") });
  return error && getErrorCode(error) !== "validation_failed"
    ? t(`errors.${getErrorCode(error)}`)
    : undefined;
}

export function OfferFormFooter({ status, saving, onSave }: OfferFormFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const errorSummary = useErrorSummary(saving.error);
  const isPublishRequested = saving.variables?.shouldPublish ?? false;

  if (saving.error instanceof EditConflictError) {
    const { storedOffer } = saving.error;
    return (
      <>
        <Notice
          isAlert
          icon="people-outline"
          tone="warning"
          message={t("errors.edit_conflict")}
          action={{
            label: t("offers.form.viewStoredVersion"),
            onPress: () => navigation.navigate("OfferPreview", { content: storedOffer }),
          }}
        />
        <Button
          label={t("offers.form.replaceStoredVersion")}
          onPress={() => onSave(isPublishRequested, storedOffer.version)}
        />
      </>
    );
  }

  return (
    <>
      <FieldError message={errorSummary} />
      <Row gap="sm" align="stretch">
        <Button
          fill
          variant={status === "open" ? "primary" : "secondary"}
          label={t(status === "draft" ? "offers.form.saveDraft" : "common.save")}
          isDisabled={saving.isPending}
          isLoading={saving.isPending && !isPublishRequested}
          onPress={() => onSave(false)}
        />
        {status !== "open" && (
          <Button
            fill
            label={t("offers.form.publish")}
            isDisabled={saving.isPending}
            isLoading={saving.isPending && isPublishRequested}
            onPress={() => onSave(true)}
          />
        )}
      </Row>
    </>
  );
}
