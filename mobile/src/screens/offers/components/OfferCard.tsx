import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Schemas } from "../../../api/types";
import { OPPORTUNITY_TYPE_APPEARANCES } from "../../../components/appearances";
import { useDeadlineLabel } from "../../../components/opportunities/useDeadlineLabel";
import {
  Card,
  Column,
  Divider,
  IconButton,
  IconLabel,
  IconTile,
  Row,
  spacing,
  Text,
  Touchable,
} from "../../../design-system";
import { useFormatters } from "../../../i18n/useFormatters";
import { OfferStatusBadge } from "./OfferStatusBadge";

interface OfferCardProps {
  offer: Schemas["ManagedOpportunitySummary"];
  onOpenActions: () => void;
}

export function OfferCard({ offer, onOpenActions }: OfferCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pickText } = useFormatters();
  const deadline = useDeadlineLabel(offer);
  const { icon, tone } = OPPORTUNITY_TYPE_APPEARANCES[offer.type];
  const title = pickText(offer.titleFr, offer.titleEn);
  const subtitle =
    [offer.organiser, offer.town].filter(Boolean).join(" · ") ||
    t(`enums.opportunityType.${offer.type}`);
  const favouriteLabel = t("offers.favouriteCount", { count: offer.favouriteCount });
  const applicationLabel = t("offers.applicationCount", { count: offer.applicationCount });

  return (
    <View>
      <Touchable
        label={[
          title,
          subtitle,
          t(`offers.status.${offer.status}`),
          favouriteLabel,
          applicationLabel,
        ].join(", ")}
        onPress={() => navigation.navigate("OfferForm", { opportunityId: offer.id, mode: "edit" })}
      >
        <Card>
          <Row gap="md" align="flex-start" style={styles.heading}>
            <IconTile name={icon} tone={tone} />
            <Column fill>
              <Text variant="heading">{title}</Text>
              <Text variant="caption" tone="secondary">
                {subtitle}
              </Text>
            </Column>
          </Row>
          <Row wrap gap="sm">
            <OfferStatusBadge status={offer.status} />
            {deadline && <IconLabel icon="time-outline" {...deadline} />}
          </Row>
          {offer.status !== "draft" && (
            <>
              <Divider />
              <Row wrap gap="md">
                <IconLabel icon="heart-outline" label={favouriteLabel} />
                <IconLabel icon="paper-plane-outline" label={applicationLabel} />
              </Row>
            </>
          )}
        </Card>
      </Touchable>
      <View style={styles.actions}>
        <IconButton
          variant="plain"
          icon="ellipsis-vertical"
          tone="secondary"
          label={t("offers.actions", { title })}
          onPress={onOpenActions}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingRight: spacing.xl },
  actions: { position: "absolute", top: spacing.sm, right: 0 },
});
