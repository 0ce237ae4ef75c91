import { useInfiniteQuery } from '@tanstack/react-query';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listModerationReviewsInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import type { ModerationQueue } from '@/api/generated/types.gen';
import { cursorPaging, flattenPages } from '@/api/paging';
import { PagedList } from '@/components/PagedList';
import { EmptyState } from '@/components/ui/EmptyState';
import { useBottomInset } from '@/components/ui/insets';
import { Note } from '@/components/ui/Note';
import { usePollingOptions } from '@/components/usePollingOptions';
import { sizes } from '@/theme/tokens';
import { ModerationCard } from './ModerationCard';
import { QueueSkeleton } from './QueueSkeleton';

export function QueueList({ queue }: { queue: ModerationQueue }): ReactNode {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const query = useInfiniteQuery({
    ...listModerationReviewsInfiniteOptions({ query: { queue } }),
    ...cursorPaging,
    ...usePollingOptions(),
    select: flattenPages,
  });
  const hint = t(`moderation.hints.${queue}`);

  return (
    <PagedList
      query={query}
      data={query.data}
      keyExtractor={review => review.id}
      renderItem={({ item }) => <ModerationCard review={item} />}
      skeleton={<QueueSkeleton />}
      emptyState={
        <EmptyState
          icon={ShieldCheck}
          title={t(`moderation.empty.${queue}`)}
          message={hint}
          className="mt-10"
        />
      }
      ListFooterComponent={
        query.data?.length ? <Note icon={Info} text={hint} className="pb-3" /> : null
      }
      contentContainerStyle={{ padding: sizes.screenMargin, paddingBottom: bottomInset }}
    />
  );
}
