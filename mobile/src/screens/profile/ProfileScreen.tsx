import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QueryPlaceholder } from "../../components/QueryPlaceholder";
import { SettingsSections } from "../../components/settings/SettingsSections";
import { StatusNotices } from "../../components/StatusNotices";
import { Button, ScrollScreen, StateMessage } from "../../design-system";
import { findIncompleteStep, type ProfileStep } from "../../domain/profileSteps";
import { useProfile } from "../../hooks/profile/useProfile";
import { useIsReadOnly } from "../../hooks/user/useCurrentUser";
import type { TabScreenProps } from "../../navigation/types";
import { ProfileHeader } from "./components/ProfileHeader";
import { ProfileSkeleton } from "./components/ProfileSkeleton";
import { StepList } from "./components/StepList";
import { UnsentChangesCard } from "./components/UnsentChangesCard";

export function ProfileScreen({ navigation }: TabScreenProps<"Profile">): ReactElement {
  const { t } = useTranslation();
  const { profile, query } = useProfile();
  const isReadOnly = useIsReadOnly();

  function openSetup(step?: ProfileStep): void {
    navigation.navigate("ProfileSetup", { step });
  }

  return (
    <ScrollScreen
      header={<StatusNotices updatedAt={query.dataUpdatedAt} />}
      onRefresh={query.refetch}
    >
      {profile && <ProfileHeader profile={profile} />}
      <UnsentChangesCard onEdit={openSetup} />
      {profile === undefined && (
        <QueryPlaceholder query={query} shape="identityCard" skeleton={<ProfileSkeleton />} />
      )}
      {profile === null && (
        <StateMessage
          shape="identityCard"
          icon="person"
          title={t("profile.empty.title")}
          message={t("profile.empty.message")}
          action={
            isReadOnly
              ? undefined
              : { label: t("profile.empty.action"), onPress: () => openSetup() }
          }
        />
      )}
      {profile && <StepList profile={profile} onOpenStep={openSetup} />}
      {profile && findIncompleteStep(profile) && !isReadOnly && (
        <Button label={t("profile.finishProfile")} onPress={() => openSetup()} />
      )}
      <SettingsSections />
    </ScrollScreen>
  );
}
