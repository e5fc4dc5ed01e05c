import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getErrorCode } from "../../api/errors";
import type { Schemas } from "../../api/types";
import {
  Button,
  Column,
  FieldError,
  InitialsAvatar,
  Notice,
  OptionTile,
  showToast,
  sizes,
  SkeletonBlock,
  useIsLargeText,
} from "../../design-system";
import { useAssignRequest } from "../../hooks/staff/useAssignRequest";
import { useAdvisors } from "../../hooks/staff/useStaff";
import { RetryNotice } from "../RetryNotice";
import { describeAdvisor } from "./describeAdvisor";

const COLLAPSED_ADVISOR_COUNT = 3;

interface AdvisorPickerProps {
  request: Schemas["RequestSummary"];
  onAssigned?: () => void;
  onAddAdvisor: () => void;
}

/** Lists the advisors with the most suitable one selected, and assigns the request. */
export function AdvisorPicker({
  request,
  onAssigned,
  onAddAdvisor,
}: AdvisorPickerProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const query = useAdvisors(request.theme);
  const [selectedId, setSelectedId] = useState<string>();
  const [isExpanded, setIsExpanded] = useState(false);
  const assignment = useAssignRequest(request.id, ({ fullName }) => {
    onAssigned?.();
    showToast({ kind: "success", message: t("staff.picker.assigned", { name: fullName }) });
  });

  function getHint(advisor: Schemas["StaffMember"]): string {
    const workload = describeAdvisor(t, advisor);
    return advisor.hasSignedIn ? workload : `${workload}\n${t("staff.team.notSignedIn")}`;
  }

  if (query.isLoadingError && !query.isFetching) {
    return <RetryNotice error={query.error} onRetry={query.refetch} />;
  }
  if (!query.data) {
    return (
      <Column gap="sm" accessible role="progressbar" aria-label={t("common.loading")}>
        <SkeletonBlock height={sizes.button} />
        <SkeletonBlock height={sizes.button} />
      </Column>
    );
  }

  const advisors = query.data.items.filter(({ id }) => id !== request.advisorId);
  const selectedAdvisor = advisors.find(({ id }) => id === selectedId) ?? advisors[0];
  if (!selectedAdvisor) {
    return (
      <Notice
        icon="person-add-outline"
        tone="info"
        message={t("staff.picker.empty")}
        action={{ label: t("staff.picker.addAdvisor"), onPress: onAddAdvisor }}
      />
    );
  }

  const visibleAdvisors = advisors.filter(
    (advisor, index) =>
      isExpanded || index < COLLAPSED_ADVISOR_COUNT || advisor === selectedAdvisor,
  );
  const errorCode = getErrorCode(assignment.error);
  const errorMessage =
    errorCode === "validation_failed"
      ? t("staff.picker.advisorUnavailable")
      : t(`errors.${errorCode}`);
  return (
    <Column gap="sm">
      <Column gap="sm" role="radiogroup" aria-label={t("enums.role.advisor")}>
        {visibleAdvisors.map((advisor) => (
          <OptionTile
            key={advisor.id}
            hasIndicator
            label={advisor.fullName}
            hint={getHint(advisor)}
            leading={!isLargeText && <InitialsAvatar name={advisor.fullName} size={36} />}
            isSelected={advisor === selectedAdvisor}
            onPress={() => setSelectedId(advisor.id)}
          />
        ))}
      </Column>
      {visibleAdvisors.length < advisors.length && (
        <Button
          variant="text"
          icon="chevron-down"
          label={t("staff.picker.showAll", { total: advisors.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {assignment.isError && <FieldError message={errorMessage} />}
      <Button
        isCompact
        label={t("staff.picker.assignTo", { name: selectedAdvisor.fullName.split(" ")[0] })}
        isLoading={assignment.isPending}
        onPress={() => assignment.mutate(selectedAdvisor)}
      />
    </Column>
  );
}
