import { capitalizeText } from '@/i18n/capitalizeText';

const QUOTED_NAME = /«[^»]+»|“[^”]+”/;

/** Dedications and statuses, in Russian, Kyrgyz and English. A place or a proper name stays. */
const FORMAL_PARTS = [
  / (имени|им\.) .*$/,
  /^.* атындагы /,
  /(?<!\S)(кыргызск\S* )?(национальн|государственн|академическ|мемориальн)\S* /gi,
  /(?<!\S)((кыргыз (республикасынын )?)?улуттук|мамлекеттик|академиялык) /gi,
  /(?<!\S)(Kyrgyz )?(National|State|Academic) /g,
];

/** Returns the distinctive part of a venue's official `name`, for a marker's label or a bar's title. */
export function shortenName(name: string): string {
  const quotedName = QUOTED_NAME.exec(name)?.[0];
  if (quotedName) return quotedName;
  const shortName = FORMAL_PARTS.reduce((text, part) => text.replace(part, ''), name);
  return shortName === name ? name : capitalizeText(shortName);
}
