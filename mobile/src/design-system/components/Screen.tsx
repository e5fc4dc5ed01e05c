import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { NavigationContext, useFocusEffect } from "@react-navigation/native";
import { use, useCallback, useState, type ReactElement, type ReactNode, type Ref } from "react";
import { StyleSheet, View } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { registerFooter } from "../toastStore";
import { colors, spacing } from "../tokens";
import { usePullToRefresh } from "../usePullToRefresh";
import { Gradient } from "./Gradient";

/** Keeps an error line or a row of suggestions visible under the focused input. */
const FOCUSED_INPUT_MARGIN = 72;

interface ScreenProps {
  /** Fixed above the content, with the screen's padding. */
  header?: ReactNode;
  /** Fixed below the content and kept above the keyboard; holds the main action. */
  footer?: ReactNode;
  /** Drawn edge to edge behind the header and content. */
  backdrop?: ReactNode;
  children: ReactNode;
}

/** Returns 0 inside a tab, where the tab bar covers the bottom inset. */
function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
}

function ScreenFrame({ header, backdrop, children }: Omit<ScreenProps, "footer">): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Gradient name="background" style={styles.frame}>
      {backdrop}
      <View style={[styles.header, { paddingTop: insets.top + spacing.md }]}>{header}</View>
      {children}
    </Gradient>
  );
}

/** Keeps toasts above the footer while its screen is focused. */
function FooterRegistration({ height }: { height: number }): null {
  useFocusEffect(useCallback(() => registerFooter(height), [height]));
  return null;
}

function Footer({ children }: { children: ReactNode }): ReactElement {
  const [height, setHeight] = useState(0);
  const isInNavigator = use(NavigationContext) !== undefined;
  return (
    <View
      testID="screen-footer"
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[styles.footer, { paddingBottom: useBottomInset() + spacing.md }]}
    >
      {children}
      {isInNavigator && <FooterRegistration height={height} />}
    </View>
  );
}

/** For content that manages its own scrolling and padding: a `List`, a map or a thread. */
export function Screen({ footer, children, ...frameProps }: ScreenProps): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.frame}
    >
      <ScreenFrame {...frameProps}>
        <View style={[styles.fill, !footer && { paddingBottom: bottomInset }]}>{children}</View>
        {footer ? <Footer>{footer}</Footer> : null}
      </ScreenFrame>
    </KeyboardAvoidingView>
  );
}

interface ScrollScreenProps extends ScreenProps {
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** For forms and details: pads and spaces its children, and keeps the focused input above the keyboard and footer. */
export function ScrollScreen({
  footer,
  children,
  onRefresh,
  scrollRef,
  ...frameProps
}: ScrollScreenProps): ReactElement {
  const bottomInset = useBottomInset();
  const refreshControl = usePullToRefresh(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <ScreenFrame {...frameProps}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        tabIndex={0}
        bottomOffset={footerHeight + FOCUSED_INPUT_MARGIN}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        style={styles.fill}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: spacing.xl + (footer ? 0 : bottomInset) },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <Footer>{footer}</Footer>
        </KeyboardStickyView>
      ) : null}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden", backgroundColor: colors.background },
  fill: { flex: 1 },
  header: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.footer,
  },
});
