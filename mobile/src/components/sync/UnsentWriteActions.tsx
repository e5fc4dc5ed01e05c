import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Column, IconLabel, Row, Text } from "../../design-system";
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
        <Text variant="captionMedium" role="alert">
          {t("sync.discardQuestion")}
        </Text>
        <Row gap="sm" align="stretch">
          <Button
            fill
            isCompact
            variant="danger"
            label={t("sync.discardConfirm")}
            onPress={discardWrite}
          />
          <Button
            fill
            isCompact
            variant="secondary"
            label={t("sync.keep")}
            onPress={() => setIsConfirming(false)}
          />
        </Row>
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
      <Row gap="sm" align="stretch">
        <Button
          fill
          isCompact
          variant="secondary"
          label={t("common.retry")}
          onPress={() => void queue.retryWrite(write.id)}
        />
        <Button
          fill
          isCompact
          variant="danger"
          label={t("sync.discard")}
          onPress={() => setIsConfirming(true)}
        />
      </Row>
    </Column>
  );
}
