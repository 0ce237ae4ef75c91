import { useInfiniteQuery } from '@tanstack/react-query';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listSuspendedUsersInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { cursorPaging, flattenPages } from '@/api/paging';
import { PagedList } from '@/components/PagedList';
import { AuthorRow } from '@/components/reviews/AuthorRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Group } from '@/components/ui/Group';
import { useBottomInset } from '@/components/ui/insets';
import { sizes } from '@/theme/tokens';
import { useSetSuspended } from './useSetSuspended';

/** Reaches the suspended authors who have no review in a queue. */
export function SuspendedAuthorList(): ReactNode {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const setSuspended = useSetSuspended();
  const query = useInfiniteQuery({
    ...listSuspendedUsersInfiniteOptions(),
    ...cursorPaging,
    select: flattenPages,
  });

  return (
    <PagedList
      query={query}
      data={query.data}
      keyExtractor={author => author.id}
      renderItem={({ item: { id, displayName: name } }) => (
        <Group className="mb-2">
          <AuthorRow
            userId={id}
            name={name}
            actionLabel={t('moderation.suspension.liftShort')}
            onAction={() => setSuspended({ id, name, isSuspended: false })}
          />
        </Group>
      )}
      emptyState={
        <EmptyState
          icon={UserRoundCheck}
          title={t('moderation.suspension.emptyTitle')}
          message={t('moderation.suspension.emptyMessage')}
          className="mt-10"
        />
      }
      contentContainerStyle={{ padding: sizes.screenMargin, paddingBottom: bottomInset }}
    />
  );
}
