import type { TFunction } from 'i18next';
import type { ArticleSummary } from '@/api/generated/types.gen';

/** `Inscribed 2009` for a World Heritage site; `840` or `201 BCE` for any other article. */
export function formatArticleYear(
  { section, year }: Pick<ArticleSummary, 'section' | 'year'>,
  t: TFunction,
): string | null {
  if (year === null) return null;
  if (year < 0) return t('heritage.yearBce', { year: -year });
  return t(section === 'unesco' ? 'heritage.inscribed' : 'heritage.year', { year });
}
