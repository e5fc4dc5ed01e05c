import { createContext, use, useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Modal, Platform, Pressable, ScrollView, StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, sizes, spacing, type Tone } from "../tokens";
import { IconTile, type IconName } from "./Icon";
import { Column } from "./Layout";
import { SheetPanel } from "./SheetPanel";
import { Text } from "./Text";

/** While true, the sheets below it stay closed. A sheet is a native window, which would open above the lock screen. */
export const SheetsHiddenContext = createContext(false);

export interface SheetProps {
  isVisible: boolean;
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Called by the backdrop, a drag on the handle and Android's back button. */
  onClose: () => void;
  /** Called once the sheet is gone. Open a system picker or another sheet here: iOS cannot present one earlier. */
  onDismissed?: () => void;
}

export function Sheet({
  isVisible,
  title,
  message,
  icon,
  tone,
  onClose,
  onDismissed,
  children,
}: SheetProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const wasVisible = useRef(isVisible);
  const isHidden = use(SheetsHiddenContext);

  useEffect(() => {
    // An input that kept its focus would reopen the keyboard when the sheet closes.
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);

  useEffect(() => {
    // Android's Modal has no onDismiss event.
    if (Platform.OS === "android" && wasVisible.current && !isVisible) onDismissed?.();
    wasVisible.current = isVisible;
  }, [isVisible, onDismissed]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      visible={isVisible && !isHidden}
      onRequestClose={onClose}
      onDismiss={isVisible ? undefined : onDismissed}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Pressable
          role="button"
          aria-label={t("common.close")}
          onPress={onClose}
          style={[styles.backdrop, { minHeight: insets.top + sizes.touchTarget }]}
        />
        <SheetPanel onClose={onClose}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: insets.bottom + spacing.screen },
            ]}
          >
            {icon && <IconTile name={icon} tone={tone} />}
            <Column gap="sm" style={styles.heading}>
              <Text variant="title" role="heading">
                {title}
              </Text>
              {message ? <Text tone="secondary">{message}</Text> : null}
            </Column>
            {children}
          </ScrollView>
        </SheetPanel>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, backgroundColor: colors.overlay },
  backdrop: { flexGrow: 1, outlineStyle: "solid", outlineWidth: 0 },
  content: { gap: 10, paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
  heading: { marginVertical: spacing.xs },
});
