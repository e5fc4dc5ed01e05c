import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QueryPlaceholder } from "../../components/QueryPlaceholder";
import { ThreadSkeleton } from "../../components/requests/ThreadSkeleton";
import { ScreenHeader } from "../../components/ScreenHeader";
import { ScrollScreen, StateMessage } from "../../design-system";
import { useRequestDetail } from "../../hooks/requests/useRequestDetail";
import { useSession } from "../../hooks/useSession";
import type { ScreenProps } from "../../navigation/types";
import { OwnRequestDetail } from "./components/OwnRequestDetail";
import { StaffRequestDetail } from "./components/StaffRequestDetail";

export function RequestDetailScreen({
  navigation,
  route,
}: ScreenProps<"RequestDetail">): ReactElement {
  const { t } = useTranslation();
  const { role } = useSession();
  const { query, request, isUnavailable } = useRequestDetail(route.params.requestId);

  if (request) {
    const Detail = role === "beneficiary" ? OwnRequestDetail : StaffRequestDetail;
    return <Detail key={request.id} request={request} fetchedAt={query.dataUpdatedAt} />;
  }
  return (
    <ScrollScreen header={<ScreenHeader title={t("support.detail.title")} />}>
      {isUnavailable ? (
        <StateMessage
          shape="envelope"
          icon="lock-closed"
          title={t("support.detail.unavailableTitle")}
          message={t("support.detail.unavailableMessage")}
          action={{ label: t("support.detail.backToList"), onPress: () => navigation.goBack() }}
        />
      ) : (
        <QueryPlaceholder query={query} shape="envelope" skeleton={<ThreadSkeleton />} />
      )}
    </ScrollScreen>
  );
}
