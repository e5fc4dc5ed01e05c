import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "./Button";
import { FieldError } from "./Field";
import { Sheet, type SheetProps } from "./Sheet";

interface ConfirmSheetProps extends SheetProps {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** Shown in the sheet, because a toast would be hidden behind it. */
  error?: string;
}

export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = false,
  isLoading,
  error,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet tone={isDestructive ? "danger" : "accent"} {...sheetProps}>
      <FieldError message={error} />
      <Button
        variant={isDestructive ? "danger" : "primary"}
        label={confirmLabel}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button
        variant="text"
        label={cancelLabel ?? t("common.cancel")}
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}
