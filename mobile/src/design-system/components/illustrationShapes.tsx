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

/** One shape for each screen, in a 220 × 190 view box; the badge covers the area around (172, 136). */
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
  compass: (
    <G>
      <Circle {...back} cx={106} cy={92} r={60} />
      <Circle {...front} cx={106} cy={92} r={48} />
      <Path {...detail} strokeWidth={4} d="M106 52v5M106 127v5M66 92h5M141 92h5" />
      <Path {...solid} d="M82 116l15-33 18 18z" />
      <Path fill={colors.secondary} d="M130 68l-15 33-18-18z" />
      <Circle {...back} cx={106} cy={92} r={5} />
    </G>
  ),
  magnifier: (
    <G>
      <Rect {...back} x={84} y={38} width={96} height={64} rx={14} transform="rotate(7 132 70)" />
      <Path {...detail} stroke={colors.illustrationStroke} strokeWidth={14} d="M72 118l-24 26" />
      <Circle {...front} cx={102} cy={88} r={42} />
      <Circle {...back} cx={102} cy={88} r={32} />
      <Path {...detail} d="M86 81h32M86 96h20" />
    </G>
  ),
  briefcase: (
    <G>
      <Path {...detail} d="M88 64V54a10 10 0 0 1 10-10h24a10 10 0 0 1 10 10v10" />
      <Rect {...back} x={46} y={62} width={128} height={86} rx={14} />
      <Path {...front} d="M42 76a14 14 0 0 1 14-14h108a14 14 0 0 1 14 14v18q-68 24-136 0z" />
      <Rect {...solid} x={99} y={96} width={22} height={22} rx={7} />
    </G>
  ),
  folder: (
    <G>
      <Path {...back} d="M44 132V56a12 12 0 0 1 12-12h32l14 14h60a12 12 0 0 1 12 12v62z" />
      <Rect {...solid} x={60} y={66} width={100} height={40} rx={8} transform="rotate(-4 110 86)" />
      <Rect {...front} x={40} y={82} width={138} height={66} rx={14} />
      <Path {...detail} d="M60 108h56M60 124h32" />
    </G>
  ),
  bookmark: (
    <G>
      <Rect {...back} x={52} y={42} width={124} height={72} rx={14} transform="rotate(7 114 78)" />
      <Rect {...front} x={40} y={62} width={136} height={82} rx={14} />
      <Path {...solid} d="M56 56h30v52l-15-11-15 11z" />
      <Path {...detail} d="M100 84h56M100 99h34M60 126h56" />
    </G>
  ),
  identityCard: (
    <G>
      <Rect {...front} x={38} y={54} width={144} height={92} rx={14} />
      <Rect {...back} x={94} y={40} width={32} height={24} rx={8} />
      <Circle {...solid} cx={76} cy={92} r={13} />
      <Path {...solid} d="M54 130a22 22 0 0 1 44 0z" />
      <Path {...detail} d="M114 86h48M114 102h30" />
    </G>
  ),
  clipboard: (
    <G>
      <Rect {...front} x={60} y={40} width={100} height={118} rx={14} />
      <Rect {...solid} x={88} y={30} width={44} height={20} rx={8} />
      <Path {...detail} strokeWidth={4} d="M75 75l5 5 9-10M75 101l5 5 9-10" />
      <Circle {...detail} strokeWidth={4} cx={82} cy={128} r={6} />
      <Path {...detail} d="M102 76h40M102 102h40M102 128h22" />
    </G>
  ),
  megaphone: (
    <G>
      <Rect {...back} x={66} y={104} width={22} height={44} rx={9} transform="rotate(-14 77 126)" />
      <Rect {...solid} x={42} y={72} width={40} height={40} rx={13} />
      <Path {...front} d="M76 72q36-4 66-30v100q-30-26-66-30z" />
      <Rect {...back} x={138} y={36} width={14} height={112} rx={7} />
      <Path {...detail} strokeWidth={5} d="M166 68l12-8M168 88h16" />
    </G>
  ),
  pencil: (
    <G>
      <Rect {...back} x={48} y={42} width={98} height={112} rx={14} />
      <Path {...detail} d="M66 66h50M66 84h32M66 130h40" />
      <Path {...front} d="M108 90l50-50a13 13 0 0 1 18 18l-50 50z" />
      <Path {...solid} d="M108 90l18 18-26 8z" />
    </G>
  ),
  logbook: (
    <G>
      <Rect {...back} x={36} y={58} width={144} height={90} rx={12} />
      <Path {...front} d="M108 58q-28-18-62-10v84q34-8 62 10z" />
      <Path {...front} d="M108 58q28-18 62-10v84q-34-8-62 10z" />
      <Path {...detail} strokeWidth={6} d="M61 70q17-1 32 6M61 88q17-1 32 6M61 106q10-1 19 1" />
      <Path {...solid} d="M134 47l18-1v42l-9-7-9 7z" />
    </G>
  ),
  signpost: (
    <G>
      <Rect {...solid} x={101} y={30} width={12} height={128} rx={6} />
      <Path {...back} d="M58 92h76v32H58l-18-16z" />
      <Path {...front} d="M76 46h84l18 17-18 17H76z" />
      <Path {...detail} d="M92 63h56M68 108h48" />
    </G>
  ),
  bin: (
    <G>
      <Path {...back} d="M92 52V44a8 8 0 0 1 8-8h16a8 8 0 0 1 8 8v8z" />
      <Path {...front} d="M66 66h84l-7 78a14 14 0 0 1-14 12H87a14 14 0 0 1-14-12z" />
      <Rect {...solid} x={56} y={52} width={104} height={16} rx={8} />
      <Path {...detail} d="M89 88l2 46M108 88v46M127 88l-2 46" />
    </G>
  ),
  phone: (
    <G>
      <Path {...detail} strokeWidth={5} d="M56 72q-10 18 0 36M160 56q8 14 0 28M174 48q13 22 0 44" />
      <Rect {...front} x={72} y={30} width={74} height={128} rx={16} />
      <Circle {...solid} cx={109} cy={76} r={18} />
      <Path {...detail} d="M92 112h34M102 142h14" />
    </G>
  ),
  envelope: (
    <G>
      <Rect {...back} x={58} y={36} width={104} height={84} rx={12} />
      <Path {...detail} d="M78 56h64M78 72h40" />
      <Path {...front} d="M42 78l68 38 68-38v58a14 14 0 0 1-14 14H56a14 14 0 0 1-14-14z" />
    </G>
  ),
  gauge: (
    <G>
      <Path {...front} d="M38 124a70 70 0 0 1 140 0v4a14 14 0 0 1-14 14H52a14 14 0 0 1-14-14z" />
      <Path {...detail} stroke={colors.raised} strokeWidth={12} d="M58 122a50 50 0 0 1 100 0" />
      <Path
        {...detail}
        stroke={colors.illustrationStroke}
        strokeWidth={12}
        d="M58 122a50 50 0 0 1 67-47"
      />
      <Path {...detail} strokeWidth={5} d="M108 122l11-30" />
      <Circle {...solid} cx={108} cy={122} r={9} />
    </G>
  ),
} satisfies Record<string, ReactElement>;
