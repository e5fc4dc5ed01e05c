import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QueryPlaceholder } from "../../components/QueryPlaceholder";
import { StatusNotices } from "../../components/StatusNotices";
import { Button, List, Screen, StackHeader } from "../../design-system";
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
      header={
        <>
          <StackHeader title={t("staff.team.title")} />
          <StatusNotices updatedAt={query.dataUpdatedAt} />
        </>
      }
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
        placeholder={<QueryPlaceholder query={query} />}
        onRefresh={query.refetch}
      />
    </Screen>
  );
}
