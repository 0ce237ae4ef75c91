import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ArticleSummary } from '@/api/generated/types.gen';
import { SectionLabel } from '@/components/ui/SectionHeader';
import type { GridRow } from './gridRows';
import { ArticleList } from './ArticleList';
import type { ArticlePages } from './useArticles';

interface ArticleGridProps {
  query: ArticlePages;
  rows: GridRow[];
  skeleton: ReactElement;
  renderCard: (article: ArticleSummary, columnCount: number) => ReactNode;
}

export function ArticleGrid({ rows, renderCard, ...listProps }: ArticleGridProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ArticleList
      {...listProps}
      data={rows}
      getItemType={row => row.columnCount}
      renderItem={({ item: { articles, columnCount, heading }, index: rowIndex }) => (
        <View className="gap-2.5 pb-2.5">
          {heading && (
            <SectionLabel
              title={t(`heritage.${heading}`)}
              className={rowIndex > 0 ? 'mt-2' : undefined}
            />
          )}
          <View className="flex-row gap-2.5">
            {Array.from({ length: columnCount }, (_, columnIndex) => (
              <View key={columnIndex} className="flex-1">
                {articles[columnIndex] && renderCard(articles[columnIndex], columnCount)}
              </View>
            ))}
          </View>
        </View>
      )}
    />
  );
}
