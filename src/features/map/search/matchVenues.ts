import type { VenueSummary } from '@/api/generated/types.gen';

/** Letters that stand for each other, because many keyboards lack the Kyrgyz ones. */
const EQUIVALENT_LETTERS = ['нң', 'оө', 'уү', 'её', 'oö', 'uü'];
const SEPARATOR = /[\s\-–—«»"“”'’.,]/;

function createLetterPattern(letter: string): string {
  const equivalents = EQUIVALENT_LETTERS.find(letters => letters.includes(letter));
  return equivalents ? `[${equivalents}]` : letter.replace(/[\\^$*+?()[\]{}|]/, '\\$&');
}

/** Allows separators between the letters, so that `ташрабат` matches «Таш-Рабат». */
function createWordPattern(word: string): RegExp {
  return new RegExp([...word].map(createLetterPattern).join(`${SEPARATOR.source}*`), 'i');
}

/** The search that needs no server: keeps the venues whose names contain every word of `text`. */
export function matchVenues(venues: readonly VenueSummary[], text: string): VenueSummary[] {
  const patterns = text.toLowerCase().split(SEPARATOR).filter(Boolean).map(createWordPattern);
  return venues.filter(({ name }) =>
    patterns.every(
      pattern => pattern.test(name.ru) || pattern.test(name.ky) || pattern.test(name.en),
    ),
  );
}
