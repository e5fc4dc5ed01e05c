import type { ReactElement } from "react";
import { Column, Icon, Row, Text, type Tone } from "../../../design-system";

const DATA_CATEGORIES = [
  { name: "profile", icon: "person-outline" },
  { name: "applications", icon: "briefcase-outline" },
  { name: "questionnaires", icon: "clipboard-outline" },
  { name: "requests", icon: "chatbubbles-outline" },
  { name: "accessLog", icon: "eye-outline" },
] as const;

interface DataCategoryListProps {
  tone: Tone;
  getLabel: (name: (typeof DATA_CATEGORIES)[number]["name"]) => string;
}

/** The kinds of data that the server holds about a beneficiary. */
export function DataCategoryList({ tone, getLabel }: DataCategoryListProps): ReactElement {
  return (
    <Column gap="md" role="list">
      {DATA_CATEGORIES.map(({ name, icon }) => (
        <Row key={name} gap="md" align="flex-start" role="listitem">
          <Icon name={icon} tone={tone} />
          <Text fill>{getLabel(name)}</Text>
        </Row>
      ))}
    </Column>
  );
}
