import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import MapIcon from 'lucide-react-native/icons/map';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { listMyReviewsInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { cursorPaging, flattenPages } from '@/api/paging';
import { LoadError } from '@/components/LoadError';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Group } from '@/components/ui/Group';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { OwnReviewRow } from './OwnReviewRow';
import { ShowMoreButton } from './ShowMoreButton';

/** The signed-in user's reviews, as a section of Profile. */
export function OwnReviews(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useInfiniteQuery({
    ...listMyReviewsInfiniteOptions(),
    ...cursorPaging,
    select: flattenPages,
  });

  function renderContent(): ReactNode {
    if (!query.data) {
      return query.isError ? <LoadError isCompact query={query} /> : <ListSkeleton rowCount={2} />;
    }
    if (query.data.length > 0) {
      return (
        <Group>
          {query.data.map(review => (
            <OwnReviewRow key={review.id} review={review} />
          ))}
        </Group>
      );
    }
    return (
      <EmptyState
        isCompact
        icon={MessageSquareText}
        title={t('rating.none')}
        message={t('reviews.own.emptyMessage')}
      >
        <Button
          isCompact
          variant="secondary"
          icon={MapIcon}
          label={t('reviews.own.findVenue')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Map' })}
        />
      </EmptyState>
    );
  }

  return (
    <View className="gap-2">
      <SectionHeader title={t('reviews.own.title')} />
      {renderContent()}
      <ShowMoreButton query={query} />
    </View>
  );
}
