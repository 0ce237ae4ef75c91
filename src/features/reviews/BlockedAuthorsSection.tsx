import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { listBlockedUsersInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { cursorPaging, flattenPages } from '@/api/paging';
import { AuthorRow } from '@/components/reviews/AuthorRow';
import { Group } from '@/components/ui/Group';
import { SectionLabel } from '@/components/ui/SectionHeader';
import { useIsOffline } from '@/offline/connectivity';
import { useSessionStore } from '@/stores/session';
import { LoadErrorRow } from './LoadErrorRow';
import { ShowMoreButton } from './ShowMoreButton';
import { useSetBlocked } from './useSetBlocked';

/** Lists the authors whom the user has blocked. Renders nothing when there are none. */
export function BlockedAuthorsSection(): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useSessionStore(state => state.session !== null);
  const isOffline = useIsOffline();
  const setBlocked = useSetBlocked();
  const query = useInfiniteQuery({
    ...listBlockedUsersInfiniteOptions(),
    ...cursorPaging,
    select: flattenPages,
    enabled: isSignedIn,
  });
  const authors = query.data ?? [];
  const hasFailed = query.isLoadingError && !isOffline;

  if (!isSignedIn || (authors.length === 0 && !hasFailed)) return null;
  return (
    <View className="gap-2">
      <SectionLabel title={t('reviews.block.section')} />
      <Group>
        {hasFailed && <LoadErrorRow query={query} />}
        {authors.map(({ userId, displayName: name }) => (
          <AuthorRow
            key={userId}
            userId={userId}
            name={name}
            actionLabel={t('reviews.block.unblock')}
            onAction={() => setBlocked({ userId, name, isBlocked: false })}
          />
        ))}
      </Group>
      <ShowMoreButton query={query} />
    </View>
  );
}
