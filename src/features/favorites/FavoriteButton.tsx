import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { VenueSummary } from '@/api/generated/types.gen';
import { shortenLongName } from '@/components/longName';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { IconButton, type IconButtonVariant } from '@/components/ui/IconButton';
import { useRequireConnection } from '@/components/useRequireConnection';
import { useLocalize } from '@/i18n/localize';
import { useIsOffline } from '@/offline/connectivity';
import { requestSignIn } from '@/stores/signInRequest';
import { hasVenue } from './favoriteChanges';
import { useFavorites } from './useFavorites';
import { useSetFavorite } from './useSetFavorite';

interface FavoriteButtonProps {
  venue: VenueSummary;
  variant?: IconButtonVariant;
}

export function FavoriteButton({ venue, variant }: FavoriteButtonProps): ReactNode {
  const { t } = useTranslation();
  const venueName = shortenLongName(useLocalize()(venue.name).text);
  const requireConnection = useRequireConnection();
  const setFavorite = useSetFavorite();
  const isFavorite = hasVenue(useFavorites().favorites, venue.id);
  const outlineColor = useIsOffline() ? 'onSurfaceMuted' : 'onSurface';

  async function toggleFavorite(): Promise<void> {
    if (!(await requestSignIn('favorite', venueName))) return;
    playSelectionHaptic();
    setFavorite({ venue, isFavorite: !isFavorite });
  }

  return (
    <IconButton
      variant={variant}
      icon={Heart}
      isFilled={isFavorite}
      color={isFavorite ? 'rose' : outlineColor}
      label={isFavorite ? t('favorites.remove') : t('favorites.add')}
      onPress={requireConnection(toggleFavorite)}
    />
  );
}
