import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SegmentedControl, TabHeader } from "../../design-system";
import type { TabScreenProps } from "../../navigation/types";
import { ApplicationsSection } from "./components/ApplicationsSection";
import { FavouritesSection } from "./components/FavouritesSection";

const SECTIONS = ["applications", "favourites"] as const;

export function TrackerScreen({ navigation, route }: TabScreenProps<"Tracker">): ReactElement {
  const { t } = useTranslation();
  const section = route.params?.section ?? "applications";
  const Section = section === "applications" ? ApplicationsSection : FavouritesSection;
  return (
    <Section
      emptyAction={{ label: t("tracker.seeMatches"), onPress: () => navigation.navigate("Home") }}
    >
      <TabHeader title={t("common.tabs.Tracker")} subtitle={t("tracker.subtitle")} />
      <SegmentedControl
        label={t("common.tabs.Tracker")}
        options={SECTIONS.map((value) => ({ value, label: t(`tracker.sections.${value}`) }))}
        value={section}
        onChange={(value) => navigation.setParams({ section: value })}
      />
    </Section>
  );
}
