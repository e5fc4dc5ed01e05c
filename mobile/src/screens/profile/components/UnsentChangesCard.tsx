import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { UnsentWriteActions } from "../../../components/sync/UnsentWriteActions";
import { WriteStatusBadge } from "../../../components/WriteStatusBadge";
import { Button, Card, Row, SectionTitle } from "../../../design-system";
import { hasFieldOfStep, PROFILE_STEPS, type ProfileStep } from "../../../domain/profileSteps";
import { updateProfileWrite } from "../../../hooks/profile/writes";
import { useQueuedWrites } from "../../../hooks/useQueuedWrites";

/** Shows the oldest refused or failed profile change; the next one appears once it is resolved. */
export function UnsentChangesCard({
  onEdit,
}: {
  onEdit: (step?: ProfileStep) => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const [write] = useQueuedWrites(updateProfileWrite, ({ status }) => status !== "pending");
  if (!write) return null;
  const step = PROFILE_STEPS.find((candidate) => hasFieldOfStep(write.payload, candidate));
  return (
    <Card>
      <Row>
        <WriteStatusBadge status={write.status} />
      </Row>
      <SectionTitle title={t("profile.unsent.title")} />
      <UnsentWriteActions key={write.id} write={write} />
      {write.status === "refused" && (
        <Button
          isCompact
          variant="secondary"
          icon="create-outline"
          label={t("profile.unsent.edit")}
          onPress={() => onEdit(step)}
        />
      )}
    </Card>
  );
}
