const MAX_SHORT_TITLE_LENGTH = 56;

/** A long title needs more width or smaller type, or it would fill a small screen. */
export function isLongTitle(title: string): boolean {
  return title.length > MAX_SHORT_TITLE_LENGTH;
}
