import type { FlashListProps } from '@shopify/flash-list';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/PagedList';
import { EmptyState } from '@/components/ui/EmptyState';
import { useTabListPadding } from '@/components/ui/insets';
import { sizes } from '@/theme/tokens';
import type { ArticlePages } from './useArticles';

interface ArticleListProps<Row> extends Pick<
  FlashListProps<Row>,
  'data' | 'renderItem' | 'getItemType' | 'keyExtractor'
> {
  query: ArticlePages;
  skeleton: ReactElement;
}

export function ArticleList<Row>(props: ArticleListProps<Row>): ReactNode {
  const { t } = useTranslation();
  const paddingBottom = useTabListPadding();
  return (
    <PagedList
      {...props}
      contentContainerStyle={{
        paddingHorizontal: sizes.screenMargin,
        paddingTop: sizes.floatingMargin,
        paddingBottom,
      }}
      emptyState={
        <EmptyState
          icon={ScrollText}
          title={t('heritage.emptyTitle')}
          message={t('heritage.emptyMessage')}
        />
      }
    />
  );
}
