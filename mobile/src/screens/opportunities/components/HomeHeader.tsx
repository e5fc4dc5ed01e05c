import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton, TabHeader, useIsNarrowWindow } from "../../../design-system";
import { useProfile } from "../../../hooks/profile/useProfile";
import type { TabScreenProps } from "../../../navigation/types";

/** A longer word would be broken across lines beside the two buttons. */
const MAX_WORD_LENGTHS = { regular: 12, narrow: 9 };

export function HomeHeader({ hasScores }: { hasScores: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<TabScreenProps<"Home">["navigation"]>();
  const name = useProfile().profile?.fullName.split(" ")[0];
  const maxWordLength = MAX_WORD_LENGTHS[useIsNarrowWindow() ? "narrow" : "regular"];
  const title = name?.split("-").every((word) => word.length <= maxWordLength)
    ? t("opportunities.home.greeting", { name })
    : t("opportunities.home.greetingWithoutName");
  return (
    <TabHeader
      title={title}
      subtitle={t(`opportunities.home.${hasScores ? "bestMatches" : "welcome"}`)}
      trailing={
        <>
          <IconButton
            icon="search-outline"
            label={t("opportunities.search.label")}
            onPress={() => navigation.navigate("Search")}
          />
          <IconButton
            icon="heart-outline"
            label={t("opportunities.home.openFavourites")}
            onPress={() => navigation.navigate("Tracker", { section: "favourites" })}
          />
        </>
      }
    />
  );
}
