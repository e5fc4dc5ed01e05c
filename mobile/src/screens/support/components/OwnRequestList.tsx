import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LIMITS } from "../../../api/constants";
import { THEME_APPEARANCES } from "../../../components/appearances";
import { QueryPlaceholder } from "../../../components/QueryPlaceholder";
import { RequestCard } from "../../../components/requests/RequestCard";
import { RetryNotice } from "../../../components/RetryNotice";
import {
  Button,
  Card,
  Column,
  FadeInView,
  IconTile,
  Illustration,
  InitialsAvatar,
  Row,
  SectionTitle,
  SkeletonCards,
  Text,
  useIsLargeText,
} from "../../../design-system";
import { isRequestActive } from "../../../domain/requestState";
import { usePendingUploadCount } from "../../../hooks/photos/useRequestPhotos";
import { useOwnRequests, type OwnRequest } from "../../../hooks/requests/useOwnRequests";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { RequestDraftNotice } from "./RequestDraftNotice";

/** Beyond this many cards, ended requests are collapsed so that the questionnaires stay in reach. */
const MIN_VISIBLE_COUNT = 3;

function OwnRequestCard({ request }: { request: OwnRequest }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, tone } = THEME_APPEARANCES[request.theme];
  const writeStatus = request.creationWrite?.status;
  const uploadCount = usePendingUploadCount(request.id);

  function openRequest(): void {
    if (writeStatus === "refused") {
      navigation.navigate("NewRequest", { refusedRequestId: request.id });
    } else {
      navigation.navigate("RequestDetail", { requestId: request.id });
    }
  }

  return (
    <RequestCard
      request={request}
      title={t(`enums.theme.${request.theme}`)}
      leading={
        request.advisorName ? (
          <InitialsAvatar name={request.advisorName} />
        ) : (
          <IconTile name={icon} tone={tone} size={44} />
        )
      }
      footnote={uploadCount > 0 ? t("photos.waiting", { count: uploadCount }) : undefined}
      writeStatus={writeStatus}
      onPress={openRequest}
    />
  );
}

function EmptyRequestList(): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const illustration = <Illustration shape="chat" icon="heart" scale={0.46} />;
  return (
    <Card>
      {isLargeText && illustration}
      <Row gap="md">
        {!isLargeText && illustration}
        <Column gap="xs" fill>
          <Text variant="heading">{t("support.list.emptyTitle")}</Text>
          <Text variant="caption" tone="secondary">
            {t("support.list.emptyMessage")}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

export function OwnRequestList(): ReactElement {
  const { t } = useTranslation();
  const { query, requests, openCount } = useOwnRequests();
  const isOnline = useIsOnline();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRequests = requests.filter(
    (request, index) =>
      isExpanded ||
      index < MIN_VISIBLE_COUNT ||
      isRequestActive(request) ||
      request.unreadCount > 0,
  );
  const collapsedCount = requests.length - visibleRequests.length;

  return (
    <Column gap="md">
      <SectionTitle
        title={t("support.list.title")}
        trailing={
          openCount > 0 && (
            <Text variant="caption" tone="secondary">
              {t("support.list.openCount", { count: openCount, max: LIMITS.maxOpenRequests })}
            </Text>
          )
        }
      />
      {query.isRefetchError && !query.isFetching && isOnline && (
        <RetryNotice error={query.error} onRetry={query.refetch} />
      )}
      <RequestDraftNotice />
      {visibleRequests.map((request, index) => (
        <FadeInView key={request.id} index={index}>
          <OwnRequestCard request={request} />
        </FadeInView>
      ))}
      {!query.data && (
        <QueryPlaceholder query={query} shape="chat" skeleton={<SkeletonCards count={1} />} />
      )}
      {query.data && requests.length === 0 ? <EmptyRequestList /> : null}
      {collapsedCount > 0 && (
        <Button
          variant="text"
          icon="chevron-down"
          label={t("support.list.showEnded", { number: collapsedCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Column>
  );
}
