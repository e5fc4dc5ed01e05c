import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { WriteStatusBadge } from "../../../components/WriteStatusBadge";
import { Button, Card, ConfirmSheet, Row, SectionTitle } from "../../../design-system";
import { hasFieldOfStep, PROFILE_STEPS, type ProfileStep } from "../../../domain/profileSteps";
import { updateProfileWrite } from "../../../hooks/profile/writes";
import { useQueuedWrites } from "../../../hooks/useQueuedWrites";
import { useSession } from "../../../hooks/useSession";

/** Shows the oldest refused or failed profile change; the next one appears once it is resolved. */
export function UnsentChangesCard({
  onEdit,
}: {
  onEdit: (step?: ProfileStep) => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const { queue } = useSession();
  const [write] = useQueuedWrites(updateProfileWrite, ({ status }) => status !== "pending");
  const [isConfirming, setIsConfirming] = useState(false);
  if (!write) return null;
  const step = PROFILE_STEPS.find((candidate) => hasFieldOfStep(write.payload, candidate));

  function discardWrite(writeId: string): void {
    setIsConfirming(false);
    void queue.discardWrite(writeId);
  }

  return (
    <Card>
      <Row>
        <WriteStatusBadge status={write.status} />
      </Row>
      <SectionTitle
        title={t("profile.unsent.title")}
        subtitle={t(`errors.${write.errorCode ?? "internal_error"}`)}
      />
      {write.status === "refused" ? (
        <Button
          isCompact
          variant="secondary"
          icon="create-outline"
          label={t("profile.unsent.edit")}
          onPress={() => onEdit(step)}
        />
      ) : (
        <Button
          isCompact
          variant="secondary"
          icon="refresh"
          label={t("common.retry")}
          onPress={() => void queue.retryWrite(write.id)}
        />
      )}
      <Button
        variant="text"
        label={t("profile.unsent.discard")}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming}
        icon="trash"
        title={t("profile.unsent.discardTitle")}
        message={t("common.discard.message")}
        confirmLabel={t("profile.unsent.confirmDiscard")}
        onConfirm={() => discardWrite(write.id)}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}
