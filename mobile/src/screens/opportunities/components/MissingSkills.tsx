import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LIMITS } from "../../../api/constants";
import type { Schemas } from "../../../api/types";
import { OPPORTUNITY_TYPE_APPEARANCES } from "../../../components/appearances";
import { WriteStatusBadge } from "../../../components/WriteStatusBadge";
import {
  Button,
  Card,
  Column,
  IconLabel,
  IconTile,
  ListRow,
  Row,
  SectionTitle,
  showToast,
  Text,
  useIsNarrowWindow,
} from "../../../design-system";
import { useCatalogLabels } from "../../../hooks/catalog/useCatalogLabels";
import { useProfile } from "../../../hooks/profile/useProfile";
import { useEnqueueProfileUpdate } from "../../../hooks/profile/useEnqueueProfileUpdate";
import { updateProfileWrite } from "../../../hooks/profile/writes";
import { useQueuedWrites } from "../../../hooks/useQueuedWrites";
import { useIsReadOnly } from "../../../hooks/user/useCurrentUser";
import { useFormatters } from "../../../i18n/useFormatters";

function AddSkillAction({ skill, label }: { skill: string; label: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profile } = useProfile();
  const updateProfile = useEnqueueProfileUpdate();
  const isReadOnly = useIsReadOnly();
  const queuedWrite = useQueuedWrites(updateProfileWrite).at(-1);

  async function addSkill(currentSkills: string[]): Promise<void> {
    if (currentSkills.length >= LIMITS.maxSkills) {
      showToast({
        kind: "info",
        message: t("opportunities.skills.limitReached", { count: LIMITS.maxSkills }),
        action: {
          label: t("opportunities.skills.edit"),
          onPress: () => navigation.navigate("ProfileSetup", { step: 3 }),
        },
      });
    } else if (await updateProfile({ skills: [...currentSkills, skill] })) {
      showToast({
        kind: "success",
        message: t("opportunities.skills.added", { skill: label }),
        action: {
          label: t("common.undo"),
          onPress: () => void updateProfile({ skills: currentSkills }),
        },
      });
    }
  }

  if (!profile) return null;
  // The detail lists the skill as missing until the write is confirmed and the detail is fetched again.
  if (profile.skills.includes(skill)) {
    return (
      <Row wrap gap="sm">
        <IconLabel icon="checkmark" tone="success" label={t("opportunities.skills.inProfile")} />
        {queuedWrite && <WriteStatusBadge status={queuedWrite.status} />}
      </Row>
    );
  }
  return (
    <Button
      isCompact
      variant="secondary"
      icon="add"
      label={t("opportunities.skills.add")}
      isDisabled={isReadOnly}
      onPress={() => void addSkill(profile.skills)}
    />
  );
}

function TrainingRow({
  training,
}: {
  training: Schemas["MissingSkill"]["trainings"][number];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pickText, formatLocation } = useFormatters();
  const isNarrowWindow = useIsNarrowWindow();
  const { icon, tone } = OPPORTUNITY_TYPE_APPEARANCES.training;
  return (
    <ListRow
      leading={!isNarrowWindow && <IconTile name={icon} tone={tone} size={38} />}
      label={pickText(training.titleFr, training.titleEn)}
      hint={t("opportunities.skills.trainingHint", { location: formatLocation(training) })}
      // `navigate` would replace the params of the current detail instead of opening a second one.
      onPress={() =>
        navigation.dispatch(StackActions.push("OpportunityDetail", { opportunityId: training.id }))
      }
    />
  );
}

export function MissingSkills({
  detail,
}: {
  detail: Schemas["OpportunityDetail"];
}): ReactElement | null {
  const { t } = useTranslation();
  const { getSkillLabel } = useCatalogLabels();
  if (detail.missingSkills.length === 0) return null;

  const isTraining = detail.type === "training";
  return (
    <Column gap="md">
      <SectionTitle
        title={t("opportunities.skills.missingTitle")}
        subtitle={t("opportunities.skills.missingHint")}
      />
      {detail.missingSkills.map(({ skill, trainings }) => (
        <Card key={skill}>
          <Column>
            <Text variant="bodyBold" role="heading">
              {getSkillLabel(skill)}
            </Text>
            {isTraining || trainings.length === 0 ? (
              <Text variant="caption" tone="secondary">
                {t(`opportunities.skills.${isTraining ? "taughtHere" : "noTraining"}`)}
              </Text>
            ) : (
              trainings.map((training) => <TrainingRow key={training.id} training={training} />)
            )}
          </Column>
          <AddSkillAction skill={skill} label={getSkillLabel(skill)} />
        </Card>
      ))}
    </Column>
  );
}
