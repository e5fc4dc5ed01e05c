import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { TextVariant } from "../tokens";
import { useIsLargeText } from "../useIsLargeText";
import { IconButton } from "./IconButton";
import { Column, Row } from "./Layout";
import { Text } from "./Text";

interface HeaderProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

function TitleRow({
  variant,
  title,
  subtitle,
  trailing,
}: HeaderProps & { variant: TextVariant }): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Row gap="sm" wrap={isLargeText}>
      <Column fill style={isLargeText && { minWidth: "60%" }}>
        <Text variant={variant} role="heading">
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

/** The large title of a tab. */
export function TabHeader(props: HeaderProps): ReactElement {
  return <TitleRow {...props} variant="display" />;
}

export function SectionTitle(props: HeaderProps): ReactElement {
  return <TitleRow {...props} variant="heading" />;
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
