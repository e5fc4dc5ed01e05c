import type { ReactElement } from "react";
import { QueryPlaceholder } from "../../components/QueryPlaceholder";
import { ScrollScreen, StackHeader } from "../../design-system";
import { useProfile } from "../../hooks/profile/useProfile";
import type { ScreenProps } from "../../navigation/types";
import { GuidedSetup } from "./components/GuidedSetup";
import { StepEditor } from "./components/StepEditor";

export function ProfileSetupScreen({ route }: ScreenProps<"ProfileSetup">): ReactElement {
  const { profile, query } = useProfile();
  const step = route.params?.step;
  if (profile === undefined) {
    return (
      <ScrollScreen header={<StackHeader />}>
        <QueryPlaceholder query={query} shape="clipboard" />
      </ScrollScreen>
    );
  }
  return profile && step ? (
    <StepEditor key={step} step={step} profile={profile} />
  ) : (
    <GuidedSetup profile={profile} />
  );
}
