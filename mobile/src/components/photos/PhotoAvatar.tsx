import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { InitialsAvatar, radii } from "../../design-system";

interface PhotoAvatarProps {
  name: string | null;
  size?: number;
  /** The thumbnail, which covers the initials once it has loaded. */
  children: ReactNode;
}

export function PhotoAvatar({ name, size = 44, children }: PhotoAvatarProps): ReactElement {
  return (
    <View style={[styles.circle, { width: size, height: size }]}>
      <InitialsAvatar name={name} size={size} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ circle: { overflow: "hidden", borderRadius: radii.full } });
