import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, Platform, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, sizes, spacing, type Tone } from "../tokens";
import { IconTile, type IconName } from "./Icon";
import { Column } from "./Layout";
import { Text } from "./Text";

export interface SheetProps {
  isVisible: boolean;
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Called by the backdrop and Android's back button. */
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
      visible={isVisible}
      onRequestClose={onClose}
      onDismiss={onDismissed}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Pressable
          role="button"
          aria-label={t("common.close")}
          onPress={onClose}
          style={[styles.backdrop, { minHeight: insets.top + sizes.touchTarget }]}
        />
        <View style={styles.sheet}>
          <View style={styles.handle} />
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
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, backgroundColor: colors.overlay },
  backdrop: { flexGrow: 1, outlineStyle: "solid", outlineWidth: 0 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
  },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: radii.full,
    backgroundColor: colors.borderStrong,
  },
  content: { gap: 10, paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
  heading: { marginVertical: spacing.xs },
});
