const DECIMAL_PATTERN = /^-?\d+([.,]\d*)?$/;

/** Accepts a comma or a point as the decimal separator. Returns null for any text that is not within ±`maxDegrees`. */
export function parseCoordinate(text: string, maxDegrees: number): number | null {
  if (!DECIMAL_PATTERN.test(text.trim())) return null;
  const degrees = Number(text.replace(",", "."));
  return Math.abs(degrees) <= maxDegrees ? degrees : null;
}
