import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QueryPlaceholder } from "../../components/QueryPlaceholder";
import { ScreenHeader } from "../../components/ScreenHeader";
import { Button, List, Screen } from "../../design-system";
import { useStaff } from "../../hooks/staff/useStaff";
import { useCurrentUser } from "../../hooks/user/useCurrentUser";
import type { ScreenProps } from "../../navigation/types";
import { StaffCard } from "./components/StaffCard";

/** The list has no empty state: it always holds the signed-in coordinator. */
export function StaffListScreen({ navigation }: ScreenProps<"StaffList">): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const query = useStaff();
  return (
    <Screen
      header={<ScreenHeader title={t("staff.team.title")} updatedAt={query.dataUpdatedAt} />}
      footer={
        <Button
          icon="add"
          label={t("staff.team.add")}
          onPress={() => navigation.navigate("StaffForm")}
        />
      }
    >
      <List
        items={query.data?.items ?? []}
        getKey={(member) => member.id}
        renderItem={(member) => (
          <StaffCard
            member={member}
            isCurrentUser={member.id === user.id}
            onPress={() => navigation.navigate("StaffForm", { member })}
          />
        )}
        placeholder={<QueryPlaceholder query={query} shape="people" />}
        onRefresh={query.refetch}
      />
    </Screen>
  );
}
