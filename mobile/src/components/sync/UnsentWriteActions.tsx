import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Column, FieldError, IconLabel, Row, useIsLargeText } from "../../design-system";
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
  const isLargeText = useIsLargeText();
  const ButtonLayout = isLargeText ? Column : Row;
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
        <ButtonLayout gap="sm" align="stretch">
          <Button
            fill={!isLargeText}
            isCompact
            variant="danger"
            label={t("sync.discardConfirm")}
            onPress={discardWrite}
          />
          <Button
            fill={!isLargeText}
            isCompact
            variant="secondary"
            label={t("sync.keep")}
            onPress={() => setIsConfirming(false)}
          />
        </ButtonLayout>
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
      <ButtonLayout gap="sm" align="stretch">
        <Button
          fill={!isLargeText}
          isCompact
          variant="secondary"
          label={t("common.retry")}
          onPress={() => void queue.retryWrite(write.id)}
        />
        <Button
          fill={!isLargeText}
          isCompact
          variant="danger"
          label={t("sync.discard")}
          onPress={() => setIsConfirming(true)}
        />
      </ButtonLayout>
    </Column>
  );
}
