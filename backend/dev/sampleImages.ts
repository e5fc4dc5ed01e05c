import { randomBytes } from "node:crypto";
import sharp, { type Sharp } from "sharp";

const LETTER_LINES = [
  "Douala, le 4 janvier",
  "",
  "Objet : fin de la location",
  "",
  "Madame,",
  "",
  "Je vous informe que la maison sera vendue.",
  "Je vous prie de libérer la chambre que vous",
  "occupez avant la fin du mois.",
  "",
  "Votre caution de 45 000 francs vous sera",
  "rendue à la remise des clés.",
  "",
  "Le bailleur",
];

const SCENES = {
  letter: `
    <svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200">
      <rect width="900" height="1200" fill="#6B4F3A"/>
      <g transform="rotate(-3 450 600)">
        <rect x="102" y="104" width="720" height="1018" fill="#000" opacity="0.25"/>
        <rect x="90" y="90" width="720" height="1018" fill="#F4F0E6"/>
        ${LETTER_LINES.map(
          (line, index) =>
            `<text x="150" y="${200 + index * 48}" font-family="serif" font-size="26" fill="#2B2A28">${line}</text>`,
        ).join("")}
        <path d="M150 920c40-90 50 40 90-30s30 50 130-10" fill="none" stroke="#27408B" stroke-width="4"/>
        <circle cx="660" cy="930" r="70" fill="none" stroke="#4A74C4" stroke-width="9"/>
      </g>
    </svg>`,
  house: `
    <svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
      <rect width="1200" height="900" fill="#9CC3E6"/>
      <circle cx="260" cy="150" r="64" fill="#FFF1B8"/>
      <rect y="680" width="1200" height="220" fill="#A9573A"/>
      <rect x="985" y="520" width="30" height="190" fill="#5B4030"/>
      <circle cx="1000" cy="460" r="130" fill="#43804E"/>
      <rect x="320" y="390" width="540" height="330" fill="#E3D0A5"/>
      <path d="M260 400L590 200l330 200z" fill="#767D88"/>
      <rect x="535" y="520" width="115" height="200" fill="#35607A"/>
      <path d="M375 480h105v95H375zM705 480h105v95H705z" fill="#5B4030"/>
    </svg>`,
  portrait: `
    <svg xmlns="http://www.w3.org/2000/svg" width="600" height="600">
      <rect width="600" height="600" fill="#5FB3A8"/>
      <ellipse cx="300" cy="640" rx="230" ry="190" fill="#E9832F"/>
      <rect x="258" y="370" width="84" height="120" rx="42" fill="#5E3A24"/>
      <circle cx="300" cy="215" r="140" fill="#1E1512"/>
      <ellipse cx="300" cy="290" rx="104" ry="126" fill="#74492E"/>
      <circle cx="262" cy="280" r="10" fill="#1E1512"/>
      <circle cx="338" cy="280" r="10" fill="#1E1512"/>
      <path d="M258 342q42 48 84 0z" fill="#FFF"/>
    </svg>`,
};

export type Scene = keyof typeof SCENES;

export function drawJpeg(scene: Scene = "house"): Promise<Buffer> {
  return sharp(Buffer.from(SCENES[scene].trim())).jpeg().toBuffer();
}

/** As a phone camera saves it: pixels on their side, EXIF orientation 6, and the GPS position of Douala. */
export async function drawCameraJpeg(scene: Scene, uprightWidth: number): Promise<Buffer> {
  const uprightJpeg = await sharp(await drawJpeg(scene))
    .resize(uprightWidth)
    .toBuffer();
  return sharp(uprightJpeg)
    .rotate(-90)
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD3: {
        GPSLatitudeRef: "N",
        GPSLatitude: "4/1 2/1 54/1",
        GPSLongitudeRef: "E",
        GPSLongitude: "9/1 42/1 15/1",
      },
    })
    .toBuffer();
}

/** Random pixels, the worst case for JPEG compression. */
export function createNoiseImage(sidePixels: number): Sharp {
  const raw = { width: sidePixels, height: sidePixels, channels: 3 } as const;
  return sharp(randomBytes(raw.width * raw.height * raw.channels), { raw });
}

interface ImageProperties {
  format: string;
  width: number;
  height: number;
  hasExif: boolean;
  topLeftPixel: Record<"red" | "green" | "blue", number | undefined>;
}

/** Describes the stored pixels, without applying the EXIF orientation. */
export async function inspectImage(content: Buffer): Promise<ImageProperties> {
  const { format, width, height, exif } = await sharp(content).metadata();
  const [red, green, blue] = await sharp(content).raw().toBuffer();
  return { format, width, height, hasExif: exif !== undefined, topLeftPixel: { red, green, blue } };
}
