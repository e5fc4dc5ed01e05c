import type { ReactElement } from "react";
import { RealtimeProvider } from "../hooks/realtime/RealtimeProvider";
import { useSession } from "../hooks/useSession";
import { PinGate } from "../screens/pin/PinGate";
import { ProfileGate } from "../screens/profile/ProfileGate";
import { AdvisorTabs, BeneficiaryTabs, CoordinatorTabs } from "./RoleTabs";
import { Stack, StackNavigator } from "./Stack";
import { privacyNoticeScreen } from "./stacks/auth";
import { offersScreens } from "./stacks/offers";
import { opportunitiesScreens } from "./stacks/opportunities";
import { photosScreens } from "./stacks/photos";
import { profileScreens } from "./stacks/profile";
import { questionnairesScreens } from "./stacks/questionnaires";
import { settingsScreens } from "./stacks/settings";
import { staffScreens } from "./stacks/staff";
import { supportScreens } from "./stacks/support";
import { trackerScreens } from "./stacks/tracker";

const sharedScreens = (
  <>
    {supportScreens}
    {photosScreens}
    {settingsScreens}
    {privacyNoticeScreen}
  </>
);

function BeneficiaryNavigator(): ReactElement {
  return (
    <ProfileGate>
      {(initialState) => (
        <StackNavigator initialState={initialState}>
          <Stack.Screen name="Tabs" component={BeneficiaryTabs} />
          {profileScreens}
          {opportunitiesScreens}
          {trackerScreens}
          {questionnairesScreens}
          {sharedScreens}
        </StackNavigator>
      )}
    </ProfileGate>
  );
}

function StaffNavigator({ isCoordinator }: { isCoordinator: boolean }): ReactElement {
  return (
    <StackNavigator>
      <Stack.Screen name="Tabs" component={isCoordinator ? CoordinatorTabs : AdvisorTabs} />
      {isCoordinator && staffScreens}
      {isCoordinator && offersScreens}
      {sharedScreens}
    </StackNavigator>
  );
}

export function SignedInNavigator(): ReactElement {
  const { role } = useSession();
  return (
    <RealtimeProvider>
      <PinGate>
        {role === "beneficiary" ? (
          <BeneficiaryNavigator />
        ) : (
          <StaffNavigator isCoordinator={role === "coordinator"} />
        )}
      </PinGate>
    </RealtimeProvider>
  );
}
