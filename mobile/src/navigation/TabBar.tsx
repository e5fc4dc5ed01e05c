import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  colors,
  CountBadge,
  Icon,
  radii,
  sizes,
  spacing,
  Text,
  Touchable,
  type IconName,
} from "../design-system";
import type { TabParamList } from "./types";

const TAB_ICONS: Record<keyof TabParamList, { active: IconName; inactive: IconName }> = {
  Home: { active: "home", inactive: "home-outline" },
  Map: { active: "map", inactive: "map-outline" },
  Tracker: { active: "albums", inactive: "albums-outline" },
  Support: { active: "chatbubbles", inactive: "chatbubbles-outline" },
  Profile: { active: "person", inactive: "person-outline" },
  Inbox: { active: "file-tray", inactive: "file-tray-outline" },
  Offers: { active: "briefcase", inactive: "briefcase-outline" },
  Assign: { active: "people", inactive: "people-outline" },
  Deletions: { active: "trash", inactive: "trash-outline" },
  Account: { active: "person", inactive: "person-outline" },
};

/** Five labels cannot double in size on one line; as in the system tab bars, their scaling is capped. */
const MAX_LABEL_SCALE = 1.2;

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();

  function openTab(route: { key: string; name: string }): void {
    // A list in the active tab scrolls to its top on this event.
    navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom + spacing.xs }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isActive = index === state.index;
        const tone = isActive ? "accent" : "tertiary";
        const title = t(`common.tabs.${name}`);
        const badgeCount = Number(descriptors[route.key]?.options.tabBarBadge ?? 0);
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={
              badgeCount > 0 ? t("common.tabWithBadge", { tab: title, count: badgeCount }) : title
            }
            aria-selected={isActive}
            onPress={() => openTab(route)}
            style={styles.tab}
          >
            <Icon name={TAB_ICONS[name][isActive ? "active" : "inactive"]} size={24} tone={tone} />
            <Text variant="small" tone={tone} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
              {title}
            </Text>
            <View style={[styles.indicator, isActive && styles.activeIndicator]} />
            <View style={styles.badge}>
              <CountBadge count={badgeCount} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.footer,
  },
  tab: {
    flexGrow: 1,
    alignItems: "center",
    gap: 2,
    minWidth: sizes.touchTarget,
    paddingTop: 10,
    paddingBottom: 2,
  },
  indicator: { width: 4, height: 4, borderRadius: radii.full },
  activeIndicator: { backgroundColor: colors.accent },
  badge: { position: "absolute", top: 3, left: "50%", marginLeft: 6 },
});
