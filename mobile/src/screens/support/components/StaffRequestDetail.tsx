import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { BeneficiaryAvatar } from "../../../components/photos/BeneficiaryAvatar";
import { getBeneficiaryName } from "../../../components/requests/getBeneficiaryName";
import { openDialler } from "../../../components/requests/openDialler";
import { ThreadLayout } from "../../../components/requests/ThreadLayout";
import { AssignmentSheet } from "../../../components/staff/AssignmentSheet";
import type { RequestDetail } from "../../../hooks/requests/useRequestDetail";
import { BeneficiarySheet } from "./BeneficiarySheet";
import { BeneficiarySummary } from "./BeneficiarySummary";
import { RequestHeader } from "./RequestHeader";
import type { MenuItem } from "./RequestMenu";
import { StaffRequestStatus } from "./StaffRequestStatus";
import { useRequestActions } from "./useRequestActions";

/** In a shorter window (height divided by font scale), a fixed summary would be taller than the thread. */
const MIN_HEIGHT_FOR_FIXED_SUMMARY = 780;

export function StaffRequestDetail({
  request,
  fetchedAt,
}: {
  request: RequestDetail;
  fetchedAt: number;
}): ReactElement {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const actions = useRequestActions(request);
  const [visibleSheet, setVisibleSheet] = useState<"profile" | "assignment" | null>(null);
  const { advisorId, beneficiary, contactPhone, state, theme } = request;
  const name = getBeneficiaryName(t, request);

  const menuItems: MenuItem[] = [];
  if (beneficiary) {
    menuItems.push({
      icon: "person-outline",
      label: t("support.staff.openProfile"),
      onSelect: () => setVisibleSheet("profile"),
    });
  }
  if (contactPhone) {
    menuItems.push({
      icon: "call-outline",
      label: t("support.staff.call"),
      onSelect: () => openDialler(contactPhone),
    });
  }
  if (request.allowedActions.includes("assign")) {
    menuItems.push({
      icon: "swap-horizontal-outline",
      label: t(advisorId ? "support.staff.reassign" : "support.staff.assign"),
      onSelect: () => setVisibleSheet("assignment"),
    });
  }

  return (
    <>
      <ThreadLayout
        request={request}
        fetchedAt={fetchedAt}
        header={
          <RequestHeader
            avatar={
              <BeneficiaryAvatar
                name={beneficiary?.fullName ?? null}
                photoId={beneficiary?.photoId ?? null}
                size={40}
              />
            }
            title={name}
            subtitle={`${t(`enums.theme.${theme}`)} · ${t(`enums.requestState.${state}`)}`}
            menuItems={[...menuItems, ...actions.menuItems]}
          />
        }
        summary={
          <BeneficiarySummary
            request={request}
            onRecordCall={() => actions.startAction("record_call")}
            onAssign={() => setVisibleSheet("assignment")}
          />
        }
        isSummaryFixed={height / fontScale >= MIN_HEIGHT_FOR_FIXED_SUMMARY}
        status={
          <StaffRequestStatus request={request} onResolve={() => actions.startAction("resolve")} />
        }
      />
      {actions.confirmation}
      {beneficiary && (
        <BeneficiarySheet
          request={request}
          beneficiary={beneficiary}
          title={name}
          isVisible={visibleSheet === "profile"}
          onClose={() => setVisibleSheet(null)}
        />
      )}
      {request.allowedActions.includes("assign") && (
        <AssignmentSheet
          request={request}
          title={t(advisorId ? "staff.reassign.title" : "staff.picker.title")}
          message={advisorId ? t("staff.reassign.message") : undefined}
          isVisible={visibleSheet === "assignment"}
          onClose={() => setVisibleSheet(null)}
        />
      )}
    </>
  );
}
