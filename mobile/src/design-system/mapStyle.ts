import { colors } from "./tokens";

export const mapColors = {
  water: colors.background,
  land: colors.raised,
  road: "#2C4675",
  boundary: colors.illustrationStroke,
} as const;

/** In Google Maps' JSON styling format. Apple Maps has no styling and uses its own dark theme. */
export const darkMapStyle = [
  { elementType: "geometry", stylers: [{ color: mapColors.land }] },
  { elementType: "labels.icon", stylers: [{ visibility: "off" }] },
  { elementType: "labels.text.fill", stylers: [{ color: colors.secondary }] },
  { elementType: "labels.text.stroke", stylers: [{ color: colors.background }] },
  {
    featureType: "administrative",
    elementType: "geometry.stroke",
    stylers: [{ color: mapColors.boundary }],
  },
  {
    featureType: "administrative.country",
    elementType: "geometry.stroke",
    stylers: [{ color: colors.info }],
  },
  { featureType: "road", elementType: "geometry", stylers: [{ color: mapColors.road }] },
  { featureType: "transit", stylers: [{ visibility: "off" }] },
  { featureType: "water", elementType: "geometry", stylers: [{ color: mapColors.water }] },
];
