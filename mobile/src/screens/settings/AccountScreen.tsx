import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { THEME_APPEARANCES } from "../../components/appearances";
import { SettingsSections } from "../../components/settings/SettingsSections";
import { StatusNotices } from "../../components/StatusNotices";
import {
  Badge,
  Card,
  Column,
  InitialsAvatar,
  Row,
  ScrollScreen,
  TabHeader,
  Text,
} from "../../design-system";
import { useCurrentUser } from "../../hooks/user/useCurrentUser";

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { staffName, staffThemes, role } = useCurrentUser();
  return (
    <ScrollScreen
      header={
        <>
          <TabHeader title={t("common.tabs.Account")} />
          <StatusNotices />
        </>
      }
    >
      <Card>
        <Row gap="lg">
          <InitialsAvatar name={staffName} size={60} />
          <Column fill>
            <Text variant="heading">{staffName}</Text>
            <Text variant="caption" tone="secondary">
              {t(`enums.role.${role}`)}
            </Text>
          </Column>
        </Row>
        {staffThemes.length > 0 && (
          <Row gap="sm" wrap>
            {staffThemes.map((theme) => (
              <Badge key={theme} label={t(`enums.theme.${theme}`)} {...THEME_APPEARANCES[theme]} />
            ))}
          </Row>
        )}
      </Card>
      <SettingsSections />
    </ScrollScreen>
  );
}
