import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Card, Column, IconTile, Row, Text } from "../../design-system";
import { useFormatters } from "../../i18n/useFormatters";
import type { QueuedWrite } from "../../offline/queuedWrite";
import { UnsentWriteActions } from "./UnsentWriteActions";

/** `name` is the part of a write's `type` before the dot. */
const WRITE_CATEGORIES = [
  { name: "user", icon: "settings" },
  { name: "profile", icon: "person" },
  { name: "profilePhoto", icon: "person-circle" },
  { name: "favourite", icon: "heart" },
  { name: "application", icon: "paper-plane" },
  { name: "request", icon: "help-buoy" },
  { name: "message", icon: "chatbubble" },
  { name: "photo", icon: "image" },
  { name: "questionnaire", icon: "clipboard" },
] as const;
const FALLBACK_CATEGORY = { name: "other", icon: "create" } as const;

/** The payload fields, of any write type, that let the user recognise the write. */
const summarySchema = z.object({
  opportunity: z.object({ titleFr: z.string(), titleEn: z.string() }).optional(),
  changes: z.object({ note: z.string().nullish() }).optional(),
  description: z.string().optional(),
  body: z.string().optional(),
});

export function UnsentWriteCard({ write }: { write: QueuedWrite }): ReactElement {
  const { t } = useTranslation();
  const { pickText } = useFormatters();
  const category =
    WRITE_CATEGORIES.find(({ name }) => write.type.startsWith(`${name}.`)) ?? FALLBACK_CATEGORY;
  const { opportunity, changes, description, body } =
    summarySchema.safeParse(write.payload).data ?? {};
  const typedText = changes?.note ?? description ?? body;
  return (
    <Card>
      <Row gap="md">
        <IconTile name={category.icon} tone="info" size={40} />
        <Column fill>
          <Text variant="heading">{t(`sync.categories.${category.name}`)}</Text>
          {opportunity && (
            <Text variant="caption" tone="secondary">
              {pickText(opportunity.titleFr, opportunity.titleEn)}
            </Text>
          )}
        </Column>
      </Row>
      {typedText ? (
        <Text selectable tone="secondary">
          {typedText}
        </Text>
      ) : null}
      <UnsentWriteActions write={write} />
    </Card>
  );
}
