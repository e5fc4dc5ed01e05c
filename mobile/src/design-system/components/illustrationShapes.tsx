import type { ReactElement } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";
import { colors } from "../tokens";

const front = {
  fill: colors.illustrationFill,
  stroke: colors.illustrationStroke,
  strokeWidth: 1.5,
  strokeLinejoin: "round",
} as const;
const back = { ...front, fill: colors.raised, strokeOpacity: 0.6 };
const detail = {
  fill: "none",
  stroke: colors.illustrationDetail,
  strokeWidth: 7,
  strokeLinecap: "round",
  strokeLinejoin: "round",
} as const;
const solid = { fill: colors.illustrationStroke };

/** Drawn in a 220 × 190 view box; the badge covers the area around (160, 134). */
export const ILLUSTRATION_SHAPES = {
  cards: (
    <G>
      <Rect {...back} x={36} y={44} width={124} height={72} rx={14} transform="rotate(-8 98 80)" />
      <Rect {...front} x={44} y={66} width={136} height={76} rx={14} />
      <Rect {...solid} x={57} y={79} width={28} height={28} rx={9} />
      <Path {...detail} d="M96 86h56M96 100h34M60 125h50" />
    </G>
  ),
  chat: (
    <G>
      <Path
        {...back}
        d="M96 38h72a14 14 0 0 1 14 14v56l-18-14H96a14 14 0 0 1-14-14V52a14 14 0 0 1 14-14z"
      />
      <Path
        {...front}
        d="M54 70h88a14 14 0 0 1 14 14v38a14 14 0 0 1-14 14H62l-22 16V84a14 14 0 0 1 14-14z"
      />
      <Path {...detail} d="M60 94h72M60 111h46" />
    </G>
  ),
  document: (
    <G>
      <Rect {...back} x={56} y={36} width={88} height={114} rx={14} transform="rotate(-9 100 93)" />
      <Rect {...front} x={70} y={36} width={90} height={120} rx={14} />
      <Rect {...solid} x={85} y={52} width={36} height={12} rx={6} />
      <Path {...detail} d="M88 84h54M88 102h54M88 120h30" />
    </G>
  ),
  map: (
    <G>
      <Path {...front} d="M40 56l46-14 48 14 46-14v94l-46 14-48-14-46 14z" />
      <Path {...back} d="M86 42l48 14v94l-48-14z" />
      <Path
        {...detail}
        strokeWidth={4}
        strokeDasharray="1 9"
        d="M58 122c18-38 40 4 58-22s26-22 40-26"
      />
      <Circle {...solid} cx={158} cy={72} r={8} />
    </G>
  ),
  cloud: (
    <G>
      <Path {...back} d="M118 84a20 20 0 0 1 8-38 26 26 0 0 1 48 8 16 16 0 0 1-4 30z" />
      <Path {...front} d="M66 138a28 28 0 0 1-3-56 40 40 0 0 1 78-4 30 30 0 0 1 9 60z" />
      <Path {...detail} d="M80 110h.1M100 110h.1M120 110h.1" strokeWidth={10} />
    </G>
  ),
  tray: (
    <G>
      <Path {...back} d="M68 48h84l26 56H42z" />
      <Path {...detail} d="M84 68h52M78 85h64" />
      <Path {...front} d="M42 104h40l8 16h40l8-16h40v30a14 14 0 0 1-14 14H56a14 14 0 0 1-14-14z" />
    </G>
  ),
  people: (
    <G>
      <Circle {...back} cx={140} cy={64} r={19} />
      <Path {...back} d="M104 128a36 36 0 0 1 72 0z" />
      <Circle {...front} cx={90} cy={70} r={24} />
      <Path {...front} d="M44 148a46 46 0 0 1 92 0z" />
    </G>
  ),
  shield: (
    <G>
      <Path {...front} d="M110 30l56 20v42c0 34-24 56-56 68-32-12-56-34-56-68V50z" />
      <Path {...detail} strokeWidth={6} d="M98 86V76a12 12 0 0 1 24 0v10" />
      <Rect {...solid} x={88} y={85} width={44} height={34} rx={9} />
    </G>
  ),
} satisfies Record<string, ReactElement>;
