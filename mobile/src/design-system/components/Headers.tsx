import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "./IconButton";
import { Column, Row } from "./Layout";
import { Text } from "./Text";

interface HeaderProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

/** The large title of a tab. */
export function TabHeader({ title, subtitle, trailing }: HeaderProps): ReactElement {
  return (
    <Row gap="sm">
      <Column fill>
        <Text variant="display" role="heading">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="secondary">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing}
    </Row>
  );
}

export function SectionTitle({ title, subtitle, trailing }: HeaderProps): ReactElement {
  return (
    <Row gap="sm">
      <Column fill>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="secondary">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing}
    </Row>
  );
}

interface StackHeaderProps {
  title?: string;
  /** Rendered in place of `title`, such as a `StepProgress`. */
  children?: ReactNode;
  trailing?: ReactNode;
  backKind?: "back" | "close";
  /** Defaults to going back in the stack. */
  onBack?: () => void;
}

export function StackHeader({
  title,
  children,
  trailing,
  backKind = "back",
  onBack,
}: StackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="md">
      <IconButton
        icon={backKind === "back" ? "chevron-back" : "close"}
        label={t(`common.${backKind}`)}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <Column fill>
        {title ? (
          <Text variant="title" role="heading" style={{ fontSize: 20, lineHeight: 25 }}>
            {title}
          </Text>
        ) : (
          children
        )}
      </Column>
      {trailing}
    </Row>
  );
}
