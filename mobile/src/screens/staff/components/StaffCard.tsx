import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { describeAdvisor } from "../../../components/staff/describeAdvisor";
import { BadgeRow, PersonRow } from "../../../components/staff/PersonRow";
import { Badge, Card, Text, Touchable } from "../../../design-system";
import { formatIdentifier } from "../../../domain/phoneNumber";
import { STAFF_ROLE_APPEARANCES } from "../roleAppearances";

interface StaffCardProps {
  member: Schemas["StaffMember"];
  isCurrentUser: boolean;
  onPress: () => void;
}

export function StaffCard({ member, isCurrentUser, onPress }: StaffCardProps): ReactElement {
  const { t } = useTranslation();
  const roleLabel = t(`enums.role.${member.role}`);
  const workload = member.role === "advisor" && describeAdvisor(t, member);
  const deactivatedLabel = !member.isActive && t("staff.team.deactivated");
  const newMemberLabel = member.isActive && !member.hasSignedIn && t("staff.team.notSignedIn");
  const labelParts = [member.fullName, roleLabel, workload, deactivatedLabel, newMemberLabel];

  return (
    <Touchable label={labelParts.filter(Boolean).join(", ")} onPress={onPress}>
      <Card>
        <PersonRow
          title={member.fullName}
          avatarName={member.isActive ? member.fullName : null}
          trailing={
            isCurrentUser && (
              <Text variant="caption" tone="secondary">
                {t("staff.you")}
              </Text>
            )
          }
        >
          <Text variant="caption" tone="secondary">
            {formatIdentifier(member.identifier)}
          </Text>
          {workload ? <Text variant="caption">{workload}</Text> : null}
          <BadgeRow>
            <Badge {...STAFF_ROLE_APPEARANCES[member.role]} label={roleLabel} />
            {deactivatedLabel ? <Badge tone="danger" icon="ban" label={deactivatedLabel} /> : null}
            {newMemberLabel ? <Badge icon="time" label={newMemberLabel} /> : null}
          </BadgeRow>
        </PersonRow>
      </Card>
    </Touchable>
  );
}
