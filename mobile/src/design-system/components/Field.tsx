import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "../tokens";
import { useAnnouncement } from "../useAnnouncement";
import { LineIcon } from "./Icon";
import { Column, Row } from "./Layout";
import { Text } from "./Text";

export interface FieldProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  /** Shown at the end of the label line, such as "3 of 15". */
  counter?: string;
  hint?: string;
  error?: string;
}

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row gap="xs" align="flex-start" role="alert">
      <LineIcon variant="caption" name="alert-circle" size={17} tone="danger" />
      <Text variant="caption" tone="danger" fill>
        {message}
      </Text>
    </Row>
  );
}

/** Puts a label above any input, and its error or hint below. */
export function Field({
  label,
  isLabelHidden = false,
  counter,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap="sm">
      {!isLabelHidden && (
        <Row gap="sm">
          <Text variant="captionMedium" tone="secondary" fill>
            {label}
          </Text>
          {counter ? (
            <Text variant="caption" tone="secondary">
              {counter}
            </Text>
          ) : null}
        </Row>
      )}
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" tone="tertiary">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export const inputStyles = StyleSheet.create({
  frame: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: sizes.input,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
});
