import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Schemas } from "../../api/types";
import { colors, getTint, Gradient, Icon, radii, Text, type Tone } from "../../design-system";
import { OPPORTUNITY_TYPE_APPEARANCES } from "../appearances";

const HALO_WIDTH = 5;
const MAX_DISPLAYED_COUNT = 999;

interface HaloProps {
  tone: Tone;
  size: number;
  isSelected: boolean;
  children: ReactNode;
}

/** Padding and not a shadow, which Android's marker bitmap would clip. */
function Halo({ tone, size, isSelected, children }: HaloProps): ReactElement {
  const diameter = isSelected ? size + 2 * HALO_WIDTH : size;
  const backgroundColor = getTint(tone, isSelected ? 0.5 : 0.22);
  return (
    <View style={[styles.halo, { width: diameter, height: diameter, backgroundColor }]}>
      {children}
    </View>
  );
}

export function PinIcon({
  type,
  isSelected,
}: {
  type: Schemas["OpportunityType"];
  isSelected: boolean;
}): ReactElement {
  const { tone, icon } = OPPORTUNITY_TYPE_APPEARANCES[type];
  return (
    <Halo tone={tone} size={46} isSelected={isSelected}>
      <View style={[styles.disc, styles.outlined, { backgroundColor: colors[tone] }]}>
        <Icon name={icon} size={isSelected ? 22 : 17} tone="onAccent" />
      </View>
    </Halo>
  );
}

export function ClusterIcon({
  count,
  isSelected,
}: {
  count: number;
  isSelected: boolean;
}): ReactElement {
  return (
    <Halo tone="accent" size={50} isSelected={isSelected}>
      <Gradient name="accent" style={styles.disc}>
        <Text
          variant={count > MAX_DISPLAYED_COUNT ? "small" : "heading"}
          tone="onAccent"
          allowFontScaling={false}
        >
          {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
        </Text>
      </Gradient>
    </Halo>
  );
}

const styles = StyleSheet.create({
  halo: { padding: HALO_WIDTH, borderRadius: radii.full },
  disc: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: radii.full },
  outlined: { borderWidth: 2, borderColor: colors.onAccent },
});
