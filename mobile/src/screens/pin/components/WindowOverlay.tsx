import type { ReactElement, ReactNode } from "react";
import { Modal, Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

interface WindowOverlayProps {
  label: string;
  /** Called by Android's back button. */
  onBack: () => void;
  children: ReactNode;
}

/** Covers the whole window, open sheets included, without unmounting anything beneath. */
export function WindowOverlay({ label, onBack, children }: WindowOverlayProps): ReactElement {
  // iOS does not present a Modal while a sibling Modal is open.
  if (Platform.OS === "ios") return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      visible
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onBack}
    >
      {children}
    </Modal>
  );
}
