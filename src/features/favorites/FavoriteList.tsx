import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PagedList } from '@/components/PagedList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useTabListPadding } from '@/components/ui/insets';
import { ScreenHeader } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { sizes } from '@/theme/tokens';
import { FavoritesSkeleton } from './FavoritesSkeleton';
import { SwipeableFavorite } from './SwipeableFavorite';
import { useFavorites } from './useFavorites';
import { useRemoveFavorite } from './useRemoveFavorite';

export function FavoriteList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const paddingBottom = useTabListPadding();
  const { query, favorites } = useFavorites();
  const removeFavorite = useRemoveFavorite();
  const count = favorites.length;
  return (
    <>
      <ScreenHeader
        title={t('tabs.favorites')}
        subtitle={count > 0 ? t('favorites.count', { count }) : undefined}
      />
      <PagedList
        query={query}
        data={favorites}
        keyExtractor={({ venue }) => venue.id}
        renderItem={({ item }) => (
          // The key keeps a recycled row from inheriting another row's open swipe.
          <SwipeableFavorite
            key={item.venue.id}
            favorite={item}
            onRemove={() => removeFavorite(item)}
          />
        )}
        contentContainerStyle={{ paddingHorizontal: sizes.screenMargin, paddingBottom }}
        ListHeaderComponent={<View className="h-2" />}
        ListFooterComponent={
          count > 0 ? (
            <Text variant="small" color="onSurfaceMuted" className="pt-1 text-center">
              {t('favorites.swipeHint')}
            </Text>
          ) : null
        }
        skeleton={<FavoritesSkeleton />}
        emptyState={
          <EmptyState
            icon={Heart}
            title={t('favorites.empty.title')}
            message={t('favorites.empty.message')}
          >
            <Button
              icon={MapIcon}
              label={t('favorites.empty.action')}
              onPress={() => navigation.navigate('Tabs', { screen: 'Map' })}
            />
          </EmptyState>
        }
      />
    </>
  );
}
