import { isToday } from "date-fns/isToday";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import {
  Card,
  Column,
  CountBadge,
  Row,
  Text,
  Touchable,
  useIsLargeText,
  type Tone,
} from "../../design-system";
import { useSession } from "../../hooks/useSession";
import { useFormatters } from "../../i18n/useFormatters";
import type { QueuedWrite } from "../../offline/queuedWrite";
import { TitleLine } from "../TitleLine";
import { WriteStatusBadge } from "../WriteStatusBadge";
import { RequestStateBadge, ThemeBadge } from "./RequestBadges";

interface RequestCardProps {
  request: Schemas["RequestSummary"];
  title: string;
  /** Omitted under large text. */
  leading: ReactNode;
  /** Defaults to the time or day of the last update. */
  time?: string;
  timeTone?: Tone;
  hasThemeBadge?: boolean;
  /** A line under the badges. */
  footnote?: string;
  /** Shown in place of the state, while the request or a write to it is unconfirmed. */
  writeStatus?: QueuedWrite["status"];
  onPress: () => void;
}

function usePreviewText({ description, lastMessage }: Schemas["RequestSummary"]): string {
  const { t } = useTranslation();
  const { userId } = useSession();
  if (!lastMessage) return description;
  const { authorId, authorName, body: text } = lastMessage;
  if (authorId === userId) return t("support.list.ownPreview", { text });
  if (!authorName) return text;
  const [firstName] = authorName.split(" ");
  return t("support.list.advisorPreview", { name: firstName, text });
}

export function RequestCard({
  request,
  title,
  leading,
  time,
  timeTone = "secondary",
  hasThemeBadge = false,
  footnote,
  writeStatus,
  onPress,
}: RequestCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDay, formatTime } = useFormatters();
  const isLargeText = useIsLargeText();
  const { state, theme, unreadCount, updatedAt } = request;
  const previewText = usePreviewText(request);
  const timeText =
    time ?? (isToday(updatedAt) ? formatTime(updatedAt) : formatRelativeDay(updatedAt));
  const labelParts = [
    title,
    writeStatus ? t(`common.writeStatus.${writeStatus}`) : t(`enums.requestState.${state}`),
    hasThemeBadge && t(`enums.theme.${theme}`),
    unreadCount > 0 && t("support.list.unreadCount", { count: unreadCount }),
    timeText,
    previewText,
    footnote,
  ];

  return (
    <Touchable label={labelParts.filter(Boolean).join(", ")} onPress={onPress}>
      <Card>
        <Row gap="md" align="flex-start">
          {!isLargeText && leading}
          <Column gap="sm" fill>
            <Column gap="xs">
              <TitleLine
                title={title}
                trailing={
                  <Text variant="caption" tone={timeTone}>
                    {timeText}
                  </Text>
                }
              />
              {previewText !== "" && (
                <Row gap="sm" align="flex-start">
                  <Text
                    variant="caption"
                    tone={unreadCount > 0 ? "primary" : "secondary"}
                    numberOfLines={2}
                    fill
                  >
                    {previewText}
                  </Text>
                  <CountBadge count={unreadCount} />
                </Row>
              )}
            </Column>
            <Row gap="sm" wrap>
              {writeStatus ? (
                <WriteStatusBadge status={writeStatus} />
              ) : (
                <RequestStateBadge state={state} />
              )}
              {hasThemeBadge && <ThemeBadge theme={theme} />}
            </Row>
            {footnote ? (
              <Text variant="caption" tone="secondary">
                {footnote}
              </Text>
            ) : null}
          </Column>
        </Row>
      </Card>
    </Touchable>
  );
}
