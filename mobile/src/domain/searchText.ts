/** Mirrors the server: lower-cases, removes accents, and replaces each run of punctuation or spaces with one space. */
export function normaliseSearchText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/\p{M}/gu, "")
    .replaceAll("œ", "oe")
    .replaceAll("æ", "ae")
    .replace(/[\p{P}\s`ʼ]+/gu, " ")
    .trim();
}
