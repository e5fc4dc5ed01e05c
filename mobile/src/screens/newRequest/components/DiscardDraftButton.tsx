import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, ConfirmSheet } from "../../../design-system";

export function DiscardDraftButton({ onConfirm }: { onConfirm: () => void }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        variant="text"
        icon="trash-outline"
        label={t("newRequest.discard.action")}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        isDestructive
        isVisible={isSheetOpen}
        icon="trash"
        title={t("newRequest.discard.title")}
        message={t("newRequest.discard.message")}
        confirmLabel={t("newRequest.discard.confirm")}
        onConfirm={() => {
          setIsSheetOpen(false);
          onConfirm();
        }}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
