import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View, type DimensionValue } from "react-native";
import { colors, radii } from "../tokens";
import { Card } from "./Card";
import { Column, Row } from "./Layout";

export function SkeletonBlock({
  width = "100%",
  height = 14,
}: {
  width?: DimensionValue;
  height?: number;
}): ReactElement {
  return (
    <View style={{ width, height, borderRadius: radii.input, backgroundColor: colors.border }} />
  );
}

/** The loading state of a list of cards. */
export function SkeletonCards({ count = 3 }: { count?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="md" accessible role="progressbar" aria-label={t("common.loading")}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row gap="md" align="flex-start">
            <SkeletonBlock width={46} height={46} />
            <Column gap="sm" fill>
              <SkeletonBlock width="30%" height={11} />
              <SkeletonBlock width="85%" height={16} />
              <SkeletonBlock width="55%" height={11} />
            </Column>
          </Row>
          <Row gap="sm">
            <SkeletonBlock width={96} height={24} />
            <SkeletonBlock width={80} height={24} />
          </Row>
        </Card>
      ))}
    </Column>
  );
}
