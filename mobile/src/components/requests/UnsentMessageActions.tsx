import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Column, ConfirmSheet, IconButton, Row, Text } from "../../design-system";
import { useSession } from "../../hooks/useSession";
import type { QueuedWrite } from "../../offline/queuedWrite";

/** Says why a message failed or was refused. It stays in the thread until it is sent or deleted. */
export function UnsentMessageActions({ write }: { write: QueuedWrite }): ReactElement {
  const { t } = useTranslation();
  const { queue } = useSession();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  return (
    <Column gap="sm" align="flex-end">
      <Text variant="caption" tone="danger" align="right">
        {t(`errors.${write.errorCode ?? "internal_error"}`)}
      </Text>
      <Row gap="sm" justify="flex-end" wrap>
        <IconButton
          icon="trash-outline"
          label={t("support.thread.delete")}
          onPress={() => setIsConfirmingDeletion(true)}
        />
        <Button
          isCompact
          variant="secondary"
          icon="refresh"
          label={t("support.thread.resend")}
          onPress={() => void queue.retryWrite(write.id)}
        />
      </Row>
      <ConfirmSheet
        isDestructive
        isVisible={isConfirmingDeletion}
        icon="trash"
        title={t("support.thread.deleteTitle")}
        message={t("support.thread.deleteMessage")}
        confirmLabel={t("support.actions.discard.confirm")}
        onConfirm={() => void queue.discardWrite(write.id)}
        onClose={() => setIsConfirmingDeletion(false)}
      />
    </Column>
  );
}
