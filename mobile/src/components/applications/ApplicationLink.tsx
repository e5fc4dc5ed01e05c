import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { colors, Icon, radii, Row, sizes, spacing, Text, Touchable } from "../../design-system";
import type { TrackedApplication } from "../../hooks/applications/trackedApplication";
import { ApplicationBadges } from "./ApplicationBadges";
import { describeBadges } from "./describeBadges";

/** Shows the status of `application` in a footer's `Row`, and opens its detail. */
export function ApplicationLink({
  application,
}: {
  application: TrackedApplication;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      label={`${t("tracker.apply.open")}, ${describeBadges(application, t)}`}
      onPress={() =>
        navigation.navigate(
          "ApplicationDetail",
          { opportunityId: application.opportunity.id },
          { pop: true },
        )
      }
      style={styles.link}
    >
      <Row>
        <Text fill variant="labelBold">
          {t("tracker.apply.open")}
        </Text>
        <Icon name="chevron-forward" size={16} tone="accent" />
      </Row>
      <Row wrap gap="xs">
        <ApplicationBadges application={application} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flex: 1,
    justifyContent: "center",
    gap: spacing.xs,
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
});
