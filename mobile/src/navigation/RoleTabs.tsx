import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement, ReactNode } from "react";
import { colors } from "../design-system";
import { usePendingDeletionCount } from "../hooks/deletions/usePendingDeletionCount";
import { useSupportPrefetch } from "../hooks/requests/useSupportPrefetch";
import { useUnreadMessageCount } from "../hooks/requests/useUnreadMessageCount";
import { useStaffBadgeCounts } from "../hooks/staff/useStaffBadgeCounts";
import { DeletionsScreen } from "../screens/deletions/DeletionsScreen";
import { MapScreen } from "../screens/map/MapScreen";
import { OffersScreen } from "../screens/offers/OffersScreen";
import { HomeScreen } from "../screens/opportunities/HomeScreen";
import { usePhotoRecovery } from "../screens/photos/usePhotoRecovery";
import { ProfileScreen } from "../screens/profile/ProfileScreen";
import { AccountScreen } from "../screens/settings/AccountScreen";
import { AssignmentScreen } from "../screens/staff/AssignmentScreen";
import { InboxScreen } from "../screens/staff/InboxScreen";
import { SupportScreen } from "../screens/support/SupportScreen";
import { TrackerScreen } from "../screens/tracker/TrackerScreen";
import { useTrackerSync } from "../screens/tracker/useTrackerSync";
import { TabBar } from "./TabBar";
import type { TabParamList } from "./types";

const Tab = createBottomTabNavigator<TabParamList>();

function TabNavigator({ children }: { children: ReactNode }): ReactElement {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
    >
      {children}
    </Tab.Navigator>
  );
}

export function BeneficiaryTabs(): ReactElement {
  const unreadMessageCount = useUnreadMessageCount();
  useTrackerSync();
  useSupportPrefetch();
  usePhotoRecovery();
  return (
    <TabNavigator>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Tracker" component={TrackerScreen} />
      <Tab.Screen
        name="Support"
        component={SupportScreen}
        options={{ tabBarBadge: unreadMessageCount }}
      />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </TabNavigator>
  );
}

export function AdvisorTabs(): ReactElement {
  const { inboxCount } = useStaffBadgeCounts();
  return (
    <TabNavigator>
      <Tab.Screen name="Inbox" component={InboxScreen} options={{ tabBarBadge: inboxCount }} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </TabNavigator>
  );
}

export function CoordinatorTabs(): ReactElement {
  const { assignmentCount } = useStaffBadgeCounts();
  const deletionCount = usePendingDeletionCount();
  return (
    <TabNavigator>
      <Tab.Screen name="Inbox" component={InboxScreen} />
      <Tab.Screen name="Offers" component={OffersScreen} />
      <Tab.Screen
        name="Assign"
        component={AssignmentScreen}
        options={{ tabBarBadge: assignmentCount }}
      />
      <Tab.Screen
        name="Deletions"
        component={DeletionsScreen}
        options={{ tabBarBadge: deletionCount }}
      />
      <Tab.Screen name="Account" component={AccountScreen} />
    </TabNavigator>
  );
}
