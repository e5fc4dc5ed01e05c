import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SegmentedControl, TabHeader, useIsLargeText } from "../../design-system";
import type { TabScreenProps } from "../../navigation/types";
import { ApplicationsSection } from "./components/ApplicationsSection";
import { FavouritesSection } from "./components/FavouritesSection";
import { useLocalDay } from "./useLocalDay";

const SECTIONS = ["applications", "favourites"] as const;

export function TrackerScreen({ navigation, route }: TabScreenProps<"Tracker">): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const localDay = useLocalDay();
  const section = route.params?.section ?? "applications";
  const Section = section === "applications" ? ApplicationsSection : FavouritesSection;
  return (
    <Section
      key={localDay}
      emptyAction={{ label: t("tracker.seeMatches"), onPress: () => navigation.navigate("Home") }}
    >
      <TabHeader
        title={t("common.tabs.Tracker")}
        subtitle={isLargeText ? undefined : t("tracker.subtitle")}
      />
      <SegmentedControl
        label={t("common.tabs.Tracker")}
        options={SECTIONS.map((value) => ({ value, label: t(`tracker.sections.${value}`) }))}
        value={section}
        onChange={(value) => navigation.setParams({ section: value })}
      />
    </Section>
  );
}
