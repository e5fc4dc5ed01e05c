import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { InitialsAvatar, radii } from "../../design-system";
import type { PhotoReference } from "../../hooks/photos/queries";
import { PhotoThumbnail } from "./PhotoThumbnail";

interface PhotoAvatarProps {
  name: string | null;
  photo: PhotoReference | null;
  size?: number;
}

export function PhotoAvatar({ name, photo, size = 44 }: PhotoAvatarProps): ReactElement {
  return (
    <View style={[styles.circle, { width: size, height: size }]}>
      <InitialsAvatar name={name} size={size} />
      {photo && <PhotoThumbnail photo={photo} />}
    </View>
  );
}

const styles = StyleSheet.create({ circle: { overflow: "hidden", borderRadius: radii.full } });
