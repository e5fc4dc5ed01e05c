import type { TextStyle } from "react-native";

export const colors = {
  background: "#0A1628",
  sheet: "#132240",
  raised: "#16294D",
  footer: "#060919",
  overlay: "rgba(2, 4, 12, 0.72)",
  transparent: "transparent",
  surface: "rgba(255, 255, 255, 0.06)",
  surfaceStrong: "rgba(255, 255, 255, 0.16)",
  border: "rgba(255, 255, 255, 0.11)",
  borderStrong: "rgba(255, 255, 255, 0.2)",
  primary: "#FFFFFF",
  secondary: "#B4C3D8",
  tertiary: "#8FA3BC",
  accent: "#FFD700",
  accentEnd: "#FF8A3D",
  onAccent: "#0A1020",
  success: "#4ADE9B",
  warning: "#FFA866",
  danger: "#FF8595",
  info: "#7DB9FF",
  violet: "#C0A8FF",
  teal: "#4FD1C5",
  illustrationFill: "#22375F",
  illustrationStroke: "#4A6FA8",
  illustrationDetail: "#6B7FA3",
} as const;

/** A colour that text, an icon or a badge can take. */
export type Tone =
  | "primary"
  | "secondary"
  | "tertiary"
  | "accent"
  | "onAccent"
  | "success"
  | "warning"
  | "danger"
  | "info"
  | "violet"
  | "teal";

/** Returns the colour of `tone` at `opacity`, from 0 to 1. */
export function getTint(tone: Tone, opacity: number = 0.15): string {
  return (
    colors[tone] +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, "0")
  );
}

export const gradients = {
  background: ["#06205A", "#0A1628", "#0A0A1E"],
  surface: ["rgba(255, 255, 255, 0.085)", "rgba(255, 255, 255, 0.035)"],
  highlight: ["rgba(255, 215, 0, 0.13)", "rgba(255, 255, 255, 0.035)"],
  accent: [colors.accent, colors.accentEnd],
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 } as const;
export type Spacing = keyof typeof spacing;

export const radii = { input: 14, button: 16, card: 20, sheet: 28, full: 999 } as const;

export const sizes = { button: 56, input: 54, chip: 38, touchTarget: 44 } as const;

export const typography = {
  hero: { fontFamily: "SpaceGrotesk_700Bold", fontSize: 32, lineHeight: 38 },
  display: { fontFamily: "SpaceGrotesk_700Bold", fontSize: 28, lineHeight: 34 },
  title: { fontFamily: "SpaceGrotesk_700Bold", fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: "SpaceGrotesk_600SemiBold", fontSize: 17, lineHeight: 22 },
  body: { fontFamily: "Inter_400Regular", fontSize: 15, lineHeight: 22 },
  bodyMedium: { fontFamily: "Inter_500Medium", fontSize: 15, lineHeight: 22 },
  bodyBold: { fontFamily: "Inter_700Bold", fontSize: 15, lineHeight: 22 },
  label: { fontFamily: "Inter_500Medium", fontSize: 14, lineHeight: 18 },
  labelBold: { fontFamily: "Inter_700Bold", fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: "Inter_400Regular", fontSize: 13, lineHeight: 18 },
  captionMedium: { fontFamily: "Inter_500Medium", fontSize: 13, lineHeight: 18 },
  small: { fontFamily: "Inter_500Medium", fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;
