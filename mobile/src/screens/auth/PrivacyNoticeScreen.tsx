import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, IconTile, Notice, Row, ScrollScreen, StackHeader, Text } from "../../design-system";
import { useConfig } from "../../hooks/useConfig";

const SECTIONS = [
  { name: "purposes", icon: "compass" },
  { name: "categories", icon: "folder-open" },
  { name: "recipients", icon: "eye" },
  { name: "scoring", icon: "sparkles" },
  { name: "storage", icon: "lock-closed" },
  { name: "retention", icon: "time" },
  { name: "rights", icon: "hand-left" },
] as const;

export function PrivacyNoticeScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: config, isError, refetch } = useConfig();
  return (
    <ScrollScreen header={<StackHeader title={t("privacy.title")} />}>
      <Text tone="secondary">{t("privacy.introduction")}</Text>
      {config && (
        <Notice
          icon="business-outline"
          message={t("privacy.controller", {
            agency: config.agencyName,
            contact: config.privacyContact,
          })}
        />
      )}
      {!config && isError && (
        <Notice
          icon="cloud-offline-outline"
          tone="accent"
          message={t("privacy.controllerUnavailable")}
          action={{ label: t("common.retry"), onPress: () => void refetch() }}
        />
      )}
      {SECTIONS.map(({ name, icon }) => (
        <Card key={name}>
          <Row gap="md">
            <IconTile name={icon} size={38} />
            <Text variant="heading" role="heading" fill>
              {t(`privacy.${name}.title`)}
            </Text>
          </Row>
          <Text tone="secondary">{t(`privacy.${name}.text`)}</Text>
        </Card>
      ))}
    </ScrollScreen>
  );
}
