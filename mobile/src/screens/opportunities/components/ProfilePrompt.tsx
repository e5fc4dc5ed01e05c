import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  Card,
  Column,
  IconTile,
  Notice,
  Row,
  SectionTitle,
  StepProgress,
  useIsNarrowWindow,
} from "../../../design-system";
import { isProfileEmpty, PROFILE_STEPS } from "../../../domain/profileSteps";
import { useIsReranking } from "../../../hooks/opportunities/useIsReranking";
import { useProfile } from "../../../hooks/profile/useProfile";
import { updateProfileWrite } from "../../../hooks/profile/writes";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { useQueuedWrites } from "../../../hooks/useQueuedWrites";
import { useCurrentUser, useIsReadOnly } from "../../../hooks/user/useCurrentUser";

function EmptyProfileCard({ hasIdentity }: { hasIdentity: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <Card isHighlighted>
      <Row gap="md" align="flex-start">
        {!isNarrowWindow && <IconTile name="sparkles" />}
        <Column fill>
          <SectionTitle
            title={t("opportunities.prompt.title")}
            subtitle={t(hasIdentity ? "opportunities.prompt.message" : "profile.identity.message")}
          />
        </Column>
      </Row>
      <StepProgress
        step={hasIdentity ? 1 : 0}
        stepCount={PROFILE_STEPS.length}
        hasCounter={false}
      />
      <Button
        isCompact
        label={t("opportunities.prompt.action")}
        onPress={() => navigation.navigate("ProfileSetup")}
      />
    </Card>
  );
}

interface ProfilePromptProps {
  isPersonalised: boolean | undefined;
  /** Epoch milliseconds at which the displayed cards were fetched, or 0 without a list. */
  listUpdatedAt: number;
}

/** Says why Home has no scores or incomplete ones, and what to do about it. */
export function ProfilePrompt({
  isPersonalised,
  listUpdatedAt,
}: ProfilePromptProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { personalisationEnabled } = useCurrentUser();
  const { profile, query: profileQuery } = useProfile();
  const isReadOnly = useIsReadOnly();
  const isOnline = useIsOnline();
  const isReranking = useIsReranking();
  const pendingWrites = useQueuedWrites(updateProfileWrite, (write) => write.status === "pending");
  // The profile includes its queued changes, so it is more recent than `isPersonalised`.
  const needsProfile = profile === undefined ? isPersonalised === false : isProfileEmpty(profile);
  const savedProfile = profileQuery.data?.profile;
  const profileUpdatedAt = savedProfile ? Date.parse(savedProfile.updatedAt) : 0;
  const isListOutdated =
    isPersonalised === false || (listUpdatedAt > 0 && profileUpdatedAt > listUpdatedAt);

  if (isReadOnly) return null;
  if (!personalisationEnabled) {
    return (
      <Notice
        icon="eye-off-outline"
        tone="info"
        message={t("opportunities.home.personalisationOff")}
        action={{
          label: t("opportunities.home.changePersonalisation"),
          onPress: () => navigation.navigate("Tabs", { screen: "Profile" }),
        }}
      />
    );
  }
  if (needsProfile) return <EmptyProfileCard hasIdentity={Boolean(profile)} />;
  if (pendingWrites.length > 0 || (isOnline ? isReranking : isListOutdated))
    return (
      <Notice
        icon="cloud-upload-outline"
        tone="info"
        message={t(`opportunities.home.${isOnline ? "updatingMatches" : "updateDeferred"}`)}
      />
    );
  if (isPersonalised && profile?.skills.length === 0) {
    return (
      <Notice
        icon="sparkles-outline"
        tone="accent"
        message={t("opportunities.prompt.addSkills")}
        action={{
          label: t("opportunities.prompt.addSkillsAction"),
          onPress: () => navigation.navigate("ProfileSetup", { step: 3 }),
        }}
      />
    );
  }
  return null;
}
