import type { VenueSummary } from '@/api/generated/types.gen';

const LETTER_FOLDS: Record<string, string> = { ң: 'н', ө: 'о', ү: 'у', ё: 'е', ö: 'o', ü: 'u' };
const FOLDED_LETTERS = /[ңөүёöü]/g;
const SEPARATORS = /[ \-–—«»"“”'’.,]+/;

const searchKeys = new WeakMap<VenueSummary, string>();

function splitIntoWords(text: string): string[] {
  return text
    .toLowerCase()
    .replace(FOLDED_LETTERS, letter => LETTER_FOLDS[letter] ?? letter)
    .split(SEPARATORS)
    .filter(Boolean);
}

/** Returns all three names without separators, so that `ташрабат` matches «Таш-Рабат». */
function getSearchKey(venue: VenueSummary): string {
  let key = searchKeys.get(venue);
  if (key === undefined) {
    key = splitIntoWords(Object.values(venue.name).join('\n')).join('');
    searchKeys.set(venue, key);
  }
  return key;
}

/** The search that needs no server: keeps the venues whose names contain every word of `text`. */
export function matchVenues(venues: readonly VenueSummary[], text: string): VenueSummary[] {
  const words = splitIntoWords(text);
  return venues.filter(venue => words.every(word => getSearchKey(venue).includes(word)));
}
