import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import {
  Card,
  Column,
  Divider,
  InitialsAvatar,
  LineIcon,
  Row,
  Text,
  type IconName,
  useIsLargeText,
} from "../../../design-system";
import type { AccessLogGroup } from "../../../hooks/account/useAccessLog";
import { useFormatters } from "../../../i18n/useFormatters";

const RESOURCE_ICONS: Record<Schemas["AccessedResource"], IconName> = {
  request: "chatbubbles-outline",
  profile: "person-outline",
  photo: "image-outline",
  questionnaire_results: "clipboard-outline",
};

export function AccessLogCard({ group }: { group: AccessLogGroup }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { formatRelativeDay, formatTime } = useFormatters();
  return (
    <Card>
      <Row gap="md">
        {!isLargeText && <InitialsAvatar name={group.staff.name} />}
        <Column fill>
          <Text variant="heading">{group.staff.name}</Text>
          <Text variant="caption" tone="secondary">
            {t(`enums.role.${group.staff.role}`)} · {formatRelativeDay(group.lastReadAt, "long")}
          </Text>
        </Column>
      </Row>
      <Divider />
      {group.entries.map(({ id, resource, theme, readCount, lastReadAt }) => (
        <Row key={id} gap="md" align="flex-start" accessible>
          <LineIcon name={RESOURCE_ICONS[resource]} tone="info" />
          <Column fill>
            <Text variant="bodyMedium">
              {theme
                ? t("settings.accessLog.themedRequest", { theme: t(`enums.theme.${theme}`) })
                : t(`settings.accessLog.resource.${resource}`)}
            </Text>
            <Text variant="caption" tone="secondary">
              {t("settings.accessLog.readCount", {
                count: readCount,
                time: formatTime(lastReadAt),
              })}
            </Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
