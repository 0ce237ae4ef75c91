import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { VenueSummary } from '@/api/generated/types.gen';
import { venueTypeStyles, type CategoryStyle } from '@/theme/categories';
import { getTint } from '@/theme/tokens';
import { MediaImage } from './MediaImage';
import { Icon } from './ui/Icon';

interface CategoryThumbnailProps {
  mediaKey: string | null;
  categoryStyle: CategoryStyle;
  className: string;
}

/** An image, or the category's icon for a record without one. Grey is for a failed download. */
export function CategoryThumbnail({
  mediaKey,
  categoryStyle: { icon, color },
  className,
}: CategoryThumbnailProps): ReactNode {
  if (mediaKey) return <MediaImage mediaKey={mediaKey} size="thumbnail" className={className} />;
  return (
    <View className={clsx('items-center justify-center overflow-hidden bg-surface', className)}>
      <View className="absolute inset-0" style={{ backgroundColor: getTint(color, 0.13) }} />
      <Icon icon={icon} size="huge" color={color} />
    </View>
  );
}

interface VenueCoverProps {
  venue: Pick<VenueSummary, 'coverKey' | 'type'>;
  className: string;
}

export function VenueCover({ venue, className }: VenueCoverProps): ReactNode {
  return (
    <CategoryThumbnail
      mediaKey={venue.coverKey}
      categoryStyle={venueTypeStyles[venue.type]}
      className={className}
    />
  );
}
