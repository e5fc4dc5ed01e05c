import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { G, Polygon, Svg } from "react-native-svg";
import { OPPORTUNITY_TYPE_APPEARANCES } from "../../../components/appearances";
import { colors, getTint, Icon, radii } from "../../../design-system";
import { REGION_OUTLINES } from "../../../domain/regionOutlines";

/** In degrees. */
const BOUNDS = { west: 8.3, north: 13.2, width: 8.1, height: 11.7 };

const PINS = [
  { type: "job", longitude: 14.3, latitude: 10.7 },
  { type: "internship", longitude: 13.5, latitude: 8.6 },
  { type: "entrepreneurship", longitude: 10.5, latitude: 5.9 },
  { type: "job", longitude: 9.8, latitude: 4.05 },
  { type: "training", longitude: 12.1, latitude: 3.8 },
  { type: "entrepreneurship", longitude: 14.4, latitude: 4.2 },
] as const;

/** A decorative map that scales to the space that the screen has left. */
export function WelcomeMap(): ReactElement {
  const [pixelsPerDegree, setPixelsPerDegree] = useState(0);
  const pinSize = pixelsPerDegree * 1.05;
  return (
    <View
      aria-hidden
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) =>
        setPixelsPerDegree(Math.min(layout.height / BOUNDS.height, layout.width / BOUNDS.width))
      }
    >
      {pixelsPerDegree > 0 && (
        <View style={styles.map}>
          <Svg
            width={BOUNDS.width * pixelsPerDegree}
            height={BOUNDS.height * pixelsPerDegree}
            viewBox={`${BOUNDS.west} ${-BOUNDS.north} ${BOUNDS.width} ${BOUNDS.height}`}
          >
            <G
              transform="scale(1 -1)"
              fill={getTint("info", 0.12)}
              stroke={getTint("info", 0.45)}
              strokeWidth={0.03}
              strokeLinejoin="round"
            >
              {Object.entries(REGION_OUTLINES).map(([region, points]) => (
                <Polygon key={region} points={points} />
              ))}
            </G>
          </Svg>
          {PINS.map(({ type, longitude, latitude }) => {
            const { tone, icon } = OPPORTUNITY_TYPE_APPEARANCES[type];
            const left = (longitude - BOUNDS.west) * pixelsPerDegree - pinSize / 2;
            const top = (BOUNDS.north - latitude) * pixelsPerDegree - pinSize / 2;
            return (
              <View
                key={latitude}
                style={[
                  styles.pin,
                  {
                    left,
                    top,
                    width: pinSize,
                    height: pinSize,
                    backgroundColor: colors[tone],
                    boxShadow: `0 0 0 5px ${getTint(tone, 0.22)}`,
                  },
                ]}
              >
                <Icon name={icon} size={pinSize * 0.52} tone="onAccent" />
              </View>
            );
          })}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: "center", justifyContent: "center", minHeight: 120 },
  map: { position: "absolute" },
  pin: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
  },
});
