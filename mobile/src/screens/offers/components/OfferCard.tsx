import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Schemas } from "../../../api/types";
import { OPPORTUNITY_TYPE_APPEARANCES } from "../../../components/appearances";
import { useDeadlineLabel } from "../../../components/opportunities/useDeadlineLabel";
import {
  Badge,
  Card,
  Column,
  Divider,
  IconButton,
  IconLabel,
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
  const typeLabel = t(`enums.opportunityType.${offer.type}`);
  const subtitle = [offer.organiser, offer.town].filter(Boolean).join(" · ");
  const favouriteLabel = t("offers.favouriteCount", { count: offer.favouriteCount });
  const applicationLabel = t("offers.applicationCount", { count: offer.applicationCount });
  const accessibilityLabelParts = [
    title,
    typeLabel,
    subtitle,
    deadline?.label,
    t(`offers.status.${offer.status}`),
    favouriteLabel,
    applicationLabel,
  ];

  return (
    <View>
      <Touchable
        label={accessibilityLabelParts.filter(Boolean).join(", ")}
        onPress={() => navigation.navigate("OfferForm", { opportunityId: offer.id, mode: "edit" })}
      >
        <Card>
          <Row wrap gap="sm" style={styles.badges}>
            <OfferStatusBadge status={offer.status} />
            <Badge icon={icon} tone={tone} label={typeLabel} />
          </Row>
          <Column>
            <Text variant="heading">{title}</Text>
            {subtitle ? (
              <Text variant="caption" tone="secondary">
                {subtitle}
              </Text>
            ) : null}
          </Column>
          <Divider />
          <Row wrap gap="sm" justify="space-between">
            {deadline && <IconLabel icon="time-outline" {...deadline} />}
            {offer.status !== "draft" && (
              <Row wrap gap="md">
                <IconLabel icon="heart-outline" label={String(offer.favouriteCount)} />
                <IconLabel icon="paper-plane-outline" label={applicationLabel} />
              </Row>
            )}
          </Row>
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
  badges: { paddingRight: spacing.xl },
  actions: { position: "absolute", top: spacing.sm, right: 0 },
});
