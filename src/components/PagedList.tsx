import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AfterFirstFrame } from './AfterFirstFrame';
import { showErrorToast } from './errorMessages';
import { LoadError } from './LoadError';
import { ListSkeleton } from './ui/Skeleton';
import { TextButton } from './ui/TextButton';
import { usePullToRefresh } from './usePullToRefresh';

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'ListEmptyComponent'> {
  query: UseInfiniteQueryResult<unknown, unknown>;
  /** Shown when the query has loaded and `data` is empty. */
  emptyState: ReactElement;
  /** Shown until the first page loads, for rows that `ListSkeleton` does not resemble. */
  skeleton?: ReactElement;
  /** What a pull to refresh runs, when the screen shows more than `query`. */
  refetch?: () => Promise<unknown>;
  /** A new value scrolls the list back to its start. */
  scrollResetKey?: string;
}

/** A list over an infinite query, with endless paging, pull to refresh and every loading state. */
export function PagedList<Item>({
  query,
  emptyState,
  skeleton = <ListSkeleton />,
  refetch = query.refetch,
  scrollResetKey,
  ListFooterComponent,
  ...listProps
}: PagedListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refreshControl = usePullToRefresh(refetch);

  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  function loadNextPage(): void {
    // A covered list may measure its rows as 0 high, and would then load every page.
    if (!navigation.isFocused()) return;
    // Joins a running request instead of restarting it.
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  function renderPlaceholder(): ReactElement {
    if (query.data) return emptyState;
    return query.isError ? <LoadError query={query} /> : skeleton;
  }

  function renderNextPageState(): ReactElement {
    if (query.isFetchingNextPage) return <ListSkeleton rowCount={1} />;
    return (
      <TextButton
        label={t('common.showMore')}
        onPress={() =>
          query.fetchNextPage({ cancelRefetch: false, throwOnError: true }).catch(showErrorToast)
        }
        className="self-center"
      />
    );
  }

  return (
    <AfterFirstFrame fallback={<View className="flex-1" />}>
      <FlashList
        ref={listRef}
        keyboardShouldPersistTaps="handled"
        // The default keeps the old first row in view, which hides rows added above it.
        maintainVisibleContentPosition={{ disabled: true }}
        // A skeleton that overflows a short screen has nothing to scroll to.
        scrollEnabled={Boolean(query.data) || query.isError}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        refreshControl={refreshControl}
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={query.hasNextPage ? renderNextPageState() : ListFooterComponent}
        {...listProps}
      />
    </AfterFirstFrame>
  );
}
