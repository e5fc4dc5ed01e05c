import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, ButtonRow, Column, FieldError, IconLabel } from "../../design-system";
import { useSession } from "../../hooks/useSession";
import type { QueuedWrite } from "../../offline/queuedWrite";

interface UnsentWriteActionsProps {
  write: QueuedWrite;
  onDiscard?: () => void;
}

/** The reason why `write` failed or was refused, with retry and discard. */
export function UnsentWriteActions({ write, onDiscard }: UnsentWriteActionsProps): ReactElement {
  const { t } = useTranslation();
  const { queue } = useSession();
  // The confirmation is inline because this component is also rendered inside a sheet.
  const [isConfirming, setIsConfirming] = useState(false);

  function discardWrite(): void {
    onDiscard?.();
    void queue.discardWrite(write.id);
  }

  if (isConfirming) {
    return (
      <Column gap="md">
        <FieldError message={t("sync.discardQuestion")} />
        <ButtonRow>
          <Button
            isCompact
            variant="danger"
            label={t("sync.discardConfirm")}
            onPress={discardWrite}
          />
          <Button
            isCompact
            variant="secondary"
            label={t("sync.keep")}
            onPress={() => setIsConfirming(false)}
          />
        </ButtonRow>
      </Column>
    );
  }

  return (
    <Column gap="md">
      <IconLabel
        icon="alert-circle"
        tone="danger"
        label={t(`errors.${write.errorCode ?? "internal_error"}`)}
      />
      <ButtonRow>
        <Button
          isCompact
          variant="secondary"
          label={t("common.retry")}
          onPress={() => void queue.retryWrite(write.id)}
        />
        <Button
          isCompact
          variant="danger"
          label={t("sync.discard")}
          onPress={() => setIsConfirming(true)}
        />
      </ButtonRow>
    </Column>
  );
}
