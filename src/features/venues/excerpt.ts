const EXCERPT_LENGTH = 150;
/** Hiding less than this would save no line. */
const MIN_HIDDEN_LENGTH = 50;

/** Returns the start of `text`, cut at a word boundary, or null if `text` is short enough. */
export function getExcerpt(text: string): string | null {
  if (text.length < EXCERPT_LENGTH + MIN_HIDDEN_LENGTH) return null;
  const excerpt = text.slice(0, EXCERPT_LENGTH).replace(/[\s,;:—–]+\S*$/, '');
  return /[.!?]$/.test(excerpt) ? excerpt : `${excerpt}…`;
}
