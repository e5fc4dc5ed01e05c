import { useEffect, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { hideToast, useToastStore } from "../toastStore";
import { colors, getTint, radii, sizes, spacing } from "../tokens";
import { useAnnouncement } from "../useAnnouncement";
import { useIsLargeText } from "../useIsLargeText";
import { FadeInView } from "./FadeInView";
import { Icon } from "./Icon";
import { Column, Row } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const DURATION_MS = 4000;
const EXTENDED_DURATION_MS = 8000;
const TAB_BAR_OFFSET = 84;

const APPEARANCES = {
  success: { icon: "checkmark-circle", tone: "success" },
  error: { icon: "alert-circle", tone: "danger" },
  info: { icon: "information-circle", tone: "info" },
} as const;

export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();
  const footerHeight = useToastStore((state) => state.footer?.height ?? 0);
  const isLargeText = useIsLargeText();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      hideToast,
      toast.action || toast.kind === "error" ? EXTENDED_DURATION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action, kind = "success" } = toast;
  const { icon, tone } = APPEARANCES[kind];
  const bottom = Math.max(insets.bottom + TAB_BAR_OFFSET, footerHeight + spacing.md);

  function runAction(): void {
    hideToast();
    action?.onPress();
  }

  const actionButton = action && (
    <Touchable label={action.label} onPress={runAction} style={styles.action}>
      <Text variant="labelBold" tone="accent">
        {action.label}
      </Text>
    </Touchable>
  );

  return (
    <KeyboardStickyView
      testID="toast"
      offset={{ opened: insets.bottom }}
      style={[styles.host, { bottom, pointerEvents: action ? "auto" : "none" }]}
    >
      <FadeInView key={message}>
        <Row role="alert" gap="md" style={[styles.toast, { borderColor: getTint(tone, 0.45) }]}>
          <Icon name={icon} tone={tone} size={22} />
          <Column fill style={styles.message}>
            <Text variant="label">{message}</Text>
            {isLargeText && actionButton}
          </Column>
          {!isLargeText && actionButton}
        </Row>
      </FadeInView>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  host: { position: "absolute", left: spacing.lg, right: spacing.lg },
  toast: {
    minHeight: sizes.input,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    borderWidth: 1,
    backgroundColor: colors.raised,
    boxShadow: `0 8px 24px ${colors.overlay}`,
  },
  message: { paddingVertical: spacing.md },
  action: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: "center" },
});
