import { useEffect } from "react";
import { Pressable, View } from "react-native";

/** Shows exactly its target. Tests fire `press` and `loadError` on the view, and `dragEnd` on a marker. */
function FakeMapView({ targetBounds, markers, onVisibleBoundsChange }) {
  useEffect(() => onVisibleBoundsChange(targetBounds), [onVisibleBoundsChange, targetBounds]);
  return (
    <View testID="map" targetBounds={targetBounds}>
      {markers.map(({ key, label, content, onPress, onDragEnd }) => (
        <Pressable
          key={key}
          role="button"
          aria-label={label}
          onPress={onPress}
          onDragEnd={onDragEnd}
        >
          {content}
        </Pressable>
      ))}
    </View>
  );
}

export function createFakeMapAdapter() {
  return { isSupported: jest.fn(() => true), MapView: FakeMapView };
}
