/** Counts the code points of the trimmed text, which is the length that the server checks. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

/** `range` is one of the generated `LIMITS`. */
export function hasValidLength(text: string, range: { min: number; max: number }): boolean {
  const characterCount = countCharacters(text);
  return characterCount >= range.min && characterCount <= range.max;
}
