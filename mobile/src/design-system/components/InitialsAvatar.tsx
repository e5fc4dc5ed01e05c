import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { getTint, radii } from "../tokens";
import { Icon } from "./Icon";
import { Text } from "./Text";

function getInitials(name: string): string {
  return name
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map((word) => Array.from(word)[0])
    .join("")
    .toUpperCase();
}

/** Shows a person icon when `name` is null. */
export function InitialsAvatar({
  name,
  size = 44,
}: {
  name: string | null;
  size?: number;
}): ReactElement {
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      {name ? (
        <Text
          variant="title"
          tone="accent"
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {getInitials(name)}
        </Text>
      ) : (
        <Icon name="person-outline" size={size * 0.45} tone="secondary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: getTint("accent", 0.4),
    backgroundColor: getTint("accent", 0.14),
  },
});
