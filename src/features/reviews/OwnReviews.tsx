import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { listMyReviewsInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { cursorPaging, flattenPages } from '@/api/paging';
import { Group } from '@/components/ui/Group';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { TextButton } from '@/components/ui/TextButton';
import { useIsOffline } from '@/offline/connectivity';
import { LoadErrorRow } from './LoadErrorRow';
import { OwnReviewRow } from './OwnReviewRow';
import { ShowMoreButton } from './ShowMoreButton';

/** The signed-in user's reviews, as a section of Profile. */
export function OwnReviews(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const query = useInfiniteQuery({
    ...listMyReviewsInfiniteOptions(),
    ...cursorPaging,
    select: flattenPages,
  });

  function renderRows(): ReactNode {
    if (!query.data) {
      if (!query.isError) return <ListSkeleton rowCount={2} className="px-3" />;
      if (isOffline) return <ListRow icon={WifiOff} title={t('reviews.offline')} />;
      return <LoadErrorRow query={query} />;
    }
    if (query.data.length > 0) {
      return query.data.map(review => <OwnReviewRow key={review.id} review={review} />);
    }
    return (
      <ListRow
        icon={MessageSquareText}
        title={t('rating.none')}
        subtitle={t('reviews.own.emptyMessage')}
      >
        <TextButton
          label={t('reviews.own.findVenue')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Map' })}
          className="-mb-2 self-start"
        />
      </ListRow>
    );
  }

  return (
    <View className="gap-2">
      <SectionHeader title={t('reviews.own.title')} />
      <Group>{renderRows()}</Group>
      <ShowMoreButton query={query} />
    </View>
  );
}
