import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  colors,
  Column,
  Icon,
  Logo,
  radii,
  Row,
  Text,
  Touchable,
  useIsShortWindow,
} from "../../../design-system";
import { useAnnouncement } from "../../../design-system/useAnnouncement";
import { PIN_LENGTH } from "../../../store/pinStorage";

const DIGIT_ROWS = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"],
];

interface PinPadProps {
  title: string;
  message: string;
  /** Replaces `message` until the next digit. */
  error?: string;
  /** Ignores key presses, without dimming the keys. */
  isBusy: boolean;
  /** The pad is empty again when this is called. */
  onComplete: (pin: string) => void;
}

/** Has its own keys, because a third-party keyboard can record input. */
export function PinPad({ title, message, error, isBusy, onComplete }: PinPadProps): ReactElement {
  const { t } = useTranslation();
  const [digits, setDigits] = useState("");
  const isCompact = useIsShortWindow();
  const keyStyle = [styles.key, isCompact && styles.compactKey];
  const visibleError = digits === "" ? error : undefined;
  useAnnouncement(visibleError);

  function appendDigit(digit: string): void {
    if (isBusy) return;
    const nextDigits = digits + digit;
    const isComplete = nextDigits.length === PIN_LENGTH;
    setDigits(isComplete ? "" : nextDigits);
    if (isComplete) onComplete(nextDigits);
  }

  function renderDigitKey(digit: string): ReactElement {
    return (
      <Touchable
        key={digit}
        label={digit}
        onPress={() => appendDigit(digit)}
        style={[keyStyle, styles.digitKey]}
      >
        <Text variant="display">{digit}</Text>
      </Touchable>
    );
  }

  return (
    <Column gap="lg" align="center" style={styles.grow}>
      {/* The prompt takes the spare height, so the keys stay still when its text changes length. */}
      <Column gap={isCompact ? "lg" : "xl"} align="center" justify="center" style={styles.grow}>
        {!isCompact && <Logo size={56} />}
        <Column gap="xs">
          <Text variant="title" role="heading" align="center">
            {title}
          </Text>
          <Text tone={visibleError ? "danger" : "secondary"} align="center">
            {visibleError ?? message}
          </Text>
        </Column>
        <Row
          gap="lg"
          accessible
          role="img"
          aria-live="polite"
          aria-label={t("pin.pad.progress", { count: digits.length, length: PIN_LENGTH })}
        >
          {Array.from({ length: PIN_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.dot,
                visibleError ? styles.invalidDot : null,
                (isBusy || index < digits.length) && styles.filledDot,
              ]}
            />
          ))}
        </Row>
      </Column>
      <Column gap={isCompact ? "sm" : "md"} style={styles.keys}>
        {DIGIT_ROWS.map((row) => (
          <Row key={row.join("")} gap="md">
            {row.map(renderDigitKey)}
          </Row>
        ))}
        <Row gap="md">
          <View style={keyStyle} />
          {renderDigitKey("0")}
          <Touchable
            label={t("pin.pad.erase")}
            disabled={digits === ""}
            onPress={() => setDigits(digits.slice(0, -1))}
            style={keyStyle}
          >
            <Icon name="backspace-outline" size={28} />
          </Touchable>
        </Row>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  dot: {
    width: 16,
    height: 16,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.tertiary,
  },
  invalidDot: { borderColor: colors.danger },
  filledDot: { borderColor: colors.accent, backgroundColor: colors.accent },
  keys: { width: "100%", maxWidth: 300 },
  key: {
    flex: 1,
    minHeight: 68,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  compactKey: { minHeight: 54 },
  digitKey: {
    borderColor: colors.border,
    borderTopColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
});
