import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getErrorCode } from "../../../api/errors";
import type { Schemas } from "../../../api/types";
import { Button, FieldError, ListGroup, ListRow, Sheet, showToast } from "../../../design-system";
import { useWithdrawOffer } from "../../../hooks/offers/useOffers";
import { useFormatters } from "../../../i18n/useFormatters";
import { useUnsavedOffer } from "../unsavedOffers";

interface OfferActionsSheetProps {
  offer: Schemas["ManagedOpportunitySummary"];
  onClose: () => void;
}

/** The confirmation replaces the content of the same sheet, because iOS cannot present one modal while another closes. */
export function OfferActionsSheet({ offer, onClose }: OfferActionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = useFormatters().pickText(offer.titleFr, offer.titleEn);
  const withdrawal = useWithdrawOffer();
  const { saveDraft: saveUnsavedOffer } = useUnsavedOffer(offer.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const action = offer.status === "draft" ? "delete" : "close";
  const icon = offer.status === "draft" ? "trash-outline" : "lock-closed-outline";

  function openForm(mode: "edit" | "duplicate"): void {
    onClose();
    navigation.navigate("OfferForm", { opportunityId: offer.id, mode });
  }

  function withdrawOffer(): void {
    withdrawal.mutate(offer, {
      onSuccess() {
        if (action === "delete") saveUnsavedOffer(undefined);
        onClose();
        showToast({ message: t(`offers.${action}.done`) });
      },
    });
  }

  if (isConfirming) {
    return (
      <Sheet
        isVisible
        icon={icon}
        tone="danger"
        title={t(`offers.${action}.title`)}
        message={t(`offers.${action}.message`, { title })}
        onClose={onClose}
      >
        <FieldError
          message={withdrawal.error ? t(`errors.${getErrorCode(withdrawal.error)}`) : undefined}
        />
        <Button
          variant="danger"
          label={t(`offers.${action}.confirm`)}
          isLoading={withdrawal.isPending}
          onPress={withdrawOffer}
        />
        <Button variant="text" label={t("common.cancel")} onPress={onClose} />
      </Sheet>
    );
  }

  return (
    <Sheet isVisible title={t("offers.actionsTitle")} message={title} onClose={onClose}>
      <ListGroup>
        <ListRow
          icon="create-outline"
          label={t(`offers.edit.${offer.status}`)}
          onPress={() => openForm("edit")}
        />
        <ListRow
          icon="copy-outline"
          label={t("offers.duplicate")}
          onPress={() => openForm("duplicate")}
        />
        {offer.status !== "closed" && (
          <ListRow
            isDestructive
            icon={icon}
            label={t(`offers.${action}.label`)}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </ListGroup>
    </Sheet>
  );
}
