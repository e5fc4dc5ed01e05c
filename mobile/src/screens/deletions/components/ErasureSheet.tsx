import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getErrorCode } from "../../../api/errors";
import type { Schemas } from "../../../api/types";
import { ConfirmSheet, showToast } from "../../../design-system";
import { formatIdentifier } from "../../../domain/phoneNumber";
import { useConfirmDeletion } from "../../../hooks/deletions/usePendingDeletions";

interface ErasureSheetProps {
  deletion: Schemas["PendingDeletion"];
  onClose: () => void;
}

export function ErasureSheet({ deletion, onClose }: ErasureSheetProps): ReactElement {
  const { t } = useTranslation();
  const { mutate: confirmDeletion, isPending, error } = useConfirmDeletion();

  function eraseAccount(): void {
    confirmDeletion(deletion.userId, {
      onSuccess() {
        onClose();
        showToast({ message: t("deletions.list.erased") });
      },
      onError(confirmationError) {
        if (getErrorCode(confirmationError) !== "not_found") return;
        onClose();
        showToast({ kind: "info", message: t("deletions.list.noLongerPending") });
      },
    });
  }

  return (
    <ConfirmSheet
      isVisible
      isDestructive
      icon="trash"
      title={t("deletions.list.confirmTitle")}
      message={t("deletions.list.confirmMessage", {
        name: deletion.fullName ?? formatIdentifier(deletion.identifier),
      })}
      confirmLabel={t("deletions.list.confirm")}
      isLoading={isPending}
      error={error ? t(`errors.${getErrorCode(error)}`) : undefined}
      onConfirm={eraseAccount}
      onClose={onClose}
    />
  );
}
