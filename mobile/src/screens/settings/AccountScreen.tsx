import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ThemeBadge } from "../../components/requests/RequestBadges";
import { SettingsSections } from "../../components/settings/SettingsSections";
import { StatusNotices } from "../../components/StatusNotices";
import {
  Card,
  Column,
  InitialsAvatar,
  ListGroup,
  ListRow,
  Row,
  ScrollScreen,
  TabHeader,
  Text,
  useIsLargeText,
} from "../../design-system";
import { useCurrentUser } from "../../hooks/user/useCurrentUser";
import type { TabScreenProps } from "../../navigation/types";

export function AccountScreen({ navigation }: TabScreenProps<"Account">): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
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
          {!isLargeText && <InitialsAvatar name={staffName} size={60} />}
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
              <ThemeBadge key={theme} theme={theme} />
            ))}
          </Row>
        )}
      </Card>
      {role === "coordinator" && (
        <ListGroup>
          <ListRow
            icon="people-outline"
            label={t("staff.assignment.openTeam")}
            onPress={() => navigation.navigate("StaffList")}
          />
        </ListGroup>
      )}
      <SettingsSections />
    </ScrollScreen>
  );
}
