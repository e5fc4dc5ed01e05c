import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LIMITS } from "../../api/constants";
import { getErrorCode } from "../../api/errors";
import { IconList } from "../../components/IconList";
import { Introduction } from "../../components/Introduction";
import { ScreenHeader } from "../../components/ScreenHeader";
import {
  Button,
  Card,
  ConfirmSheet,
  FieldError,
  ListGroup,
  ListRow,
  ScrollScreen,
  SectionTitle,
  showToast,
  Text,
} from "../../design-system";
import { computeDeletionDeadline } from "../../domain/deletionDeadline";
import { useRequestDeletion, useWithdrawDeletion } from "../../hooks/deletions/useDeletionRequest";
import { useCurrentUser } from "../../hooks/user/useCurrentUser";
import { useFormatters } from "../../i18n/useFormatters";
import type { ScreenProps } from "../../navigation/types";
import { DATA_CATEGORIES } from "./dataCategories";

function RequestAction(): ReactElement {
  const { t } = useTranslation();
  const { mutate: requestDeletion, reset, isPending, error } = useRequestDeletion();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openSheet(): void {
    reset();
    setIsSheetVisible(true);
  }

  return (
    <>
      <Button variant="danger" label={t("deletions.request.action")} onPress={openSheet} />
      <ConfirmSheet
        isDestructive
        isVisible={isSheetVisible}
        icon="trash"
        title={t("deletions.request.confirmTitle")}
        message={t("deletions.request.confirmMessage")}
        confirmLabel={t("deletions.request.confirm")}
        isLoading={isPending}
        error={error ? t(`errors.${getErrorCode(error)}`) : undefined}
        onConfirm={() => requestDeletion()}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

export function DeleteAccountScreen({ navigation }: ScreenProps<"DeleteAccount">): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { deletionRequestedAt } = useCurrentUser();
  const withdrawal = useWithdrawDeletion();
  const stage = deletionRequestedAt ? "pending" : "request";
  // Read from the account, so that a withdrawal whose response was lost is confirmed too.
  const isWithdrawn = !withdrawal.isIdle && deletionRequestedAt === null;

  useEffect(() => {
    if (!isWithdrawn) return;
    showToast({ message: t("deletions.pending.withdrawn") });
    navigation.goBack();
  }, [isWithdrawn, navigation, t]);

  const withdrawAction = (
    <>
      {withdrawal.error && <FieldError message={t(`errors.${getErrorCode(withdrawal.error)}`)} />}
      <Button
        label={t("deletions.pending.withdraw")}
        isLoading={withdrawal.isPending}
        onPress={() => withdrawal.mutate()}
      />
    </>
  );

  return (
    <ScrollScreen
      header={<ScreenHeader title={t(`deletions.${stage}.title`)} />}
      footer={stage === "pending" ? withdrawAction : <RequestAction />}
    >
      <Introduction
        icon={stage === "pending" ? "hourglass" : "trash"}
        tone="danger"
        title={t(`deletions.${stage}.heading`)}
        message={t(`deletions.${stage}.message`, {
          dayCount: LIMITS.deletionDeadlineDays,
          day: formatDay(computeDeletionDeadline(deletionRequestedAt), "long"),
        })}
      />
      <Card>
        <SectionTitle title={t("deletions.request.erasedTitle")} />
        <IconList
          items={DATA_CATEGORIES}
          tone="danger"
          getLabel={(name) => t(`deletions.request.erased.${name}`)}
        />
      </Card>
      <Card>
        <SectionTitle title={t("deletions.request.keptTitle")} />
        <Text tone="secondary">{t("deletions.request.kept")}</Text>
      </Card>
      <ListGroup>
        <ListRow
          icon="download-outline"
          label={t("deletions.request.exportFirst")}
          onPress={() => navigation.navigate("DataExport")}
        />
      </ListGroup>
    </ScrollScreen>
  );
}
