import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking, StyleSheet } from "react-native";
import type { Schemas } from "../../api/types";
import {
  Icon,
  ListGroup,
  ListRow,
  Row,
  showToast,
  spacing,
  Text,
  Touchable,
  useIsLargeText,
  type IconName,
} from "../../design-system";
import { formatIdentifier } from "../../domain/phoneNumber";
import { useFormatters } from "../../i18n/useFormatters";

interface ContactListProps {
  opportunity: Pick<
    Schemas["OpportunityDetail"],
    "contactPhone" | "contactEmail" | "contactUrl" | "titleFr" | "titleEn"
  >;
  /** Called once the dialler, the mail app or the browser has opened. */
  onOpen?: () => void;
}

interface ContactRowProps extends Pick<ContactListProps, "onOpen"> {
  icon: IconName;
  label: string;
  value: string;
  url: string;
}

function ContactRow({ icon, label, value, url, onOpen }: ContactRowProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  function openContact(): void {
    Linking.openURL(url).then(
      () => onOpen?.(),
      () => showToast({ kind: "error", message: t("opportunities.contact.failed", { value }) }),
    );
  }

  if (!isLargeText) return <ListRow icon={icon} label={label} hint={value} onPress={openContact} />;
  // `value` has no line break opportunity, so it gets the full width.
  return (
    <Touchable label={`${label}, ${value}`} onPress={openContact} style={styles.stackedRow}>
      <Row gap="md">
        <Icon name={icon} tone="accent" />
        <Text variant="bodyMedium" fill>
          {label}
        </Text>
        <Icon name="chevron-forward" size={18} tone="tertiary" />
      </Row>
      <Text variant="small" tone="secondary">
        {value}
      </Text>
    </Touchable>
  );
}

/** Renders nothing when `opportunity` has no contact. */
export function ContactList({ opportunity, onOpen }: ContactListProps): ReactElement | null {
  const { t } = useTranslation();
  const { pickText } = useFormatters();
  const { contactPhone, contactEmail, contactUrl, titleFr, titleEn } = opportunity;
  if (!contactPhone && !contactEmail && !contactUrl) return null;

  const subject = t("opportunities.contact.emailSubject", { title: pickText(titleFr, titleEn) });
  return (
    <ListGroup>
      {contactPhone ? (
        <ContactRow
          icon="call-outline"
          label={t("opportunities.contact.phone")}
          value={formatIdentifier(contactPhone)}
          url={`tel:${contactPhone}`}
          onOpen={onOpen}
        />
      ) : null}
      {contactEmail ? (
        <ContactRow
          icon="mail-outline"
          label={t("opportunities.contact.email")}
          value={contactEmail}
          url={`mailto:${encodeURI(contactEmail)}?subject=${encodeURIComponent(subject)}`}
          onOpen={onOpen}
        />
      ) : null}
      {contactUrl ? (
        <ContactRow
          icon="globe-outline"
          label={t("opportunities.contact.url")}
          value={contactUrl}
          url={contactUrl}
          onOpen={onOpen}
        />
      ) : null}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ stackedRow: { gap: spacing.xs, paddingVertical: spacing.md } });
