import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

interface PhotoImageProps {
  uri: string;
  /** Decodes every pixel; by default the image is decoded at the size of its view, which blurs a zoom. */
  isZoomable?: boolean;
}

/** Fills its parent, which carries the accessibility label. */
export function PhotoImage({ uri, isZoomable = false }: PhotoImageProps): ReactElement {
  return (
    <View aria-hidden style={styles.frame}>
      <Image
        testID="photo-image"
        source={{ uri }}
        cachePolicy="none"
        allowDownscaling={!isZoomable}
        style={styles.image}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: "absolute", inset: 0, pointerEvents: "none" },
  image: { flex: 1 },
});
