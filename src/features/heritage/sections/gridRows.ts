import type { ArticleSummary, Region } from '@/api/generated/types.gen';

/** A row of `columnCount` equal columns. The last row of a grid may have fewer articles. */
export interface GridRow {
  articles: ArticleSummary[];
  columnCount: number;
  heading?: 'cities' | 'provinces';
}

const CITIES: (Region | null)[] = ['bishkek', 'osh_city'];

function splitIntoRows(articles: ArticleSummary[], columnCount: number): GridRow[] {
  return Array.from({ length: Math.ceil(articles.length / columnCount) }, (_, rowIndex) => ({
    articles: articles.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
    columnCount,
  }));
}

/** The first article gets a row of its own. */
export function createLeadGrid(articles: ArticleSummary[], columnCount: number): GridRow[] {
  return [
    ...splitIntoRows(articles.slice(0, 1), 1),
    ...splitIntoRows(articles.slice(1), columnCount),
  ];
}

function addHeading(rows: GridRow[], heading: GridRow['heading']): GridRow[] {
  return rows.map((row, index) => (index === 0 ? { ...row, heading } : row));
}

export function createRegionGrid(articles: ArticleSummary[], columnCount: number): GridRow[] {
  const cities = articles.filter(article => CITIES.includes(article.region));
  const provinces = articles.filter(article => !CITIES.includes(article.region));
  return [
    ...addHeading(splitIntoRows(cities, CITIES.length), 'cities'),
    ...addHeading(createLeadGrid(provinces, columnCount), 'provinces'),
  ];
}
