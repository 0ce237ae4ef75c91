import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { VenueCover } from '@/components/CategoryThumbnail';
import { ContentText } from '@/components/ContentText';
import { getNameVariant, shortenLongName } from '@/components/longName';
import { RatingLine } from '@/components/RatingLine';
import { VenueTypeLabel } from '@/components/TypeLabel';
import { Badge } from '@/components/ui/Badge';
import { showMenu } from '@/components/ui/overlays';
import { Touchable } from '@/components/ui/Touchable';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { useDistanceKm } from '@/components/useDistanceKm';
import { useLocalize } from '@/i18n/localize';
import { useFormat } from '@/i18n/useFormat';
import type { FavoriteItem } from './favoriteChanges';

export interface FavoriteCardProps {
  favorite: FavoriteItem;
  onRemove: () => void;
}

export function FavoriteCard({ favorite, onRemove }: FavoriteCardProps): ReactNode {
  const { venue, isAvailable } = favorite;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useLocalize()(venue.name).text;
  const { formatDistance } = useFormat();
  const distanceKm = useDistanceKm(venue);
  const hasLargeText = useHasLargeText();
  const removeLabel = t('favorites.remove');

  function openMenu(): void {
    showMenu({
      title: name,
      actions: [{ label: removeLabel, icon: Trash, isDestructive: true, onPress: onRemove }],
    });
  }

  return (
    <Touchable
      onPress={isAvailable ? () => navigation.navigate('Venue', { venueId: venue.id }) : openMenu}
      onLongPress={openMenu}
      accessibilityActions={[{ name: 'remove', label: removeLabel }]}
      onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'remove' && onRemove()}
      className="flex-row items-center gap-3.5 rounded-card border border-border bg-surface p-2.5"
    >
      <VenueCover
        venue={venue}
        className={clsx(
          'rounded-thumbnail',
          hasLargeText ? 'h-14 w-14' : 'h-23 w-27',
          !isAvailable && 'opacity-40',
        )}
      />
      <View className="flex-1 items-start gap-1">
        <VenueTypeLabel type={venue.type} />
        <ContentText
          value={venue.name}
          formatText={shortenLongName}
          variant={getNameVariant(shortenLongName(name))}
          color={isAvailable ? 'onSurface' : 'onSurfaceMuted'}
          numberOfLines={3}
          className="self-stretch"
        />
        {isAvailable ? (
          <RatingLine
            venue={venue}
            isCountHidden
            details={[
              t(`shortRegions.${venue.region}`),
              distanceKm !== null && formatDistance(distanceKm),
            ]}
          />
        ) : (
          <Badge icon={EyeOff} color="warning" label={t('favorites.unavailable')} />
        )}
      </View>
    </Touchable>
  );
}
