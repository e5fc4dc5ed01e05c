import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { StackScreenProps } from "@react-navigation/stack";
import type { AuthParamList } from "./stacks/auth";
import type { OffersParamList } from "./stacks/offers";
import type { OpportunitiesParamList } from "./stacks/opportunities";
import type { PhotosParamList } from "./stacks/photos";
import type { ProfileParamList } from "./stacks/profile";
import type { QuestionnairesParamList } from "./stacks/questionnaires";
import type { SettingsParamList } from "./stacks/settings";
import type { StaffParamList } from "./stacks/staff";
import type { SupportParamList } from "./stacks/support";
import type { TrackerParamList } from "./stacks/tracker";

export type TabParamList = {
  Home: undefined;
  Map: { focusedOpportunityId: string } | undefined;
  Tracker: { section: "applications" | "favourites" } | undefined;
  Support: undefined;
  Profile: undefined;
  Inbox: undefined;
  Offers: undefined;
  Assign: undefined;
  Deletions: undefined;
  Account: undefined;
};

/** Return to a tab with `navigation.popTo("Tabs", { screen })`; `navigate` would push a second tab navigator. */
export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AuthParamList &
  OffersParamList &
  OpportunitiesParamList &
  PhotosParamList &
  ProfileParamList &
  QuestionnairesParamList &
  SettingsParamList &
  StaffParamList &
  SupportParamList &
  TrackerParamList;

export type ScreenProps<Name extends keyof StackParamList> = StackScreenProps<StackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  ScreenProps<"Tabs">
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
