import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button, Card, IconTile, Row, Text, useIsLargeText } from "../../design-system";
import { useFormatters } from "../../i18n/useFormatters";
import type { QueuedWrite } from "../../offline/queuedWrite";
import { UnsentWriteActions } from "./UnsentWriteActions";

/** A write belongs to the first category whose `typePrefix` starts its `type`. */
const WRITE_CATEGORIES = [
  { typePrefix: "user.", name: "user", icon: "settings" },
  { typePrefix: "profile.", name: "profile", icon: "person" },
  { typePrefix: "profilePhoto.", name: "profilePhoto", icon: "person-circle" },
  { typePrefix: "favourite.", name: "favourite", icon: "heart" },
  { typePrefix: "application.", name: "application", icon: "paper-plane" },
  { typePrefix: "request.sendMessage", name: "message", icon: "chatbubble" },
  { typePrefix: "request.", name: "request", icon: "help-buoy" },
  { typePrefix: "photo.", name: "photo", icon: "image" },
  { typePrefix: "questionnaire.", name: "questionnaire", icon: "clipboard" },
] as const;
const FALLBACK_CATEGORY = { name: "other", icon: "create" } as const;

/** The payload fields, of any write type, that let the user recognise the write. */
const summarySchema = z.object({
  opportunity: z.object({ titleFr: z.string(), titleEn: z.string() }).optional(),
  changes: z.object({ note: z.string().nullish() }).optional(),
  description: z.string().optional(),
  body: z.string().optional(),
  requestId: z.string().optional(),
});

interface UnsentWriteCardProps {
  write: QueuedWrite;
  onOpenRequest: (requestId: string) => void;
}

export function UnsentWriteCard({ write, onOpenRequest }: UnsentWriteCardProps): ReactElement {
  const { t } = useTranslation();
  const { pickText } = useFormatters();
  const isLargeText = useIsLargeText();
  const category =
    WRITE_CATEGORIES.find(({ typePrefix }) => write.type.startsWith(typePrefix)) ??
    FALLBACK_CATEGORY;
  const { opportunity, changes, description, body, requestId } =
    summarySchema.safeParse(write.payload).data ?? {};
  const typedText = changes?.note ?? description ?? body;
  return (
    <Card>
      <Row gap="md">
        {!isLargeText && <IconTile name={category.icon} tone="info" size={40} />}
        <Text fill variant="heading">
          {t(`sync.categories.${category.name}`)}
        </Text>
      </Row>
      {opportunity && <Text>{pickText(opportunity.titleFr, opportunity.titleEn)}</Text>}
      {typedText ? (
        <Text selectable tone="secondary">
          {typedText}
        </Text>
      ) : null}
      <UnsentWriteActions write={write} />
      {requestId !== undefined && (
        <Button
          variant="text"
          label={t("sync.openRequest")}
          onPress={() => onOpenRequest(requestId)}
        />
      )}
    </Card>
  );
}
